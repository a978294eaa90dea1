import { CommonActions } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import type { ImportResult } from '../../api/imports';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { useNavigator } from '../../hooks/useNavigator';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { formatRecordCount, KIND_DESCRIPTIONS } from './importKinds';
import { formatRelatedCount } from './RelatedRecordsCard';

interface ImportOutcomeProps {
  kind: ImportKind;
  result: ImportResult;
  onChooseFile(): Promise<void>;
}

export function ImportOutcome({ kind, result, onChooseFile }: ImportOutcomeProps): ReactElement {
  const navigator = useNavigator();
  const { duplicateCount, invalidCount, relatedRecords } = result.preview;
  const routes = [{ name: KIND_DESCRIPTIONS[kind].route }];
  const details = joinParts(
    [
      relatedRecords.length > 0 &&
        `Also created: ${relatedRecords.map(formatRelatedCount).join(', ')}.`,
      duplicateCount > 0 && `${formatNumber(duplicateCount)} existed already.`,
      invalidCount > 0 && `Skipped ${formatCount(invalidCount, 'row')} with errors.`,
    ],
    ' ',
  );

  return (
    <StateMessage
      icon={CircleCheck}
      tone="success"
      title={`${formatRecordCount(kind, result.createdCount)} imported`}
      message={details || 'Every row of the file was imported.'}
      action={{
        label: 'View them',
        icon: ArrowRight,
        onPress: () => navigator.dispatch(CommonActions.reset({ routes })),
      }}
    >
      <Button label="Import another file" variant="link" onPress={onChooseFile} />
    </StateMessage>
  );
}
