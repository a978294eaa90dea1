import { useEffect } from 'react';
import { describeError } from '../../api/errorMessages';
import { useFeedback } from '../../context/feedback';
import type { QueuedChange } from '../../store/queueSlice';
import { useStoreSelector } from '../../store/store';
import { useSyncEngine } from '../../sync/SyncProvider';

function needsConfirmation({ request, refusal }: QueuedChange): boolean {
  return refusal?.code === 'confirmation_required' && request.url.startsWith('/timer/');
}

function addConfirmation(change: QueuedChange): QueuedChange {
  const body = { ...change.request.body, confirmLongEntry: true };
  return { ...change, request: { ...change.request, body } };
}

/**
 * Asks about a queued start or stop that ends a timer of over 12 hours which this device did not
 * know about. A declined change stays under Pending changes, where a retry asks again.
 */
export function LongTimerPrompt(): null {
  const { queue } = useSyncEngine();
  const { askConfirmation, showToast } = useFeedback();
  const refusedChange = useStoreSelector(state => state.queue.changes.find(needsConfirmation));

  useEffect(() => {
    async function confirmChange(change: QueuedChange): Promise<void> {
      const isConfirmed = await askConfirmation({
        title: 'Save more than 12 hours?',
        message: `“${change.label}” ends a timer that has run for over 12 hours on another device. If you forgot that timer, tap it to set when you finished, then retry under Pending changes.`,
        confirmLabel: 'Save the long entry',
        cancelLabel: 'Not now',
      });
      if (isConfirmed) {
        await queue.resendChange(addConfirmation(change));
      }
    }

    if (refusedChange) {
      confirmChange(refusedChange).catch(error => showToast(describeError(error), 'error'));
    }
  }, [refusedChange, queue, askConfirmation, showToast]);

  return null;
}
