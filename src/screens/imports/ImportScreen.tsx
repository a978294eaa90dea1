import { useState, type ReactElement } from 'react';
import { IMPORT_KINDS } from '../../../server/src/domain/imports.ts';
import { MAX_IMPORT_BYTES } from '../../../server/src/domain/limits.ts';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { useDeviceServices } from '../../context/deviceServices';
import { requireFileWithinLimit } from '../../hooks/useFiles';
import type { LocalFile } from '../../services/deviceServices';
import type { ScreenProps } from '../../types/navigation';
import { FileImport } from './FileImport';
import { FilePrompt } from './FilePrompt';
import { getPluralName } from './importKinds';
import { KindList } from './KindList';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { files } = useDeviceServices();
  const [file, setFile] = useState<LocalFile | null>(null);
  const kind = IMPORT_KINDS.find(name => name === route.params?.kind);
  const title = kind ? `Import ${getPluralName(kind)}` : 'Import';

  async function chooseFile(): Promise<void> {
    const pickedFile = await files.pickFile();
    if (pickedFile) {
      requireFileWithinLimit(pickedFile, MAX_IMPORT_BYTES);
      setFile(pickedFile);
    }
  }

  if (kind && file) {
    return (
      <FileImport key={file.uri} title={title} kind={kind} file={file} onChooseFile={chooseFile} />
    );
  }
  return (
    <Screen title={title} subtitle="From a CSV file">
      <ScrollPage>
        {kind ? <FilePrompt kind={kind} onChooseFile={chooseFile} /> : <KindList />}
      </ScrollPage>
    </Screen>
  );
}
