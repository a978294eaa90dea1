import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import { MAX_PAGE_SIZE } from '../../server/src/domain/limits.ts';
import { isWithdrawalError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import type { ApiQueryKey, Page } from '../api/queries';
import { CACHE_KEY_PREFIX, getCacheKey, MAX_ENTRY_LENGTH, type CacheStorage } from './cacheStorage';

// Raise it when a response's shape changes, so that cached responses are fetched again.
export const CACHE_FORMAT_VERSION = '2';
const SEARCH_GC_TIME_MS = 60_000;

export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** The key of a query that was defined in `api/`, or undefined for any other query. */
export function getApiQueryKey({ queryKey }: Pick<Query, 'queryKey'>): ApiQueryKey | undefined {
  const [url] = queryKey;
  return typeof url === 'string' && url.startsWith('/') ? (queryKey as ApiQueryKey) : undefined;
}

/** How long an unobserved query stays in memory. Stored queries leave it when they are evicted. */
export function getGcTime([, parameters]: ApiQueryKey): number {
  return 'search' in parameters ? SEARCH_GC_TIME_MS : Infinity;
}

/** Drops the last pages of a list until it fits into one storage entry. */
function serializeQuery(query: PersistedQuery): string {
  const json = JSON.stringify(query);
  if (json.length <= MAX_ENTRY_LENGTH || getApiQueryKey(query)?.[2] !== 'paged') {
    return json;
  }
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, -1), pageParams: pageParams.slice(0, -1) };
  return pages.length > 1 ? serializeQuery({ ...query, state: { ...query.state, data } }) : json;
}

function isWorthPersisting(query: Query): boolean {
  const parameters = getApiQueryKey(query)?.[1];
  return parameters !== undefined && !('search' in parameters);
}

/** A query client filled from `storage`, to which it writes each successful result. */
export async function openQueryCache(
  http: HttpClient,
  storage: CacheStorage,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        queryFn: ({ queryKey, pageParam }) => {
          const [url, query] = queryKey as ApiQueryKey;
          // A list without its own `limit` opens with a small page and continues with large ones.
          const paging = pageParam ? { limit: MAX_PAGE_SIZE, cursor: pageParam } : {};
          return http.fetchJson({ method: 'get', url, query: { ...paging, ...query } });
        },
        // The sync cursor tells when data is stale, and the HTTP client does the retrying.
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
      },
    },
  });
  const persister = experimental_createQueryPersister({
    storage,
    prefix: CACHE_KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    serialize: serializeQuery,
  });
  await persister.restoreQueries(queryClient);

  async function storeResult(query: Query): Promise<void> {
    return query.state.status === 'success'
      ? persister.persistQuery(query)
      : storage.removeItem(getCacheKey(query.queryHash));
  }

  queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || !isWorthPersisting(event.query)) {
      return;
    }
    const { action, query } = event;
    if (action.type === 'success' || (action.type === 'error' && isWithdrawalError(action.error))) {
      storeResult(query).catch(error =>
        console.warn(`Caching query ${query.queryHash} failed.`, error),
      );
    }
  });
  // Memory follows the storage cap.
  storage.subscribeToEvictions(key =>
    queryClient.removeQueries({
      predicate: query => getCacheKey(query.queryHash) === key && query.getObserversCount() === 0,
    }),
  );
  return queryClient;
}
