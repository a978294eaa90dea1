import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeFailureCode } from '../../api/errorMessages';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useFeatures } from '../../context/features';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import type { QueuedChange } from '../../store/queueSlice';
import { useSyncEngine } from '../../sync/SyncProvider';
import { formatInstant } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { findRowEditor } from './RefusedChangeEditor';

export function RefusedChangeRow({
  change,
  onEdit,
}: {
  change: QueuedChange;
  onEdit(): void;
}): ReactElement {
  const { tw } = useTheme();
  const { queue } = useSyncEngine();
  const { askConfirmation } = useFeedback();
  const isEditable = findRowEditor(useFeatures(), change) !== undefined;
  const reason = change.refusal && describeFailureCode(change.refusal.code);

  async function discardChange(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this change?',
      message: `“${change.label}” will be lost.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discardChange(change);
    }
  }

  return (
    <View>
      <ListRow
        leading={<IconTile icon={CircleAlert} tone="danger" />}
        title={change.label}
        subtitle={joinParts([formatInstant(change.createdAt), reason])}
      />
      <View style={tw`flex-row flex-wrap gap-2 pb-3.5 pl-15 pr-4`}>
        {isEditable && <Button label="Edit" onPress={onEdit} />}
        <Button label="Retry" onPress={() => queue.resendChange(change)} />
        <Button label="Discard" variant="danger" onPress={discardChange} />
      </View>
    </View>
  );
}
