import type { ComponentType, ReactElement } from 'react';
import { useFeatures } from '../../context/features';
import { RefusedChangeContext } from '../../hooks/useSaveChange';
import type { QueuedChange } from '../../store/queueSlice';
import type { Row } from '../../types/api';
import type { AppFeature } from '../../types/feature';

type RowEditor = ComponentType<{ row: Row; onClose(): void }>;

/** The form for a change that creates or patches one row; actions and deletions have none. */
export function findRowEditor(features: AppFeature[], change: QueuedChange): RowEditor | undefined {
  const [effect] = change.effects;
  const { method, url } = change.request;
  const isResourceCreation = method === 'post' && url.lastIndexOf('/') === 0;
  if (!effect || !(isResourceCreation || method === 'patch')) {
    return undefined;
  }
  // The effect's row has the type of its table, which is the type that the table's editor takes.
  return features.map(feature => feature.rowEditors?.[effect.table]).find(Boolean) as
    RowEditor | undefined;
}

export function RefusedChangeEditor({
  change,
  onClose,
}: {
  change: QueuedChange;
  onClose(): void;
}): ReactElement {
  const Editor = findRowEditor(useFeatures(), change);
  const [effect] = change.effects;
  return (
    <RefusedChangeContext value={change}>
      {Editor && effect && <Editor row={effect.row} onClose={onClose} />}
    </RefusedChangeContext>
  );
}
