import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { QueryDefinition } from '../api/queries';
import type { Session } from '../context/session';
import type { DeviceServices } from '../services/deviceServices';
import { connectionSlice } from '../store/connectionSlice';
import { openChangeSocket } from './changeSocket';
import { pinQueries, prefetchQueries } from './prefetch';
import { serializeRuns } from './serialize';
import type { SyncEngine } from './syncEngine';
import { createThrottledTask } from './throttle';

const POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 5000;
const MIN_PREFETCH_INTERVAL_MS = 15_000;
const MIN_NOTIFIED_SYNC_INTERVAL_MS = 1000;

/** Keeps `engine` current until the returned function is called. */
export function startBackgroundSync(
  engine: SyncEngine,
  services: DeviceServices,
  session: Session,
  getPrefetchQueries: () => QueryDefinition<unknown>[],
): () => void {
  const { store } = engine;
  let closeSocket: (() => void) | undefined;
  let isStopped = false;

  function canReachServer(): boolean {
    const { isOnline, isServerFailing } = store.getState().connection;
    return !isStopped && isOnline && !isServerFailing;
  }

  const prefetch = createThrottledTask(
    serializeRuns(() => prefetchQueries(engine, getPrefetchQueries(), canReachServer)),
    MIN_PREFETCH_INTERVAL_MS,
  );
  const requestSync = serializeRuns(async () => {
    if (!isStopped && store.getState().connection.isOnline) {
      await engine.exchangeChanges();
    }
    if (canReachServer()) {
      prefetch.request();
    }
  });
  const notifiedSync = createThrottledTask(requestSync, MIN_NOTIFIED_SYNC_INTERVAL_MS);

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline && closeSocket) {
      return;
    }
    onlineManager.setOnline(isOnline);
    store.dispatch(connectionSlice.actions.setOnline(isOnline));
    closeSocket?.();
    closeSocket = isOnline ? openChangeSocket(services, session, notifiedSync.request) : undefined;
    void requestSync();
  }

  function retryIfBehind(): void {
    const state = store.getState();
    if (state.connection.isServerFailing || state.queue.changes.some(change => !change.refusal)) {
      void requestSync();
    }
  }

  pinQueries(engine.cacheStorage, getPrefetchQueries());
  const unsubscribeFromNetwork = services.subscribeToNetwork(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void requestSync();
    }
  });
  const pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);
  const retryTimer = setInterval(retryIfBehind, RETRY_INTERVAL_MS);

  return () => {
    isStopped = true;
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(pollTimer);
    clearInterval(retryTimer);
    prefetch.cancel();
    notifiedSync.cancel();
    closeSocket?.();
  };
}
