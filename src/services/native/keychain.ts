import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../deviceServices';

function getServiceName(key: string): string {
  return `app.millrace.${key}`;
}

export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    // Readable while the device is locked, which a notification's action needs.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(key, value, { service: getServiceName(key), accessible });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
