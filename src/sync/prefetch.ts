import type { QueryClient } from '@tanstack/react-query';
import { getQueryKey, type QueryDefinition } from '../api/queries';
import { PAGING_OPTIONS } from './queryCache';

const DEFAULT_PAGE_COUNT = 5;

/** Fetches the stale ones of `definitions`, one at a time to leave the network to the open screen. */
export async function prefetchQueries(
  queryClient: QueryClient,
  definitions: QueryDefinition<unknown>[],
): Promise<void> {
  for (const definition of definitions) {
    const queryKey = getQueryKey(definition);
    if (definition.kind === 'paged') {
      const pages = definition.prefetchPageCount ?? DEFAULT_PAGE_COUNT;
      await queryClient.prefetchInfiniteQuery({ queryKey, pages, ...PAGING_OPTIONS });
    } else {
      await queryClient.prefetchQuery({ queryKey });
    }
  }
}
