import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../../context/deviceServices';

/**
 * A number that increases whenever the system's notification settings may have changed: after the
 * permission prompt, which opens once `needsPermission` is true, and on each return to the app.
 */
export function useSettingsRevision(needsPermission: boolean): number {
  const { notifications } = useDeviceServices();
  const [revision, incrementRevision] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (needsPermission) {
      void notifications.requestPermission().then(incrementRevision);
    }
  }, [needsPermission, notifications]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        incrementRevision();
      }
    });
    return () => subscription.remove();
  }, []);

  return revision;
}
