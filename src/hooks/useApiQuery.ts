import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../api/errors';
import { getQueryKey, type QueryDefinition } from '../api/queries';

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

/** Cached data outlives a failed refetch, unless the record is gone or no longer permitted. */
export function getDataState<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isPlaceholderData'> & {
    refetch(): Promise<unknown>;
  },
): DataState<Data> {
  const { data, error, isPaused, refetch } = query;
  const isWithdrawn = hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
  const isOtherQuerysData = query.isPlaceholderData && isPaused;
  return { data: isWithdrawn || isOtherQuerysData ? undefined : data, error, isPaused, refetch };
}

export function useApiQuery<Data>(
  definition: QueryDefinition<Data>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): DataState<Data> & { dataUpdatedAt: number } {
  const query = useQuery<Data>({
    queryKey: getQueryKey(definition),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { ...getDataState<Data>(query), dataUpdatedAt: query.dataUpdatedAt };
}
