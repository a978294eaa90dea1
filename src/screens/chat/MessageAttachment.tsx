import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';
import { createDownloadRequest } from '../../api/files';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Icon, IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import { useFileActions, useImageUri } from '../../hooks/useFiles';
import type { Schemas } from '../../types/api';
import { formatFileSize } from '../../utils/numbers';
import { canPreviewFile } from './filePreview';

const VIEWER_WIDTH = 860;
const VIEWER_HEIGHT_SHARE = 0.6;
const FRAME_CLASSES =
  'w-72 shrink overflow-hidden rounded-card border border-border bg-surface-muted';

interface AttachmentProps {
  file: Schemas['StoredFile'];
  onDownload(): Promise<void>;
}

function FileCard({ file, onDownload }: AttachmentProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      label={`Download ${file.name}`}
      onPress={onDownload}
      style={tw.style(FRAME_CLASSES, 'flex-row items-center gap-3 p-2.5 pr-3.5')}
    >
      {isBusy => (
        <>
          <IconTile icon={FileText} size={40} />
          <View style={tw`flex-1`}>
            <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </Text>
            <Text variant="caption">{formatFileSize(file.size)}</Text>
          </View>
          {isBusy ? (
            <ActivityIndicator aria-label="Downloading" size={18} color={colors.secondary} />
          ) : (
            <Icon icon={Download} />
          )}
        </>
      )}
    </Touchable>
  );
}

function ImagePreview({ file, onDownload }: AttachmentProps): ReactElement {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const uri = useImageUri(file.id);
  const [isViewing, setIsViewing] = useState(false);
  return (
    <>
      <Touchable
        label={`View ${file.name}`}
        onPress={uri ? () => setIsViewing(true) : onDownload}
        style={tw.style(FRAME_CLASSES)}
      >
        <View style={tw`h-44 items-center justify-center`}>
          {uri ? (
            <Image source={{ uri }} resizeMode="cover" style={tw`h-full w-full`} />
          ) : (
            <Icon icon={ImageIcon} size={28} />
          )}
        </View>
        <View style={tw`flex-row gap-2 border-t border-border px-3 py-2`}>
          <Text variant="label" color="primary" numberOfLines={1} style={tw`flex-1`}>
            {file.name}
          </Text>
          <Text variant="caption">{formatFileSize(file.size)}</Text>
        </View>
      </Touchable>
      {isViewing && (
        <Dialog
          title={file.name}
          subtitle={formatFileSize(file.size)}
          width={VIEWER_WIDTH}
          footer={<Button label="Save or share" icon={Download} onPress={onDownload} />}
          onClose={() => setIsViewing(false)}
        >
          <Image
            aria-label={file.name}
            source={{ uri }}
            resizeMode="contain"
            style={[tw`rounded-control bg-surface-muted`, { height: height * VIEWER_HEIGHT_SHARE }]}
          />
        </Dialog>
      )}
    </>
  );
}

export function MessageAttachment({ file }: { file: Schemas['StoredFile'] }): ReactElement {
  const { shareDownload } = useFileActions();
  const Attachment = canPreviewFile(file) ? ImagePreview : FileCard;
  return (
    <Attachment
      file={file}
      onDownload={() => shareDownload(createDownloadRequest(file.id), file.name)}
    />
  );
}
