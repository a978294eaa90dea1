import { signOut } from '../../api/auth';
import { useFeedback, type Confirmation } from '../../context/feedback';
import { useAuthentication } from '../../context/session';
import { useSyncEngine } from '../../sync/SyncProvider';
import { formatCount } from '../../utils/numbers';

function buildConfirmation(unsentCount: number): Confirmation {
  return {
    title: 'Sign out?',
    message:
      unsentCount > 0
        ? `${formatCount(unsentCount, 'change')} on this device will be sent the next time you sign in here.`
        : 'Your workspace’s data is removed from this device.',
    confirmLabel: 'Sign out',
  };
}

/** Returns a function that asks and then signs out. It works offline and keeps unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { askConfirmation } = useFeedback();
  const { endSession } = useAuthentication();
  const { http, store, clearDeviceData, clearAllButQueue } = useSyncEngine();

  return async function confirmSignOut() {
    const unsentCount = store.getState().queue.changes.length;
    if (!(await askConfirmation(buildConfirmation(unsentCount)))) {
      return;
    }
    await (unsentCount === 0 ? clearDeviceData() : clearAllButQueue());
    await endSession();
    // Offline, the server keeps the session until it expires, but no device holds its token.
    await Promise.allSettled([http.send(signOut())]);
  };
}
