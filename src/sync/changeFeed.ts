import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import { hasErrorCode, RequestError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { createRequest } from '../api/request';
import type { Schemas } from '../types/api';
import { getApiQueryKey } from './queryCache';
import { serializeRuns } from './serialize';

// Past this many changes, refetching the open screens is cheaper than reading the feed.
const MAX_CHANGE_COUNT = 200;

interface ChangeFeedDependencies {
  http: HttpClient;
  queryClient: QueryClient;
  onSessionState(state: Schemas['SessionState']): Promise<void>;
  onRowsDeleted(rowIds: string[]): void;
}

/**
 * Returns a function that reads `GET /sync` and refetches the open queries whose tables changed.
 * It never rejects: after a failure, the next call continues from the same cursor.
 */
export function createChangeFeed(dependencies: ChangeFeedDependencies): () => Promise<void> {
  const { http, queryClient, onSessionState, onRowsDeleted } = dependencies;
  let cursor: string | null = null;

  async function refreshSession(): Promise<string> {
    const state = await http.fetchJson(createRequest('get', '/auth/session', {}));
    await onSessionState(state);
    return state.syncCursor;
  }

  async function invalidateAfterFetch({ promise, queryKey }: Query): Promise<void> {
    await Promise.allSettled([promise]);
    await queryClient.invalidateQueries({ queryKey, exact: true });
  }

  async function invalidateQueries(isAffected: (table: string) => boolean): Promise<void> {
    const filters: QueryFilters = {
      predicate: query => getApiQueryKey(query)?.[3].some(isAffected) ?? false,
    };
    // A running fetch may have read the data before the change. A prefetch is left to finish,
    // since in a busy workspace it would otherwise never complete.
    const prefetchFilters = { ...filters, type: 'inactive', fetchStatus: 'fetching' } as const;
    for (const query of queryClient.getQueryCache().findAll(prefetchFilters)) {
      void invalidateAfterFetch(query);
    }
    await queryClient.cancelQueries({ ...filters, type: 'active' });
    await queryClient.invalidateQueries(filters);
  }

  async function restartFeed(): Promise<void> {
    cursor = await refreshSession();
    await invalidateQueries(() => true);
  }

  async function readFeed(since: string): Promise<void> {
    const query = { since, limit: MAX_CHANGE_COUNT };
    const page = await http.fetchJson(createRequest('get', '/sync', { query }));
    if (page.hasMore) {
      await restartFeed();
      return;
    }
    const tables = new Set([...Object.keys(page.changedRows), ...Object.keys(page.deletedIds)]);
    if (tables.has('members') || tables.has('workspaces')) {
      await refreshSession();
    }
    cursor = page.cursor;
    onRowsDeleted(Object.values(page.deletedIds).flat());
    await invalidateQueries(table => tables.has(table));
  }

  return serializeRuns(async function pullChanges(): Promise<void> {
    try {
      await (cursor ? readFeed(cursor) : restartFeed());
    } catch (error) {
      if (hasErrorCode(error, 'cursor_expired')) {
        cursor = null;
        await pullChanges();
      } else if (!(error instanceof RequestError)) {
        console.warn('Reading the change feed failed.', error);
      }
    }
  });
}
