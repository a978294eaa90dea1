import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Page } from '../api/queries';
import type { QueryParameters } from '../api/request';
import type { LocalRow, Row } from '../types/api';
import { getApiQueryKey } from './queryCache';
import { applyEffects, type VisibleEffect } from './rowEffects';

const ID_FIELD = /^id$|Id$/;

/** The lists of `listUrl` that hold data, oldest first. */
export function getCachedLists(queryClient: QueryClient, listUrl: string): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [listUrl], predicate: query => getApiQueryKey(query)?.[2] === 'paged' })
    .filter(query => query.state.data !== undefined)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
}

/**
 * The newest cached version of each row that any list of `listUrl` holds, with the `effects` that
 * this version does not include.
 */
export function getCachedRows<Item extends Row>(
  queryClient: QueryClient,
  listUrl: string,
  effects: VisibleEffect[] = [],
): LocalRow<Item>[] {
  const versionsById = new Map<string, { row: Item; fetchedAt: number }>();
  for (const { state } of getCachedLists(queryClient, listUrl)) {
    const { pages } = state.data as InfiniteData<Page<Item>>;
    for (const row of pages.flatMap(page => page.items)) {
      versionsById.set(row.id, { row, fetchedAt: state.dataUpdatedAt });
    }
  }

  const newerEffects = effects.filter(
    ({ row, confirmedAt = Infinity }) => confirmedAt > (versionsById.get(row.id)?.fetchedAt ?? 0),
  );
  const serverRows = [...versionsById.values()].map(({ row }) => row);
  return applyEffects(serverRows, newerEffects, () => true);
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
