import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest } from './request';

export type Pipeline = Schemas['Pipeline'];

export function getPipelineListQuery(kind: Pipeline['kind']): PagedQueryDefinition<Pipeline> {
  const request = createRequest('get', '/pipelines', { query: { kind, limit: 200 } });
  return definePagedQuery(request, ['pipelines', 'stages']);
}
