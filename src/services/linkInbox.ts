import { Linking } from 'react-native';

export const LINK_PREFIX = 'millrace://';

/** Carries a deep link from one navigator to the next, across sign-in or sign-out. */
export interface LinkInbox {
  /** The held URL or, on the first call, the URL that launched the app. Each is returned once. */
  takeUrl(): Promise<string | null>;
  holdUrl(url: string): void;
}

export function createLinkInbox(): LinkInbox {
  let heldUrl: string | null = null;
  let isLaunchUrlTaken = false;

  return {
    async takeUrl() {
      if (!isLaunchUrlTaken) {
        isLaunchUrlTaken = true;
        return Linking.getInitialURL();
      }
      const url = heldUrl;
      heldUrl = null;
      return url;
    },
    holdUrl(url) {
      heldUrl = url;
    },
  };
}

/** `deals` for `millrace://deals/1?tab=notes`; empty for the root or another scheme. */
export function getFirstPathSegment(url: string): string {
  const path = url.startsWith(LINK_PREFIX) ? url.slice(LINK_PREFIX.length) : '';
  return /^\/*([^/?#]*)/.exec(path)?.[1] ?? '';
}
