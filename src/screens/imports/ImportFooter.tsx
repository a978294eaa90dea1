import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import type { ImportPreview } from '../../api/imports';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Action } from '../../types/action';
import { formatRecordCount } from './importKinds';
import { describeFileError } from './importLabels';
import type { ImportState } from './useImport';

interface ImportFooterProps {
  kind: ImportKind;
  preview: ImportPreview;
  state: ImportState;
  chooseAction: Action;
}

function getDisabledReason(preview: ImportPreview, skipInvalidRows?: boolean): string | undefined {
  if (preview.questions.length > 0) {
    return 'Answer the question at the top first.';
  }
  if (preview.invalidCount > 0 && !skipInvalidRows) {
    return 'Correct the rows with errors in your file, or choose to skip them.';
  }
  return preview.newCount === 0 ? 'This file has nothing new to import.' : undefined;
}

export function ImportFooter({
  kind,
  preview,
  state,
  chooseAction,
}: ImportFooterProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { commit, dryRun, choices } = state;
  const isCountKnown = preview.questions.length === 0 && preview.newCount > 0;
  return (
    <>
      {commit.isError && (
        <Notice
          title="The import didn’t finish"
          message={`${describeFileError(commit.error)} Trying again creates no duplicates.`}
        />
      )}
      <View style={tw`flex-row items-center justify-end gap-3`}>
        <Button {...chooseAction} isLabelHidden={isCompact} />
        <Button
          label={isCountKnown ? `Import ${formatRecordCount(kind, preview.newCount)}` : 'Import'}
          variant="primary"
          isBusy={dryRun.isFetching}
          disabledReason={getDisabledReason(preview, choices.skipInvalidRows)}
          onPress={() => commit.mutate()}
          style={isCompact ? tw`shrink grow` : tw`min-w-36`}
        />
      </View>
    </>
  );
}
