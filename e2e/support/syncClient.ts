import { randomUUID } from 'node:crypto';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { getQueryKey } from '../../src/api/queries';
import { connectionSlice } from '../../src/store/connectionSlice';
import { PAGING_OPTIONS } from '../../src/sync/queryCache';
import { applyEffects, getVisibleEffects } from '../../src/sync/rowEffects';
import { openSyncEngine } from '../../src/sync/syncEngine';
import { API_URL } from './environment';

const sendHttpRequest = axios.getAdapter('fetch');

/** A linear congruential generator of numbers in [0, 1). */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/**
 * The app's sync engine without a browser, with `lists` open as on a screen. `faultRate` is the
 * share of requests that are dropped, and also the share of responses that are lost.
 */
export async function openSyncClient(user, { lists, random }) {
  const { token, member, workspace } = user;
  const session = { serverUrl: API_URL, token, member, workspace };
  const disk = new Map();
  const network = { faultRate: 0, droppedWriteCount: 0, lostWriteResponseCount: 0 };
  let killProcess = () => undefined;
  let engine;

  function createDevice() {
    let isAlive = true;
    killProcess = () => void (isAlive = false);
    return {
      createUuid: randomUUID,
      storage: {
        getItem: async key => disk.get(key) ?? null,
        getAllKeys: async () => [...disk.keys()],
        setItem: async (key, value) => void (isAlive && disk.set(key, value)),
        removeItem: async key => void (isAlive && disk.delete(key)),
      },
      async httpAdapter(config) {
        const writeCount = config.method === 'get' ? 0 : 1;
        if (!isAlive) {
          throw new AxiosError('The process was killed.');
        }
        if (random() < network.faultRate) {
          network.droppedWriteCount += writeCount;
          throw new AxiosError('The request was dropped.');
        }
        const response = await sendHttpRequest(config);
        if (random() < network.faultRate) {
          network.lostWriteResponseCount += writeCount;
          throw new AxiosError('The response was lost.');
        }
        return response;
      },
    };
  }

  /** Kills the process at once, with its requests in flight, and starts from the disk. */
  async function restartEngine() {
    killProcess();
    await engine?.close();
    const callbacks = { saveSession: async () => undefined, endSession: async () => undefined };
    engine = await openSyncEngine(createDevice(), session, callbacks);
    for (const list of lists) {
      const options = { queryKey: getQueryKey(list), ...PAGING_OPTIONS };
      new InfiniteQueryObserver(engine.queryClient, options).subscribe(() => undefined);
    }
  }

  /** The rows that a screen shows for `list`. */
  function getVisibleRows(list) {
    const { data, dataUpdatedAt } = engine.queryClient.getQueryState(getQueryKey(list));
    const effects = getVisibleEffects(engine.store.getState().queue, list.tables[0], dataUpdatedAt);
    return applyEffects(
      data.pages.flatMap(page => page.items),
      effects,
      () => true,
    );
  }

  await restartEngine();
  return {
    network,
    restartEngine,
    getVisibleRows,
    enqueueChange: change => engine.queue.enqueueChange(change),
    exchangeChanges: () => engine.exchangeChanges(),
    getQueuedChanges: () => engine.store.getState().queue.changes,
    setOnline: isOnline => engine.store.dispatch(connectionSlice.actions.setOnline(isOnline)),
  };
}
