import { InfiniteQueryObserver } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { getQueryKey } from '../../../src/api/queries';
import { connectionSlice } from '../../../src/store/connectionSlice';
import { PAGING_OPTIONS } from '../../../src/sync/queryCache';
import { applyEffects, getVisibleEffects } from '../../../src/sync/rowEffects';
import { openSyncEngine } from '../../../src/sync/syncEngine';
import { API_URL } from '../environment';

const SESSION_CALLBACKS = { saveSession: async () => undefined, endSession: async () => undefined };

/** The app's sync engine without a browser, with `lists` open as on a screen. */
export async function openSyncClient(user, { lists, network, random }) {
  const { token, member, workspace } = user;
  const session = { serverUrl: API_URL, token, member, workspace };
  const disk = new Map();
  const keptFileUris = new Set();
  let isOnline = true;
  let killProcess = () => undefined;
  let engine;

  const getQueuedChanges = () => engine.store.getState().queue.changes;

  function createDevice() {
    let isAlive = true;
    killProcess = () => void (isAlive = false);

    async function httpAdapter(config) {
      if (!isAlive || !isOnline) {
        throw new AxiosError('The device is offline, or the process was killed.');
      }
      const clientId = config.headers.get('Idempotency-Key');
      const change = getQueuedChanges().find(queued => queued.clientId === clientId);
      return network.sendRequest({ ...config, change });
    }

    async function uploadFile({ url, headers, file }) {
      if (!keptFileUris.has(file.uri)) {
        return { status: 410, text: JSON.stringify({ code: 'file_missing' }) };
      }
      const form = new FormData();
      form.append('file', new Blob([file.name], { type: file.contentType }), file.name);
      const response = await axios.post(url, form, { headers, adapter: httpAdapter });
      return { status: response.status, text: JSON.stringify(response.data) };
    }

    return {
      httpAdapter,
      createUuid: random.createUuid,
      storage: {
        getItem: async key => disk.get(key) ?? null,
        getAllKeys: async () => [...disk.keys()],
        setItem: async (key, value) => void (isAlive && disk.set(key, value)),
        removeItem: async key => void (isAlive && disk.delete(key)),
      },
      files: {
        uploadFile,
        async keepFile(file) {
          const uri = `kept/${file.name}`;
          keptFileUris.add(uri);
          return { ...file, uri };
        },
        removeFile: async file => void (isAlive && keptFileUris.delete(file.uri)),
      },
    };
  }

  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    engine.store.dispatch(connectionSlice.actions.setOnline(isOnline));
  }

  /** Kills the process at once, with its requests in flight, and starts from the disk. */
  async function restartEngine() {
    killProcess();
    await engine?.close();
    engine = await openSyncEngine(createDevice(), session, SESSION_CALLBACKS);
    setOnline(isOnline);
    for (const list of lists) {
      const options = { queryKey: getQueryKey(list), ...PAGING_OPTIONS };
      new InfiniteQueryObserver(engine.queryClient, options).subscribe(() => undefined);
    }
  }

  /** The rows that a screen shows for `list`. */
  function getVisibleRows(list) {
    const { data, dataUpdatedAt } = engine.queryClient.getQueryState(getQueryKey(list));
    const effects = getVisibleEffects(engine.store.getState().queue, list.tables[0], dataUpdatedAt);
    const rows = data?.pages.flatMap(page => page.items) ?? [];
    return applyEffects(rows, effects, row => list.matchesRow?.(row) ?? true);
  }

  await restartEngine();
  return {
    member,
    restartEngine,
    setOnline,
    getVisibleRows,
    getQueue: () => engine.queue,
    getQueuedChanges,
    exchangeChanges: () => engine.exchangeChanges(),
  };
}
