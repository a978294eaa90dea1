import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { hasPermission, type Permission } from '../../server/src/domain/permissions.ts';
import type { DeviceServices } from '../services/deviceServices';
import type { Schemas } from '../types/api';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './deviceServices';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'sessionToken';

export interface Session {
  serverUrl: string;
  token: string;
  member: Schemas['Member'];
  workspace: Schemas['Workspace'];
}

interface SessionActions {
  /** Starts a session, or stores the newer member and workspace of the current one. */
  saveSession(session: Session): Promise<void>;
  /** Returns to sign-in. The member's cache and queue stay on the device. */
  endSession(): Promise<void>;
}

const [AuthenticationContext, useAuthentication] = createRequiredContext<
  SessionActions & { session: Session | null }
>('Authentication');
const [SessionContext, useSession] = createRequiredContext<
  Session & { can(permission: Permission): boolean }
>('Session');
export { useAuthentication, useSession };

export async function loadSession({
  storage,
  secureStorage,
}: DeviceServices): Promise<Session | null> {
  const json = await storage.getItem(SESSION_KEY);
  const token = json && (await secureStorage.getItem(TOKEN_KEY));
  return json && token ? { ...JSON.parse(json), token } : null;
}

export function AuthenticationProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useDeviceServices();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    // An unreadable keychain, as after a restore to another device, leads to sign-in.
    loadSession(services).then(setSession, () => setSession(null));
  }, [services]);

  const actions = useMemo<SessionActions>(
    () => ({
      async saveSession({ serverUrl, token, member, workspace }) {
        await services.secureStorage.setItem(TOKEN_KEY, token);
        await services.storage.setItem(
          SESSION_KEY,
          JSON.stringify({ serverUrl, member, workspace }),
        );
        setSession({ serverUrl, token, member, workspace });
      },
      async endSession() {
        setSession(null);
        await services.storage.removeItem(SESSION_KEY);
        await services.secureStorage.removeItem(TOKEN_KEY);
      },
    }),
    [services],
  );
  const value = useMemo(() => ({ ...actions, session: session ?? null }), [actions, session]);

  if (session === undefined) {
    return null;
  }
  return <AuthenticationContext value={value}>{children}</AuthenticationContext>;
}

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  const value = useMemo(
    () => ({
      ...session,
      can: (permission: Permission) => hasPermission(session.member.role, permission),
    }),
    [session],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}
