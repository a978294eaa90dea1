import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type QuoteTemplate = Schemas['QuoteTemplate'];

const TEMPLATE_TABLES = ['quoteTemplates', 'products'] as const;

export function getQuoteTemplateListQuery(): PagedQueryDefinition<QuoteTemplate> {
  const request = createRequest('get', '/quote-templates', { query: { limit: MAX_PAGE_SIZE } });
  return definePagedQuery(request, TEMPLATE_TABLES);
}

export function getQuoteTemplateQuery(id: string): RecordQueryDefinition<QuoteTemplate> {
  const request = createRequest('get', '/quote-templates/{id}', { path: { id } });
  return defineRecordQuery(request, TEMPLATE_TABLES);
}

export function createQuoteTemplate(
  template: RequestBody<'post', '/quote-templates'>,
): ApiRequest<QuoteTemplate> {
  return createRequest('post', '/quote-templates', { body: template });
}

export function updateQuoteTemplate(
  id: string,
  changes: RequestBody<'patch', '/quote-templates/{id}'>,
): ApiRequest<QuoteTemplate> {
  return createRequest('patch', '/quote-templates/{id}', { path: { id }, body: changes });
}

export function deleteQuoteTemplate(id: string): ApiRequest {
  return createRequest('delete', '/quote-templates/{id}', { path: { id } });
}
