import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../deviceServices';
import { nativeFileServices } from './files';
import { keychainStorage } from './keychain';
import { subscribeToNetwork } from './network';
import { nativeSharingServices } from './sharing';

export const nativeDeviceServices: DeviceServices = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  storage: AsyncStorage,
  secureStorage: keychainStorage,
  subscribeToNetwork,
  httpAdapter: 'xhr',
  createSocket: url => new WebSocket(url),
  createUuid: randomUUID,
  files: nativeFileServices,
  sharing: nativeSharingServices,
};
