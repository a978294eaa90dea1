import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTaskFileListQuery } from '../../api/taskFiles';
import { QueryView } from '../../components/states/QueryView';
import { IconButton } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useDeviceServices } from '../../context/deviceServices';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { LocalFile } from '../../services/deviceServices';
import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';
import { useTaskUpload } from './useTaskUpload';

export function FilesCard({ taskId }: { taskId: string }): ReactElement {
  const { tw } = useTheme();
  const { files } = useDeviceServices();
  const query = usePagedQuery(getTaskFileListQuery(taskId));
  const { upload, startUpload, discardUpload } = useTaskUpload(taskId);
  const disabledReason =
    upload && !upload.errorMessage ? 'Wait for the upload to finish.' : undefined;

  async function uploadPickedFile(file: LocalFile | null): Promise<void> {
    if (file) {
      await startUpload(file);
    }
  }

  const addButtons = (
    <View style={tw`-mr-2 flex-row`}>
      <IconButton
        icon={ImageIcon}
        label="Add photo"
        variant="link"
        disabledReason={disabledReason}
        onPress={() => files.pickImage().then(uploadPickedFile)}
      />
      <IconButton
        icon={Paperclip}
        label="Add file"
        variant="link"
        disabledReason={disabledReason}
        onPress={() => files.pickFile().then(uploadPickedFile)}
      />
    </View>
  );

  return (
    <Card>
      <CardHeader title="Files" trailing={addButtons} />
      {upload && (
        <UploadRow
          upload={upload}
          onRetry={() => startUpload(upload.file, upload.fileId)}
          onDiscard={discardUpload}
        />
      )}
      <QueryView query={query} subject="the files" skeletonRowCount={1}>
        {taskFiles => taskFiles.map(file => <FileRow key={file.id} file={file} />)}
      </QueryView>
      {query.data?.length === 0 && !upload && (
        <Text color="secondary" style={tw`px-4 pb-4`}>
          Attach briefs, sketches or photos.
        </Text>
      )}
    </Card>
  );
}
