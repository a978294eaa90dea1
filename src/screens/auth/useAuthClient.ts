import { Platform } from 'react-native';
import type { SessionRequest } from '../../api/auth';
import { UserFacingError } from '../../api/errors';
import { createHttpClient } from '../../api/httpClient';
import type { ApiRequest } from '../../api/request';
import { useDeviceServices } from '../../context/deviceServices';
import { usePreferences } from '../../context/preferences';
import { useAuthentication } from '../../context/session';

interface AuthClient {
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
  /** Sends `request` and signs this device in with the session that it returns. */
  startSession(request: SessionRequest): Promise<void>;
}

/** The name of this device in the member's session list. */
export function getDeviceName(): string | undefined {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return Platform.OS === 'android' ? Platform.constants.Model : undefined;
}

/** Calls the chosen server, or `linkedServerUrl`, without a session. */
export function useAuthClient(linkedServerUrl?: string | null): AuthClient {
  const services = useDeviceServices();
  const preferences = usePreferences();
  const { saveSession } = useAuthentication();
  const serverUrl = linkedServerUrl ?? preferences.serverUrl;

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    if (!serverUrl) {
      throw new UserFacingError('Set your company’s server address first.');
    }
    return createHttpClient({ services, serverUrl }).send(request);
  }

  return {
    sendRequest,
    async startSession(request) {
      const session = await sendRequest(request);
      await preferences.updatePreferences({ serverUrl });
      await saveSession({ ...session, serverUrl });
    },
  };
}
