import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { createRequiredContext } from '../context/createRequiredContext';
import { useDeviceServices } from '../context/deviceServices';
import { useFeatures } from '../context/features';
import { useAuthentication, type Session } from '../context/session';
import { startBackgroundSync } from './backgroundSync';
import { openSyncEngine, type SyncEngine } from './syncEngine';

const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngine');
export { useSyncEngine };

/** Renders `children` once the cache and the queue are restored. Key it by the session's token. */
export function SyncProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement | null {
  const services = useDeviceServices();
  const features = useFeatures();
  const { saveSession, endSession } = useAuthentication();
  const [initialSession] = useState(session);
  const [engine, setEngine] = useState<SyncEngine>();
  const getPrefetchQueries = useEffectEvent(() =>
    features.flatMap(feature => feature.getPrefetchQueries?.(session) ?? []),
  );

  useEffect(() => {
    const opening = openSyncEngine(services, initialSession, { saveSession, endSession });
    void opening.then(setEngine);
    return () => void opening.then(openedEngine => openedEngine.close());
  }, [services, initialSession, saveSession, endSession]);

  useEffect(
    () =>
      engine && startBackgroundSync(engine, services, initialSession, () => getPrefetchQueries()),
    [engine, services, initialSession],
  );

  if (!engine) {
    return null;
  }
  return (
    <SyncEngineContext value={engine}>
      <StoreProvider store={engine.store}>
        <QueryClientProvider client={engine.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </SyncEngineContext>
  );
}
