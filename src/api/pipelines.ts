import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest } from './request';

export type Pipeline = Schemas['Pipeline'];

export function getPipelineListQuery(kind: Pipeline['kind']): PagedQueryDefinition<Pipeline> {
  const request = createRequest('get', '/pipelines', { query: { kind, limit: MAX_PAGE_SIZE } });
  return definePagedQuery(request, ['pipelines', 'stages']);
}
