import { MAX_PAGE_SIZE } from '../../server/src/domain/limits.ts';
import type { Schemas } from '../types/api';
import { defineQuery, type Page, type QueryDefinition } from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type CreditNote = Schemas['CreditNote'];
export type NewCreditNote = RequestBody<'post', '/invoices/{id}/credit-notes'>;

export function getCreditNotesQuery(
  filter: ListFilter<'/credit-notes'>,
): QueryDefinition<Page<CreditNote>> {
  const request = createRequest('get', '/credit-notes', {
    query: { ...filter, limit: MAX_PAGE_SIZE },
  });
  return defineQuery(request, ['creditNotes', 'invoices', 'accounts']);
}

export function createCreditNote(
  invoiceId: string,
  creditNote: NewCreditNote,
): ApiRequest<CreditNote> {
  return createRequest('post', '/invoices/{id}/credit-notes', {
    path: { id: invoiceId },
    body: creditNote,
  });
}

export function mailCreditNote(id: string, recipientEmails: string[]): ApiRequest<CreditNote> {
  return createRequest('post', '/credit-notes/{id}/mail', {
    path: { id },
    body: { recipientEmails },
  });
}
