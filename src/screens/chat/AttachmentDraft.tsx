import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { LocalFile } from '../../services/deviceServices';
import { formatFileSize } from '../../utils/numbers';
import { canPreviewFile } from './filePreview';

interface AttachmentDraftProps {
  file: LocalFile;
  uploadFraction: number | null;
  onRemove?: () => void;
}

/** The file that goes with the next message. */
export function AttachmentDraft(props: AttachmentDraftProps): ReactElement {
  const { file, uploadFraction, onRemove } = props;
  const { tw } = useTheme();
  return (
    <View
      style={tw`min-h-15.5 flex-row items-center gap-3 rounded-control border border-border bg-surface-muted p-2`}
    >
      {canPreviewFile(file) ? (
        <Image source={{ uri: file.uri }} style={tw`h-11 w-11 rounded-xl`} />
      ) : (
        <IconTile icon={FileText} size={44} />
      )}
      <View style={tw`flex-1 gap-1 pr-1`}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        {uploadFraction === null ? (
          <Text variant="caption">{formatFileSize(file.size)}</Text>
        ) : (
          <ProgressBar label={`Uploading ${file.name}`} fraction={uploadFraction} />
        )}
      </View>
      {onRemove && (
        <IconButton icon={X} label={`Remove ${file.name}`} variant="plain" onPress={onRemove} />
      )}
    </View>
  );
}
