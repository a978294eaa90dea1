import { hashKey, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { getQueryKey, type Page, type QueryDefinition } from '../api/queries';
import type { Row } from '../types/api';
import { getCacheKey, type CacheStorage } from './cacheStorage';
import { PAGING_OPTIONS } from './queryCache';
import type { SyncEngine } from './syncEngine';

// About 1,000 rows: five pages of 200, after the first page of 50 of a list without a `limit`.
const LARGE_PAGE_COUNT = 5;
const MAX_DETAIL_ROW_COUNT = 100;
const MAX_DETAIL_AGE_MS = 24 * 60 * 60 * 1000;

type Definition = QueryDefinition<unknown>;

/** Makes `definitions` the last queries to be evicted. */
export function pinQueries(cacheStorage: CacheStorage, definitions: Definition[]): void {
  const queryHashes = definitions.map(definition => hashKey(getQueryKey(definition)));
  cacheStorage.setPinnedKeys(queryHashes.map(getCacheKey));
}

function prefetchQuery(queryClient: QueryClient, definition: Definition): Promise<void> {
  const queryKey = getQueryKey(definition);
  const smallPageCount = definition.request.query?.limit ? 0 : 1;
  const pages = definition.prefetchPageCount ?? smallPageCount + LARGE_PAGE_COUNT;
  return definition.kind === 'paged'
    ? queryClient.prefetchInfiniteQuery({ queryKey, pages, ...PAGING_OPTIONS })
    : queryClient.prefetchQuery({ queryKey });
}

/**
 * Any change to a table invalidates the details of all its rows. To save requests, a detail is
 * fetched again only when it is old or predates an instant in its list row, such as
 * a channel's `latestSentAt`.
 */
function isDetailOutdated(queryClient: QueryClient, detail: Definition, row: Row): boolean {
  const state = queryClient.getQueryState(getQueryKey(detail));
  if (!state?.data || Date.now() - state.dataUpdatedAt > MAX_DETAIL_AGE_MS) {
    return true;
  }
  return Object.entries(row).some(
    ([field, value]) => field.endsWith('At') && Date.parse(value) > state.dataUpdatedAt,
  );
}

function getOutdatedDetails(queryClient: QueryClient, list: Definition): Definition[] {
  const { getDetailQueries } = list;
  if (!getDetailQueries) {
    return [];
  }
  const pages = queryClient.getQueryData<InfiniteData<Page<Row>>>(getQueryKey(list))?.pages ?? [];
  const rows = pages.flatMap(page => page.items).slice(0, MAX_DETAIL_ROW_COUNT);
  return rows.flatMap(row => {
    const details = getDetailQueries(row);
    return details.some(detail => isDetailOutdated(queryClient, detail, row)) ? details : [];
  });
}

/**
 * Fetches the stale ones of `definitions` and then their rows' details, one at a time to leave the
 * network to the open screen.
 */
export async function prefetchQueries(
  { queryClient, cacheStorage, documentCache }: SyncEngine,
  definitions: Definition[],
  shouldContinue: () => boolean,
): Promise<void> {
  async function prefetchInOrder(queries: Definition[]): Promise<void> {
    for (const definition of queries) {
      if (shouldContinue()) {
        await prefetchQuery(queryClient, definition);
      }
    }
  }

  pinQueries(cacheStorage, definitions);
  await prefetchInOrder(definitions);
  await documentCache.refresh(shouldContinue);
  await prefetchInOrder(definitions.flatMap(list => getOutdatedDetails(queryClient, list)));
}
