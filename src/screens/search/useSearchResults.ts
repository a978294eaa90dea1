import { isTransient, RequestError } from '../../api/errors';
import { getSearchQuery, type SearchResults } from '../../api/search';
import { useApiQuery, type DataState } from '../../hooks/useApiQuery';
import { useSyncEngine } from '../../sync/SyncProvider';
import { searchCachedRows } from './cachedSearch';

/** The server's results or, while it is unreachable, the matches among the cached rows. */
export function useSearchResults(search: string): DataState<SearchResults> & { isLocal: boolean } {
  const { queryClient, store } = useSyncEngine();
  const query = useApiQuery(getSearchQuery(search), { keepsPreviousData: true });
  const isUnreachable =
    query.isPaused || (query.error instanceof RequestError && isTransient(query.error.failure));
  const isLocal = !query.data && isUnreachable;
  const data = isLocal ? searchCachedRows(queryClient, store.getState().queue, search) : query.data;
  return { ...query, data, isLocal };
}
