import { QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import type { HttpClient } from '../api/httpClient';
import type { ApiQueryKey, Page } from '../api/queries';
import { CACHE_KEY_PREFIX, type CacheStorage } from './cacheStorage';

// Raise it when a response's shape changes, so that cached responses are fetched again.
const CACHE_FORMAT_VERSION = '1';

export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** The key of a query that was defined in `api/`, or undefined for any other query. */
export function getApiQueryKey({ queryKey }: Pick<Query, 'queryKey'>): ApiQueryKey | undefined {
  const [url] = queryKey;
  return typeof url === 'string' && url.startsWith('/') ? (queryKey as ApiQueryKey) : undefined;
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
          return http.send({ method: 'get', url, query: { ...query, cursor: pageParam } });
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
  });
  await persister.restoreQueries(queryClient);

  queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      isWorthPersisting(event.query)
    ) {
      persister
        .persistQuery(event.query)
        .catch(error => console.warn(`Caching query ${event.query.queryHash} failed.`, error));
    }
  });
  return queryClient;
}
