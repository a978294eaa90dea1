import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { createDownloadRequest } from '../../api/files';
import { deleteTaskFile, type TaskFile } from '../../api/taskFiles';
import { IconButton } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useFileActions, useImageUri } from '../../hooks/useFiles';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatFileSize } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

export function FileRow({ file }: { file: TaskFile }): ReactElement {
  const { fileId, name } = file;
  const { tw } = useTheme();
  const { askConfirmation } = useFeedback();
  const { shareDownload } = useFileActions();
  const sendRequest = useSendRequest();
  const imageUri = useImageUri(file.contentType.startsWith('image/') ? fileId : null);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Remove ${name}?`,
      message: 'It is removed from the task for everyone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteTaskFile(file.id));
    }
  }

  return (
    <ListRow
      leading={
        imageUri ? (
          <Image
            aria-hidden
            source={{ uri: imageUri }}
            resizeMethod="resize"
            style={tw`h-10 w-10 rounded-[12px]`}
          />
        ) : (
          <IconTile icon={FileText} tone="info" size={40} />
        )
      }
      title={name}
      subtitle={joinParts([formatFileSize(file.size), file.uploaderName])}
      onPress={() => shareDownload(createDownloadRequest(fileId), name)}
      trailingControl={
        <IconButton
          icon={Trash}
          label={`Remove ${name}`}
          variant="plain"
          onPress={confirmRemoval}
        />
      }
    />
  );
}
