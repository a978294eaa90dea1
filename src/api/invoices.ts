import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Invoice = Schemas['Invoice'];
export type InvoiceListItem = Schemas['InvoiceListItem'];
export type InvoiceEvent = Schemas['InvoiceEvent'];
export type InvoiceSummary = Schemas['InvoiceSummary'];
export type UninvoicedWork = Schemas['UninvoicedWork'];
export type ReadyAccount = Schemas['ReadyAccount'];
export type InvoiceFilter = ListFilter<'/invoices/summary'>;
export type NewInvoice = RequestBody<'post', '/invoices'>;
export type InvoiceChanges = RequestBody<'patch', '/invoices/{id}'>;

const INVOICE_TABLES = ['invoices', 'accounts', 'projects'] as const;
const WORK_TABLES = ['timeEntries', 'bills', 'invoices', 'projects', 'accounts'] as const;

function isInRange(date: string | null, from?: string, to?: string): boolean {
  return date === null ? !from && !to : date >= (from ?? date) && date <= (to ?? date);
}

function matchesStatus(invoice: InvoiceListItem, status: InvoiceFilter['status']): boolean {
  switch (status) {
    case 'overdue':
      return invoice.overdueDayCount > 0;
    case 'recurring':
      return invoice.nextRun !== null;
    default:
      return !status || status === invoice.status;
  }
}

function matchesFilter(invoice: InvoiceListItem, filter: InvoiceFilter): boolean {
  const { status, accountId, projectId, quoteId, orderId } = filter;
  return (
    matchesStatus(invoice, status) &&
    (!quoteId || quoteId === invoice.quoteId) &&
    (!orderId || orderId === invoice.orderId) &&
    (!accountId || accountId === invoice.accountId) &&
    (!projectId || projectId === invoice.projectId) &&
    isInRange(invoice.issueDate, filter.issuedFrom, filter.issuedTo) &&
    isInRange(invoice.paidDate, filter.paidFrom, filter.paidTo)
  );
}

export function getInvoiceListQuery(filter: InvoiceFilter): PagedQueryDefinition<InvoiceListItem> {
  return definePagedQuery(createRequest('get', '/invoices', { query: filter }), INVOICE_TABLES, {
    matchesRow: invoice => matchesFilter(invoice, filter),
  });
}

export function getInvoiceSummaryQuery(filter: InvoiceFilter): QueryDefinition<InvoiceSummary> {
  return defineQuery(createRequest('get', '/invoices/summary', { query: filter }), INVOICE_TABLES);
}

export function getInvoiceQuery(id: string): QueryDefinition<Invoice> {
  const request = createRequest('get', '/invoices/{id}', { path: { id } });
  return defineQuery(request, [...INVOICE_TABLES, 'workspaces']);
}

export function getInvoiceEventsQuery(id: string): QueryDefinition<{ items: InvoiceEvent[] }> {
  return defineQuery(createRequest('get', '/invoices/{id}/events', { path: { id } }), ['invoices']);
}

export function getUninvoicedWorkQuery(
  filter: ListFilter<'/uninvoiced-work'>,
): QueryDefinition<UninvoicedWork> {
  const request = createRequest('get', '/uninvoiced-work', { query: filter });
  return defineQuery(request, [...WORK_TABLES, 'workspaces', 'exchangeRates']);
}

export function getReadyAccountsQuery(until: string): QueryDefinition<{ items: ReadyAccount[] }> {
  return defineQuery(
    createRequest('get', '/uninvoiced-work/accounts', { query: { until } }),
    WORK_TABLES,
  );
}

export function createInvoiceBatch(
  batch: RequestBody<'post', '/invoice-batches'>,
): ApiRequest<{ items: InvoiceListItem[] }> {
  return createRequest('post', '/invoice-batches', { body: batch });
}

export function markWorkNonBillable(work: {
  timeEntryIds: string[];
  splitIds: string[];
}): ApiRequest {
  return createRequest('post', '/uninvoiced-work/mark-non-billable', { body: work });
}

export function createInvoice(invoice: NewInvoice): ApiRequest<Invoice> {
  return createRequest('post', '/invoices', { body: invoice });
}

export function updateInvoice(id: string, changes: InvoiceChanges): ApiRequest<Invoice> {
  return createRequest('patch', '/invoices/{id}', { path: { id }, body: changes });
}

export function deleteInvoice(id: string): ApiRequest {
  return createRequest('delete', '/invoices/{id}', { path: { id } });
}

/** An empty `recipientEmails` issues the invoice without mail. */
export function sendInvoice(id: string, recipientEmails: string[]): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/send', { path: { id }, body: { recipientEmails } });
}

export function mailInvoice(id: string, recipientEmails: string[]): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/mail', { path: { id }, body: { recipientEmails } });
}

export function voidInvoice(id: string): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/void', { path: { id } });
}

export function scheduleInvoice(
  id: string,
  issueDate: string,
  recipientEmails: string[],
): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/schedule', {
    path: { id },
    body: { issueDate, recipientEmails },
  });
}

export function unscheduleInvoice(id: string): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/unschedule', { path: { id } });
}

export function sendReminder(id: string, recipientEmails: string[]): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/remind', {
    path: { id },
    body: { recipientEmails },
  });
}

export function replaceRecurrenceSource(id: string): ApiRequest<Invoice> {
  return createRequest('post', '/invoices/{id}/replace-source', { path: { id } });
}
