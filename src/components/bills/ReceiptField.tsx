import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useDeviceServices } from '../../context/deviceServices';
import { useTheme } from '../../context/theme';
import { requireFileWithinLimit } from '../../hooks/useFiles';
import type { LocalFile } from '../../services/deviceServices';
import { formatFileSize } from '../../utils/numbers';
import { FieldFrame, useFieldState } from '../forms/Field';
import { Button, IconButton } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { getPickedFile, type ReceiptValue } from './billForm';

function AttachedReceipt({
  receipt,
  onRemove,
}: {
  receipt: NonNullable<ReceiptValue>;
  onRemove(): void;
}): ReactElement {
  const { tw } = useTheme();
  const file = getPickedFile(receipt);
  return (
    <View style={tw`flex-row items-center gap-3 rounded-control border border-border-strong p-2`}>
      {file?.contentType.startsWith('image/') ? (
        <Image source={{ uri: file.uri }} alt="Receipt" style={tw`h-11 w-11 rounded-lg`} />
      ) : (
        <IconTile icon={FileText} size={44} />
      )}
      <View style={tw`flex-1`}>
        <Text variant="strong" numberOfLines={1}>
          {receipt.name}
        </Text>
        <Text variant="caption">{file ? formatFileSize(file.size) : 'Attached'}</Text>
      </View>
      <IconButton icon={X} label="Remove receipt" variant="plain" onPress={onRemove} />
    </View>
  );
}

export function ReceiptField({ name }: { name: string }): ReactElement {
  const { tw } = useTheme();
  const { files } = useDeviceServices();
  const { value, setValue } = useFieldState<ReceiptValue>(name);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);

  function attachFile(file: LocalFile | null): void {
    if (file) {
      requireFileWithinLimit(file);
      setValue(file);
    }
  }

  async function takePhoto(): Promise<void> {
    const photo = await files.takePhoto();
    if (photo === 'cameraUnavailable') {
      setIsCameraUnavailable(true);
    } else {
      attachFile(photo);
    }
  }

  const fileAction = {
    label: 'Choose a file',
    icon: Paperclip,
    onPress: async () => attachFile(await files.pickFile()),
  };

  return (
    <FieldFrame label="Receipt">
      {value && <AttachedReceipt receipt={value} onRemove={() => setValue(null)} />}
      {!value && isCameraUnavailable && (
        <Notice
          tone="warning"
          title="The camera isn’t available"
          message="Allow it in your device’s settings, or choose the receipt from your files."
        >
          <Button {...fileAction} />
        </Notice>
      )}
      {!value && !isCameraUnavailable && (
        <View style={tw`flex-row flex-wrap gap-3`}>
          <Button
            label="Take photo"
            icon={Camera}
            variant="tinted"
            onPress={takePhoto}
            style={tw`grow`}
          />
          <Button {...fileAction} style={tw`grow`} />
        </View>
      )}
    </FieldFrame>
  );
}
