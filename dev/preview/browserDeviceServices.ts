import type { DeviceServices } from '../../src/services/deviceServices';
import { createLinkInbox } from '../../src/services/linkInbox';
import { browserFileServices } from './browserFileServices';
import { browserNotificationServices } from './browserNotificationServices';
import { browserSharingServices } from './browserSharingServices';
import { browserStorage } from './browserStorage';

declare const SERVER_PORT: string;

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const reportStatus = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportStatus);
  window.addEventListener('offline', reportStatus);
  reportStatus();
  return () => {
    window.removeEventListener('online', reportStatus);
    window.removeEventListener('offline', reportStatus);
  };
}

export const browserDeviceServices: DeviceServices = {
  defaultServerUrl: `http://localhost:${SERVER_PORT}`,
  storage: browserStorage,
  secureStorage: browserStorage,
  subscribeToNetwork,
  httpAdapter: 'xhr',
  createSocket: url => new WebSocket(url),
  createUuid: () => crypto.randomUUID(),
  files: browserFileServices,
  sharing: browserSharingServices,
  notifications: browserNotificationServices,
  links: createLinkInbox(),
};
