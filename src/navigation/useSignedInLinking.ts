import { CommonActions, type LinkingOptions } from '@react-navigation/native';
import { useRef } from 'react';
import { describeError } from '../api/errorMessages';
import { useDeviceServices } from '../context/deviceServices';
import { useFeedback } from '../context/feedback';
import { useSession } from '../context/session';
import { AUTH_PATHS } from '../screens/auth/useSignedOutLinking';
import { useSignOut } from '../screens/settings/useSignOut';
import { getFirstPathSegment, LINK_PREFIX } from '../services/linkInbox';
import { FEATURES } from './features';
import { navigationRef, type DrawerParams } from './navigationRef';

const PATHS_BY_ROUTE = Object.fromEntries(
  FEATURES.flatMap(feature => feature.screens ?? []).map(screen => [screen.name, screen.path]),
);
const CONFIG = { screens: { Main: { screens: PATHS_BY_ROUTE } } };
const PREFIXES = [LINK_PREFIX];
const SECTION_ROUTES: string[] = FEATURES.flatMap(feature => feature.sidebarItems ?? []).map(
  item => item.route,
);

/** Gives a linked record a screen to go back to. A section has the sidebar instead. */
function insertDashboardBelowRecord(): void {
  const route = navigationRef.getCurrentRoute();
  if (route && !SECTION_ROUTES.includes(route.name)) {
    navigationRef.dispatch(
      CommonActions.reset({ index: 1, routes: [{ name: 'Dashboard' }, route] }),
    );
  }
}

interface SignedInLinking {
  linking: LinkingOptions<DrawerParams>;
  onReady(): void;
}

/** Opens links to records. An invitation link offers to sign out, and opens afterwards. */
export function useSignedInLinking(): SignedInLinking {
  const { links } = useDeviceServices();
  const { askConfirmation, showToast } = useFeedback();
  const { member, workspace } = useSession();
  const signOut = useSignOut();
  const isOpenedByLink = useRef(false);

  async function offerSignOut(invitationUrl: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'You’re already signed in',
      message: `You’re in ${workspace.name} as ${member.email}. Sign out first, and the invitation opens next.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Stay signed in',
    });
    if (isConfirmed) {
      links.holdUrl(invitationUrl);
      await signOut();
    }
  }

  return {
    linking: {
      prefixes: PREFIXES,
      config: CONFIG,
      async getInitialURL() {
        const url = await links.takeUrl();
        isOpenedByLink.current = Boolean(url);
        return url;
      },
      filter(url) {
        const isInvitation = getFirstPathSegment(url) === AUTH_PATHS.AcceptInvitation;
        if (isInvitation) {
          offerSignOut(url).catch(error => showToast(describeError(error), 'error'));
        }
        return !isInvitation;
      },
    },
    onReady() {
      if (isOpenedByLink.current) {
        insertDashboardBelowRecord();
      }
    },
  };
}
