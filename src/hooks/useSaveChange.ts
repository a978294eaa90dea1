import { createContext, useContext } from 'react';
import type { Change } from '../api/changes';
import { useFeedback } from '../context/feedback';
import type { QueuedChange } from '../store/queueSlice';
import { useSyncEngine } from '../sync/SyncProvider';

/** Set around an edit form that corrects a refused change. */
export const RefusedChangeContext = createContext<QueuedChange | null>(null);

/** Folds the fields of `edit` into the refused change, which keeps its position in the queue. */
function mergeCorrection(refusedChange: QueuedChange, edit: Change): QueuedChange {
  const { request, effects, attachment } = refusedChange;
  const fields = edit.effects[0]?.fields;
  const isAttachmentRemoved = attachment && attachment.field in (edit.request.body ?? {});
  return {
    ...refusedChange,
    attachment: edit.attachment ?? (isAttachmentRemoved ? undefined : attachment),
    request: { ...request, body: { ...request.body, ...edit.request.body } },
    effects: effects.map((effect, index) =>
      index === 0
        ? { ...effect, row: { ...effect.row, ...fields }, fields: { ...effect.fields, ...fields } }
        : effect,
    ),
  };
}

/** Saves a form's change through the mutation queue and reports it. A refusal rejects. */
export function useSaveChange(): (change: Change, successMessage?: string) => Promise<void> {
  const { queue } = useSyncEngine();
  const { showToast } = useFeedback();
  const refusedChange = useContext(RefusedChangeContext);

  return async (change, successMessage) => {
    const isCorrection = refusedChange?.effects[0]?.row.id === change.effects[0]?.row.id;
    const outcome =
      refusedChange && isCorrection && change.request.method === 'patch'
        ? await queue.resendChange(mergeCorrection(refusedChange, change))
        : await queue.saveChange(change);
    if (successMessage) {
      showToast(outcome === 'confirmed' ? successMessage : 'Saved on this device. It will sync.');
    }
  };
}
