import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import type { MemberStorage } from './memberStorage';

export const CACHE_KEY_PREFIX = 'query';
// A first start in a workspace of 500 members stores 7.4 million characters.
export const MAX_CACHE_LENGTH = 12_000_000;
// Android reads a value through a 2 MB cursor window, and a character can take 3 bytes.
export const MAX_ENTRY_LENGTH = 650_000;

export interface CacheStorage extends AsyncStorage {
  clear(): Promise<void>;
  /** Replaces the set of keys that are evicted last. */
  setPinnedKeys(keys: string[]): void;
  subscribeToEvictions(listener: (key: string) => void): void;
}

/** The key under which the persister stores a query. */
export function getCacheKey(queryHash: string): string {
  return `${CACHE_KEY_PREFIX}-${queryHash}`;
}

/** Storage for cached queries that evicts the least recently written past `MAX_CACHE_LENGTH`. */
export function createCacheStorage(storage: MemberStorage): CacheStorage {
  // In order of writing.
  const lengthsByKey = new Map<string, number>();
  const evictionListeners: ((key: string) => void)[] = [];
  let pinnedKeys = new Set<string>();

  async function removeItem(key: string): Promise<void> {
    lengthsByKey.delete(key);
    await storage.removeItem(key);
  }

  async function evictOldestEntries(): Promise<void> {
    let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
    const entries = [...lengthsByKey];
    const evictedKeys: string[] = [];
    for (const [key, length] of [
      ...entries.filter(([key]) => !pinnedKeys.has(key)),
      ...entries.filter(([key]) => pinnedKeys.has(key)),
    ]) {
      if (totalLength > MAX_CACHE_LENGTH) {
        totalLength -= length;
        evictedKeys.push(key);
      }
    }
    evictedKeys.forEach(key => evictionListeners.forEach(listener => listener(key)));
    await Promise.all(evictedKeys.map(removeItem));
  }

  return {
    removeItem,
    getItem: key => storage.getItem(key),
    async setItem(key, value) {
      if (value.length > MAX_ENTRY_LENGTH) {
        await removeItem(key);
        return;
      }
      lengthsByKey.delete(key);
      lengthsByKey.set(key, value.length);
      await evictOldestEntries();
      if (lengthsByKey.has(key)) {
        await storage.setItem(key, value);
      }
    },
    setPinnedKeys(keys) {
      pinnedKeys = new Set(keys);
    },
    subscribeToEvictions(listener) {
      evictionListeners.push(listener);
    },
    async entries() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_KEY_PREFIX));
      const entries = await Promise.all(
        keys.map(async (key): Promise<[string, string]> => [
          key,
          (await storage.getItem(key)) ?? '',
        ]),
      );
      entries.forEach(([key, value]) => lengthsByKey.set(key, value.length));
      return entries;
    },
    async clear() {
      await Promise.all([...lengthsByKey.keys()].map(removeItem));
    },
  };
}
