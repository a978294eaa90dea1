import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isWithdrawalError } from '../api/errors';
import { getQueryKey, type QueryDefinition } from '../api/queries';
import { useStoreSelector } from '../store/store';
import { getGcTime } from '../sync/queryCache';

/** What a screen needs to choose between content and the loading, offline and failed states. */
export interface DataState<Data> {
  data: Data | undefined;
  error: Error | null;
  /** The query cannot run until the device is online. */
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

export interface QueryOptions {
  enabled?: boolean;
  /** Shows the previous result while a query with other filters loads. */
  keepsPreviousData?: boolean;
}

type QueryResult<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isPaused' | 'isFetching' | 'isPlaceholderData'
> & { refetch(): Promise<unknown> };

/** Cached data outlives a failed refetch, unless the record is gone or no longer permitted. */
export function useDataState<Data>(query: QueryResult<Data>): DataState<Data> {
  const { data, error, refetch } = query;
  const isOnline = useStoreSelector(state => state.connection.isOnline);
  // A fetch that began before the connection was known to be lost fails instead of pausing.
  const isPaused = query.isPaused || (!isOnline && (query.isFetching || error !== null));
  const isHidden = isWithdrawalError(error) || (query.isPlaceholderData && isPaused);
  return { data: isHidden ? undefined : data, error, isPaused, refetch };
}

export function useApiQuery<Data>(
  definition: QueryDefinition<Data>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): DataState<Data> & { dataUpdatedAt: number } {
  const queryKey = getQueryKey(definition);
  const query = useQuery<Data>({
    queryKey,
    enabled,
    gcTime: getGcTime(queryKey),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { ...useDataState<Data>(query), dataUpdatedAt: query.dataUpdatedAt };
}
