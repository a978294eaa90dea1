import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import { hasErrorCode } from '../../api/errors';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import type { LocalFile } from '../../services/deviceServices';
import { formatFileSize } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { ImportFooter } from './ImportFooter';
import { describeFileError } from './importLabels';
import { ImportOutcome } from './ImportOutcome';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { useImport } from './useImport';

interface FileImportProps {
  title: string;
  kind: ImportKind;
  file: LocalFile;
  onChooseFile(): Promise<void>;
}

/** Takes one file from its preview to the result of its import. */
export function FileImport({ title, kind, file, onChooseFile }: FileImportProps): ReactElement {
  const { tw } = useTheme();
  const state = useImport(kind, file);
  const { dryRun, commit, uploadFraction } = state;
  const chooseAction = { label: 'Choose another file', icon: FileUp, onPress: onChooseFile };
  // The workspace may have changed since the preview, so an import can still be refused.
  const isImported = commit.isSuccess && commit.data.createdCount + commit.data.skippedCount > 0;
  const reviewedResult = !isImported && !commit.isPending && (commit.data ?? dryRun.data);

  function renderStatus(): ReactElement {
    if (isImported) {
      return <ImportOutcome kind={kind} result={commit.data} onChooseFile={onChooseFile} />;
    }
    if (commit.isPending) {
      return <ImportProgress workTitle="Importing" uploadFraction={uploadFraction} />;
    }
    if (dryRun.isError) {
      const retryAction = { label: 'Try again', icon: RefreshCw, onPress: () => dryRun.refetch() };
      const isFileRefused =
        hasErrorCode(dryRun.error, 'too_large') || hasErrorCode(dryRun.error, 'invalid_input');
      return (
        <StateMessage
          icon={FileX}
          tone="danger"
          title="This file can’t be previewed"
          message={describeFileError(dryRun.error)}
          action={isFileRefused ? chooseAction : retryAction}
        >
          {!isFileRefused && <Button {...chooseAction} variant="link" />}
        </StateMessage>
      );
    }
    return <ImportProgress workTitle="Checking the rows" uploadFraction={uploadFraction} />;
  }

  return (
    <Screen
      title={title}
      subtitle={joinParts([file.name, formatFileSize(file.size)])}
      footer={
        reviewedResult && (
          <ImportFooter
            kind={kind}
            preview={reviewedResult.preview}
            state={state}
            chooseAction={chooseAction}
          />
        )
      }
    >
      <ScrollPage>
        {reviewedResult ? (
          <ImportReview kind={kind} result={reviewedResult} state={state} />
        ) : (
          <Card style={tw`grow`}>{renderStatus()}</Card>
        )}
      </ScrollPage>
    </Screen>
  );
}
