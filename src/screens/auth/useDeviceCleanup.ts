import { useEffect } from 'react';
import { useDeviceServices } from '../../context/deviceServices';

/**
 * Removes the notifications and downloads of the session that has ended. It runs on the signed-out
 * side because the signed-in tree also unmounts when Android destroys the activity.
 */
export function useDeviceCleanup(): void {
  const { notifications, files } = useDeviceServices();

  useEffect(() => {
    void notifications.cancelAll();
    files.clearDownloads().catch(error => console.warn('Clearing the downloads failed.', error));
  }, [notifications, files]);
}
