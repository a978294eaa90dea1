import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../deviceServices';
import { createLinkInbox } from '../linkInbox';
import { nativeFileServices } from './files';
import { keychainStorage } from './keychain';
import { subscribeToNetwork } from './network';
import { nativeNotificationServices } from './notifications';
import { nativeSharingServices } from './sharing';

/** Call it once per mount: Android can start a new activity, with a new link, in a live runtime. */
export function createNativeDeviceServices(): DeviceServices {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    storage: AsyncStorage,
    secureStorage: keychainStorage,
    subscribeToNetwork,
    httpAdapter: 'xhr',
    createSocket: url => new WebSocket(url),
    createUuid: randomUUID,
    files: nativeFileServices,
    sharing: nativeSharingServices,
    notifications: nativeNotificationServices,
    links: createLinkInbox(),
  };
}
