import type { Session } from '../context/session';
import type { KeyValueStorage, ListableStorage } from '../services/deviceServices';

export interface MemberStorage extends KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Ignores later writes. */
  close(): void;
  /** Removes the member's data, except `retainedKeys`, and ignores later writes. */
  destroy(retainedKeys?: string[]): Promise<void>;
}

/** The part of `storage` that belongs to one member of one server. */
export function createMemberStorage(storage: ListableStorage, session: Session): MemberStorage {
  const prefix = `${session.serverUrl}|${session.member.id}|`;
  let isClosed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    getItem: key => storage.getItem(prefix + key),
    removeItem: key => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!isClosed) {
        await storage.setItem(prefix + key, value);
      }
    },
    close() {
      isClosed = true;
    },
    async destroy(retainedKeys = []) {
      isClosed = true;
      const keys = (await getAllKeys()).filter(key => !retainedKeys.includes(key));
      await Promise.all(keys.map(key => storage.removeItem(prefix + key)));
    },
  };
}
