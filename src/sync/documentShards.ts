import type { DocumentRow } from '../api/documentDetails';
import type { MemberStorage } from './memberStorage';
import { CACHE_FORMAT_VERSION } from './queryCache';

const KEY_PREFIX = 'documents';
export const MAX_SHARD_LENGTH = 250_000;

export interface StoredDocument {
  id: string;
  /** Of the list row for which `detail` was fetched. */
  version: number;
  /** Milliseconds on the device's clock. */
  fetchedAt: number;
  /** Absent when the document is deleted or does not fit; it is then not requested again. */
  detail?: DocumentRow;
}

/** A resource has 16 shards, one for each first digit of an id. */
export function getShardKey(listUrl: string, id: string): string {
  return `${KEY_PREFIX}${listUrl}/${id.charAt(0)}`;
}

export async function readShard(storage: MemberStorage, key: string): Promise<StoredDocument[]> {
  const json = await storage.getItem(key);
  const shard = json && JSON.parse(json);
  return shard?.formatVersion === CACHE_FORMAT_VERSION ? shard.documents : [];
}

/** Leaves out the details that exceed `MAX_SHARD_LENGTH`, the most recently changed ones last. */
function fitIntoShard(documents: StoredDocument[]): StoredDocument[] {
  const bareDocuments = documents.map(document => ({ ...document, detail: undefined }));
  let freeLength = MAX_SHARD_LENGTH - JSON.stringify(bareDocuments).length;
  return [...documents]
    .sort((first, second) => second.version - first.version)
    .map(({ detail, ...bareDocument }) => {
      const detailLength = JSON.stringify({ detail }).length;
      if (detailLength > freeLength) {
        return bareDocument;
      }
      freeLength -= detailLength;
      return { ...bareDocument, detail };
    });
}

export function writeShard(
  storage: MemberStorage,
  key: string,
  documents: StoredDocument[],
): Promise<void> {
  const shard = { formatVersion: CACHE_FORMAT_VERSION, documents: fitIntoShard(documents) };
  return storage.setItem(key, JSON.stringify(shard));
}

export async function removeShards(storage: MemberStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
