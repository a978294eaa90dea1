import type { QueryClient } from '@tanstack/react-query';
import type { Failure } from '../api/errors';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import type { Session } from '../context/session';
import type { DeviceServices } from '../services/deviceServices';
import { connectionSlice } from '../store/connectionSlice';
import { queueSlice } from '../store/queueSlice';
import type { AppStore } from '../store/store';
import type { Schemas } from '../types/api';
import { createCacheStorage, type CacheStorage } from './cacheStorage';
import { createChangeFeed } from './changeFeed';
import { createDocumentCache, type DocumentCache } from './documentCache';
import { createMemberStorage, type MemberStorage } from './memberStorage';
import { createMutationQueue, type MutationQueue } from './mutationQueue';
import { openQueryCache } from './queryCache';
import { openPersistentStore, STORE_KEY } from './storePersistence';

/** The read path and the write path of one session. */
export interface SyncEngine {
  http: HttpClient;
  store: AppStore;
  queryClient: QueryClient;
  queue: MutationQueue;
  storage: MemberStorage;
  cacheStorage: CacheStorage;
  documentCache: DocumentCache;
  /** Resolves when the open queries reflect everything committed before the call. */
  pullChanges(): Promise<void>;
  /** Sends the queue, pulls the changes and repeats the open queries that failed. */
  exchangeChanges(): Promise<void>;
  /** Stops sending and storing, so that a request in flight cannot affect the next session. */
  close(): Promise<void>;
  /** Removes the member's cache, queue and queued files from the device. */
  clearDeviceData(): Promise<void>;
  /** Closes the engine and removes the member's data, except the queue and its files. */
  clearAllButQueue(): Promise<void>;
}

interface SessionCallbacks {
  saveSession(session: Session): Promise<void>;
  endSession(): Promise<void>;
}

export async function openSyncEngine(
  services: DeviceServices,
  initialSession: Session,
  { saveSession, endSession }: SessionCallbacks,
): Promise<SyncEngine> {
  let session = initialSession;
  let hasEnded = false;
  const storage = createMemberStorage(services.storage, session);
  const cacheStorage = createCacheStorage(storage);
  const { store, waitForWrite } = await openPersistentStore(storage, clearCaches);

  function handleOutcome(failure: Failure | null): void {
    if (failure?.code === 'unauthenticated' && !hasEnded) {
      hasEnded = true;
      void endSession();
    }
    const isServerFailing = failure !== null && (failure.status === 0 || failure.status >= 500);
    store.dispatch(connectionSlice.actions.setServerFailing(isServerFailing));
  }

  const http = createHttpClient({ services, ...session, onOutcome: handleOutcome });
  const queryClient = await openQueryCache(http, cacheStorage);
  const documentCache = createDocumentCache({ http, queryClient, storage });

  async function clearCaches(): Promise<void> {
    await Promise.all([cacheStorage.clear(), documentCache.clear()]);
  }

  async function applySessionState({ member, workspace }: Schemas['SessionState']): Promise<void> {
    const updatedSession = { ...session, member, workspace };
    if (hasEnded || JSON.stringify(updatedSession) === JSON.stringify(session)) {
      return;
    }
    if (member.role !== session.member.role) {
      store.dispatch(queueSlice.actions.clearConfirmedEffects());
      await Promise.all([queryClient.resetQueries(), clearCaches()]);
    }
    session = updatedSession;
    await saveSession(session);
  }

  const pullChanges = createChangeFeed({
    http,
    queryClient,
    onSessionState: applySessionState,
    onRowsDeleted: rowIds => store.dispatch(queueSlice.actions.removeConfirmedEffects(rowIds)),
  });
  const queue = createMutationQueue({
    store,
    http,
    waitForWrite,
    files: services.files,
    createUuid: services.createUuid,
    onConfirmed: () => void pullChanges(),
  });

  async function exchangeChanges(): Promise<void> {
    await queue.flush();
    await pullChanges();
    if (!store.getState().connection.isServerFailing) {
      await queryClient.refetchQueries({
        type: 'active',
        predicate: query => query.state.status === 'error',
      });
    }
  }

  async function closeEngine(): Promise<void> {
    hasEnded = true;
    store.dispatch(connectionSlice.actions.setOnline(false));
    await Promise.allSettled([waitForWrite()]);
    storage.close();
  }

  async function clearDeviceData(): Promise<void> {
    hasEnded = true;
    await storage.destroy();
    await Promise.all(store.getState().queue.changes.map(queue.discardChange));
  }

  async function clearAllButQueue(): Promise<void> {
    store.dispatch(queueSlice.actions.clearConfirmedEffects());
    await closeEngine();
    await storage.destroy([STORE_KEY]);
  }

  return {
    http,
    store,
    queryClient,
    queue,
    storage,
    cacheStorage,
    documentCache,
    pullChanges,
    exchangeChanges,
    close: closeEngine,
    clearDeviceData,
    clearAllButQueue,
  };
}
