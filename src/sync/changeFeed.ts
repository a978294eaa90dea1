import type { QueryClient, QueryFilters } from '@tanstack/react-query';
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
}

/**
 * Returns a function that reads `GET /sync` and refetches the open queries whose tables changed.
 * It never rejects: after a failure, the next call continues from the same cursor.
 */
export function createChangeFeed(dependencies: ChangeFeedDependencies): () => Promise<void> {
  const { http, queryClient, onSessionState } = dependencies;
  let cursor: string | null = null;

  async function refreshSession(): Promise<string> {
    const state = await http.send(createRequest('get', '/auth/session', {}));
    await onSessionState(state);
    return state.syncCursor;
  }

  async function invalidateQueries(isAffected: (table: string) => boolean): Promise<void> {
    const filters: QueryFilters = {
      predicate: query => getApiQueryKey(query)?.[3].some(isAffected) ?? false,
    };
    // A first fetch that is still running may have read the data before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  async function restartFeed(): Promise<void> {
    cursor = await refreshSession();
    await invalidateQueries(() => true);
  }

  async function readFeed(since: string): Promise<void> {
    const query = { since, limit: MAX_CHANGE_COUNT };
    const page = await http.send(createRequest('get', '/sync', { query }));
    if (page.hasMore) {
      await restartFeed();
      return;
    }
    const tables = new Set([...Object.keys(page.changedRows), ...Object.keys(page.deletedIds)]);
    if (tables.has('members') || tables.has('workspaces')) {
      await refreshSession();
    }
    cursor = page.cursor;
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
