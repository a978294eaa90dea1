import type { Schemas } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import { createRequest } from './request';

export type SearchResults = Schemas['SearchResults'];

export const SEARCH_GROUP_LIMIT = 25;

export function getSearchQuery(search: string): QueryDefinition<SearchResults> {
  const request = createRequest('get', '/search', { query: { search, limit: SEARCH_GROUP_LIMIT } });
  return defineQuery(request, ['accounts', 'contacts', 'deals', 'projects', 'tasks', 'invoices']);
}
