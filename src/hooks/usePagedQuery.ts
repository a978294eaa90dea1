import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { getQueryKey, type Page, type PagedQueryDefinition } from '../api/queries';
import { isTransient, RequestError } from '../api/errors';
import { getCachedLists, getCachedRows, matchesFilters, matchesSearch } from '../sync/cachedRows';
import { getGcTime, PAGING_OPTIONS } from '../sync/queryCache';
import { applyEffects } from '../sync/rowEffects';
import type { LocalRow, Row } from '../types/api';
import { useDataState, type DataState, type QueryOptions } from './useApiQuery';
import { useRowEffects } from './useRowEffects';

export interface PagedState<Item> extends DataState<LocalRow<Item>[]> {
  hasMore: boolean;
  /** The server is out of reach and the device may hold only part of the list. */
  isPartial: boolean;
  loadMore(): void;
}

/** A paged list with its queued changes. Without the server it filters the cached rows. */
export function usePagedQuery<Item extends Row>(
  definition: PagedQueryDefinition<Item>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): PagedState<Item> {
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(definition);
  const [url, parameters] = queryKey;
  const query = useInfiniteQuery<Page<Item>>({
    queryKey,
    enabled,
    gcTime: getGcTime(queryKey),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...PAGING_OPTIONS,
  });
  const state = useDataState<InfiniteData<Page<Item>>>(query);
  const serverRows = useMemo(() => state.data?.pages.flatMap(page => page.items), [state.data]);
  const effects = useRowEffects(definition.tables[0], query.dataUpdatedAt);

  function matchesRow(row: LocalRow<Item>): boolean | undefined {
    if (!matchesSearch(row, parameters.search)) {
      return false;
    }
    return definition.matchesRow ? definition.matchesRow(row) : matchesFilters(row, parameters);
  }

  function getFallbackRows(): LocalRow<Item>[] | undefined {
    const cachedRows = getCachedRows<Item>(queryClient, url, effects);
    const rows = cachedRows.filter(matchesRow);
    const canFilter =
      getCachedLists(queryClient, url).length > 0 &&
      cachedRows.every(row => matchesRow(row) !== undefined);
    return canFilter || rows.length > 0 ? rows : undefined;
  }

  const isUnreachable =
    state.isPaused || (state.error instanceof RequestError && isTransient(state.error.failure));
  const usesFallback = !serverRows && isUnreachable;
  const rows = usesFallback
    ? getFallbackRows()
    : serverRows && applyEffects(serverRows, effects, matchesRow);
  const { compareRows } = definition;

  return {
    ...state,
    data: rows && compareRows && rows !== serverRows ? [...rows].sort(compareRows) : rows,
    hasMore: query.hasNextPage,
    isPartial: usesFallback || (isUnreachable && query.hasNextPage),
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}
