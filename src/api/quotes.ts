import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Quote = Schemas['Quote'];
export type QuoteListItem = Schemas['QuoteListItem'];
export type QuoteSummary = Schemas['QuoteSummary'];
export type QuoteFilter = ListFilter<'/quotes'>;
export type QuoteChanges = RequestBody<'patch', '/quotes/{id}'>;

interface QuoteReview {
  revision: number;
  comment: string;
}

const QUOTE_TABLES = ['quotes', 'deals', 'accounts'] as const;

export function getQuoteListQuery(filter: QuoteFilter): PagedQueryDefinition<QuoteListItem> {
  return definePagedQuery(createRequest('get', '/quotes', { query: filter }), QUOTE_TABLES);
}

export function getQuoteSummaryQuery(): QueryDefinition<QuoteSummary> {
  return defineQuery(createRequest('get', '/quotes/summary', {}), ['quotes']);
}

export function getQuoteQuery(id: string): QueryDefinition<Quote> {
  const request = createRequest('get', '/quotes/{id}', { path: { id } });
  return defineQuery(request, [...QUOTE_TABLES, 'workspaces']);
}

export function createQuote(quote: RequestBody<'post', '/quotes'>): ApiRequest<Quote> {
  return createRequest('post', '/quotes', { body: quote });
}

export function updateQuote(id: string, changes: QuoteChanges): ApiRequest<Quote> {
  return createRequest('patch', '/quotes/{id}', { path: { id }, body: changes });
}

export function deleteQuote(id: string): ApiRequest {
  return createRequest('delete', '/quotes/{id}', { path: { id } });
}

export function submitQuote(id: string): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/submit', { path: { id } });
}

export function approveQuote(id: string, review: QuoteReview): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/approve', { path: { id }, body: review });
}

export function rejectQuote(id: string, review: QuoteReview): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/reject', { path: { id }, body: review });
}

/** An empty `recipientEmails` marks the quote as sent without mail. */
export function sendQuote(id: string, recipientEmails: string[]): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/send', { path: { id }, body: { recipientEmails } });
}

export function mailQuote(id: string, recipientEmails: string[]): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/mail', { path: { id }, body: { recipientEmails } });
}

export function recordQuoteResponse(
  id: string,
  response: RequestBody<'post', '/quotes/{id}/record-response'>,
): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/record-response', { path: { id }, body: response });
}

export function withdrawQuote(id: string): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/withdraw', { path: { id } });
}

export function copyQuote(id: string): ApiRequest<Quote> {
  return createRequest('post', '/quotes/{id}/copy', { path: { id } });
}
