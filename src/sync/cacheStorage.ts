import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import type { MemberStorage } from './memberStorage';

export const CACHE_KEY_PREFIX = 'query';
export const MAX_CACHE_LENGTH = 8_000_000;
// Android reads a value through a 2 MB cursor window, and a character can take 3 bytes.
const MAX_ENTRY_LENGTH = 650_000;

export interface CacheStorage extends AsyncStorage {
  clear(): Promise<void>;
}

/** Storage for cached queries that evicts the least recently written past `MAX_CACHE_LENGTH`. */
export function createCacheStorage(storage: MemberStorage): CacheStorage {
  // In order of writing.
  const lengthsByKey = new Map<string, number>();

  async function removeItem(key: string): Promise<void> {
    lengthsByKey.delete(key);
    await storage.removeItem(key);
  }

  async function evictOldestEntries(): Promise<void> {
    let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
    for (const [key, length] of [...lengthsByKey]) {
      if (totalLength <= MAX_CACHE_LENGTH) {
        return;
      }
      totalLength -= length;
      await removeItem(key);
    }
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
      await storage.setItem(key, value);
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
