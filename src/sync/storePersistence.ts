import type { KeyValueStorage } from '../services/deviceServices';
import { createStore, type AppStore } from '../store/store';

export const STORE_KEY = 'store';
const FORMAT_VERSION = 1;

export interface PersistentStore {
  store: AppStore;
  /** Resolves when the current state is on disk; rejects when it could not be written. */
  waitForWrite(): Promise<void>;
}

/** Restores the queue and the timer, and writes them back after every change. */
export async function openPersistentStore(
  storage: KeyValueStorage,
  freeStorage: () => Promise<void>,
): Promise<PersistentStore> {
  const json = await storage.getItem(STORE_KEY);
  const store = createStore(json ? JSON.parse(json).state : {});
  let writtenState = store.getState();
  let latestWrite = Promise.resolve();

  async function writeState(): Promise<void> {
    const { queue, timer } = store.getState();
    const value = JSON.stringify({ version: FORMAT_VERSION, state: { queue, timer } });
    try {
      await storage.setItem(STORE_KEY, value);
    } catch {
      // The cache can be fetched again; the queue cannot.
      await freeStorage();
      await storage.setItem(STORE_KEY, value);
    }
  }

  store.subscribe(() => {
    const state = store.getState();
    if (state.queue === writtenState.queue && state.timer === writtenState.timer) {
      return;
    }
    writtenState = state;
    latestWrite = latestWrite.then(writeState, writeState);
    latestWrite.catch(error => console.warn('Writing the queue to storage failed.', error));
  });

  return { store, waitForWrite: () => latestWrite };
}
