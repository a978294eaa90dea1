import type { Schemas } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import type { ApiRequest } from './request';

export type EInvoiceCheck = Schemas['EInvoiceCheck'];

// `recordPath` is `/invoices/<id>` or `/credit-notes/<id>`.

export function getEInvoiceCheckQuery(recordPath: string): QueryDefinition<EInvoiceCheck> {
  return defineQuery<EInvoiceCheck>({ method: 'get', url: `${recordPath}/ubl-check` }, [
    'invoices',
    'accounts',
    'workspaces',
  ]);
}

export function getUbl(recordPath: string): ApiRequest {
  return { method: 'get', url: `${recordPath}/ubl` };
}
