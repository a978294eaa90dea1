import type { Query, QueryClient } from '@tanstack/react-query';
import { MAX_DETAIL_BATCH_SIZE } from '../../server/src/domain/limits.ts';
import { DOCUMENT_SOURCES, type DocumentRow, type DocumentSource } from '../api/documentDetails';
import { RequestError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { getCachedRows } from './cachedRows';
import {
  getShardKey,
  readShard,
  removeShards,
  writeShard,
  type StoredDocument,
} from './documentShards';
import type { MemberStorage } from './memberStorage';
import { getApiQueryKey } from './queryCache';

/**
 * The details of all cached invoice, quote and order rows. They are several times the size of their
 * lists, so they stay in storage, out of memory and of the app's start, until a screen opens one.
 */
export interface DocumentCache {
  /** Fetches the details whose row is new or has another version. Never rejects. */
  refresh(shouldContinue: () => boolean): Promise<void>;
  clear(): Promise<void>;
}

interface Dependencies {
  http: HttpClient;
  queryClient: QueryClient;
  storage: MemberStorage;
}

function groupByShardKey(listUrl: string, rows: DocumentRow[]): Map<string, DocumentRow[]> {
  const rowsByKey = new Map<string, DocumentRow[]>();
  for (const row of rows) {
    const key = getShardKey(listUrl, row.id);
    rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), row]);
  }
  return rowsByKey;
}

function isCurrent(document: StoredDocument, row: DocumentRow): boolean {
  return document.id === row.id && document.version === row.version;
}

export function createDocumentCache({ http, queryClient, storage }: Dependencies): DocumentCache {
  // The rows for which each shard was last refreshed, so that an unchanged shard is not read.
  const signaturesByKey = new Map<string, string>();
  let clearCount = 0;

  async function fetchDocuments(
    source: DocumentSource,
    rows: DocumentRow[],
  ): Promise<StoredDocument[]> {
    const documents: StoredDocument[] = [];
    for (let index = 0; index < rows.length; index += MAX_DETAIL_BATCH_SIZE) {
      const batch = rows.slice(index, index + MAX_DETAIL_BATCH_SIZE);
      const fetchedAt = Date.now();
      const { items } = await http.fetchJson(source.createBatchRequest(batch.map(row => row.id)));
      for (const { id, version } of batch) {
        documents.push({ id, version, fetchedAt, detail: items.find(item => item.id === id) });
      }
    }
    return documents;
  }

  async function refreshShard(
    source: DocumentSource,
    key: string,
    rows: DocumentRow[],
  ): Promise<void> {
    const signature = rows.map(row => `${row.id}:${row.version}`).join();
    if (signaturesByKey.get(key) === signature) {
      return;
    }
    const initialClearCount = clearCount;
    const storedDocuments = await readShard(storage, key);
    const keptDocuments = storedDocuments.filter(stored =>
      rows.some(row => isCurrent(stored, row)),
    );
    const outdatedRows = rows.filter(row => !keptDocuments.some(kept => isCurrent(kept, row)));
    const documents = [...keptDocuments, ...(await fetchDocuments(source, outdatedRows))];
    // After a role change, a response that was in flight may hold what the member may not read.
    if (clearCount !== initialClearCount) {
      return;
    }
    // Set before the write, so that a full disk does not cause a download at every refresh.
    signaturesByKey.set(key, signature);
    if (outdatedRows.length > 0 || documents.length < storedDocuments.length) {
      await writeShard(storage, key, documents);
    }
  }

  /** Gives `query` its stored response, unless it holds a newer one. It still refetches. */
  async function restoreQuery(query: Query): Promise<void> {
    const url = getApiQueryKey(query)?.[0] ?? '';
    const [, resource, id] = url.split('/');
    const source = DOCUMENT_SOURCES.find(({ listUrl }) => listUrl === `/${resource}`);
    if (!source || !id) {
      return;
    }
    const documents = await readShard(storage, getShardKey(source.listUrl, id));
    const document = documents.find(stored => stored.id === id);
    if (!document?.detail || document.fetchedAt <= query.state.dataUpdatedAt) {
      return;
    }
    // A row's days overdue and its account's name change without a new version.
    const rows = getCachedRows<DocumentRow>(queryClient, source.listUrl);
    const currentRow = rows.find(row => isCurrent(document, row));
    const data = source.getResponses({ ...document.detail, ...currentRow })[url];
    if (data) {
      const status = query.state.status === 'error' ? 'error' : 'success';
      query.setState({ data, status, dataUpdatedAt: document.fetchedAt, isInvalidated: true });
    }
  }

  function reportError(error: unknown): void {
    if (!(error instanceof RequestError)) {
      console.warn('Reading or writing the document cache failed.', error);
    }
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerAdded') {
      restoreQuery(query).catch(reportError);
    }
  });

  return {
    async refresh(shouldContinue) {
      for (const source of DOCUMENT_SOURCES) {
        const rows = getCachedRows<DocumentRow>(queryClient, source.listUrl);
        for (const [key, shardRows] of groupByShardKey(source.listUrl, rows)) {
          if (shouldContinue()) {
            await refreshShard(source, key, shardRows).catch(reportError);
          }
        }
      }
    },
    clear() {
      clearCount += 1;
      signaturesByKey.clear();
      return removeShards(storage);
    },
  };
}
