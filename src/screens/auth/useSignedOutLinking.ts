import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { getFirstPathSegment, LINK_PREFIX } from '../../services/linkInbox';
import type { AuthRoutes } from './routes';

export const AUTH_PATHS: Record<keyof AuthRoutes, string> = {
  SignIn: '',
  CreateWorkspace: 'sign-up',
  AcceptInvitation: 'invitations',
  ResetPassword: 'reset-password',
};

/** Opens links to the signed-out screens, and holds any other link until after sign-in. */
export function useSignedOutLinking(): LinkingOptions<AuthRoutes> {
  const { links } = useDeviceServices();
  const { showToast } = useFeedback();

  return useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: { initialRouteName: 'SignIn', screens: AUTH_PATHS },
      getInitialURL: links.takeUrl,
      filter(url) {
        const needsSession = !Object.values(AUTH_PATHS).includes(getFirstPathSegment(url));
        if (needsSession) {
          links.holdUrl(url);
          showToast('Your link will open once you sign in');
        }
        return !needsSession;
      },
    }),
    [links, showToast],
  );
}
