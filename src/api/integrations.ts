import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ApiRequest } from './request';

export type Integration = Schemas['Integration'];

/** One page holds the catalog, which the screen groups and filters itself. */
export function getIntegrationListQuery(): PagedQueryDefinition<Integration> {
  const request = createRequest('get', '/integrations', { query: { limit: MAX_PAGE_SIZE } });
  return definePagedQuery(request, ['integrations']);
}

export function setIntegrationEnabled(id: string, enabled: boolean): ApiRequest<Integration> {
  return createRequest('patch', '/integrations/{id}', { path: { id }, body: { enabled } });
}
