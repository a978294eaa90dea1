import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { QueryDefinition } from '../api/queries';
import type { Session } from '../context/session';
import type { DeviceServices } from '../services/deviceServices';
import { connectionSlice } from '../store/connectionSlice';
import { openChangeSocket } from './changeSocket';
import { prefetchQueries } from './prefetch';
import { serializeRuns } from './serialize';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 5000;
const MIN_PREFETCH_INTERVAL_MS = 15_000;

/** Keeps `engine` current until the returned function is called. */
export function startBackgroundSync(
  engine: SyncEngine,
  services: DeviceServices,
  session: Session,
  getPrefetchQueries: () => QueryDefinition<unknown>[],
): () => void {
  const { store, queue, queryClient } = engine;
  const prefetch = serializeRuns(() => prefetchQueries(queryClient, getPrefetchQueries()));
  let closeSocket: (() => void) | undefined;
  let lastPrefetchTime = 0;
  let isStopped = false;

  async function synchronize(): Promise<void> {
    if (isStopped || !store.getState().connection.isOnline) {
      return;
    }
    await queue.flush();
    await engine.pullChanges();
    if (store.getState().connection.isServerFailing || isStopped) {
      return;
    }
    void queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.status === 'error',
    });
    if (Date.now() - lastPrefetchTime >= MIN_PREFETCH_INTERVAL_MS) {
      lastPrefetchTime = Date.now();
      void prefetch();
    }
  }
  const requestSync = serializeRuns(synchronize);

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline && closeSocket) {
      return;
    }
    onlineManager.setOnline(isOnline);
    store.dispatch(connectionSlice.actions.setOnline(isOnline));
    closeSocket?.();
    closeSocket = isOnline ? openChangeSocket(services, session, requestSync) : undefined;
    void requestSync();
  }

  function retryIfBehind(): void {
    const state = store.getState();
    if (state.connection.isServerFailing || state.queue.changes.some(change => !change.refusal)) {
      void requestSync();
    }
  }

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
    closeSocket?.();
  };
}
