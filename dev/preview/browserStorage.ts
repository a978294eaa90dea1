import type { ListableStorage } from '../../src/services/deviceServices';

// localStorage holds 5 MB, far less than a device. What does not fit goes to Cache Storage.
const overflowCache = caches.open('storage');

function convertToPath(key: string): string {
  return `/${encodeURIComponent(key)}`;
}

function convertToKey({ url }: Request): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function readOverflow(key: string): Promise<string | null> {
  const response = await (await overflowCache).match(convertToPath(key));
  return response ? response.text() : null;
}

export const browserStorage: ListableStorage = {
  getItem: async key => localStorage.getItem(key) ?? readOverflow(key),
  async setItem(key, value) {
    try {
      localStorage.setItem(key, value);
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'QuotaExceededError')) {
        throw error;
      }
      localStorage.removeItem(key);
      await (await overflowCache).put(convertToPath(key), new Response(value));
    }
  },
  async removeItem(key) {
    localStorage.removeItem(key);
    await (await overflowCache).delete(convertToPath(key));
  },
  async getAllKeys() {
    const overflowKeys = (await (await overflowCache).keys()).map(convertToKey);
    return [...new Set([...Object.keys(localStorage), ...overflowKeys])];
  },
};
