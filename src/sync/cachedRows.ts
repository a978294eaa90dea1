import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '../api/queries';
import type { QueryParameters } from '../api/request';
import type { Row } from '../types/api';
import { getApiQueryKey } from './queryCache';

const ID_FIELD = /^id$|Id$/;

/** The newest cached version of each row that any list of `listUrl` holds. */
export function getCachedRows<Item extends Row>(queryClient: QueryClient, listUrl: string): Item[] {
  const rows = queryClient
    .getQueryCache()
    .findAll({ queryKey: [listUrl], predicate: query => getApiQueryKey(query)?.[2] === 'paged' })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(
      query => queryClient.getQueryData<InfiniteData<Page<Item>>>(query.queryKey)?.pages ?? [],
    )
    .flatMap(page => page.items);
  return [...new Map(rows.map(row => [row.id, row])).values()];
}

export function matchesSearch(row: object, search: unknown): boolean {
  if (typeof search !== 'string') {
    return true;
  }
  return Object.entries(row).some(
    ([field, value]) =>
      typeof value === 'string' &&
      !ID_FIELD.test(field) &&
      value.toLowerCase().includes(search.toLowerCase()),
  );
}

/**
 * Compares each filter with the row's field of the same name.
 * Returns undefined when a filter has no such field, so that only the server can tell.
 */
export function matchesFilters(row: object, parameters: QueryParameters): boolean | undefined {
  const fields: Record<string, unknown> = { ...row };
  const filters = Object.entries(parameters).filter(
    ([name]) => !['limit', 'search'].includes(name),
  );
  if (filters.some(([name, value]) => name in fields && String(fields[name]) !== String(value))) {
    return false;
  }
  return filters.every(([name]) => name in fields) ? true : undefined;
}
