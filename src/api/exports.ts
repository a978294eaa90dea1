import type { DateRange } from '../../server/src/domain/periods.ts';
import { createRequest, type ApiRequest, type ListFilter } from './request';

export type ExportedList =
  | 'accounts'
  | 'contacts'
  | 'deals'
  | 'activities'
  | 'quotes'
  | 'products'
  | 'orders'
  | 'projects'
  | 'tasks'
  | 'time-entries'
  | 'invoices'
  | 'bills';

export type ExportFilter<List extends ExportedList> = ListFilter<`/exports/${List}`>;

export function exportList<List extends ExportedList>(
  list: List,
  filter?: ExportFilter<List>,
): ApiRequest {
  return { method: 'get', url: `/exports/${list}`, query: filter };
}

export function exportAccounting(period: DateRange): ApiRequest {
  return createRequest('get', '/exports/accounting', { query: period });
}

export function exportWorkspace(): ApiRequest {
  return createRequest('get', '/exports/workspace', {});
}
