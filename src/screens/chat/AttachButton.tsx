import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { UserFacingError } from '../../api/errors';
import { ActionSheet } from '../../components/ui/ActionMenu';
import { IconButton } from '../../components/ui/Button';
import { useDeviceServices } from '../../context/deviceServices';
import { useTheme } from '../../context/theme';
import type { FileServices, LocalFile } from '../../services/deviceServices';

interface AttachButtonProps {
  disabledReason: string | undefined;
  onAttach(file: LocalFile): void;
}

export function AttachButton({ disabledReason, onAttach }: AttachButtonProps): ReactElement {
  const { tw } = useTheme();
  const { files } = useDeviceServices();
  const [isChoosing, setIsChoosing] = useState(false);

  async function attachPick(pick: ReturnType<FileServices['takePhoto']>): Promise<void> {
    const file = await pick;
    if (file === 'cameraUnavailable') {
      throw new UserFacingError('The camera isn’t available. Choose a photo or a file instead.');
    }
    if (file) {
      onAttach(file);
    }
  }

  return (
    <>
      <IconButton
        icon={Paperclip}
        label="Attach"
        disabledReason={disabledReason}
        onPress={() => setIsChoosing(true)}
        style={tw`mb-px`}
      />
      {isChoosing && (
        <ActionSheet
          title="Attach"
          actions={[
            { label: 'Take a photo', icon: Camera, onPress: () => attachPick(files.takePhoto()) },
            {
              label: 'Choose a photo',
              icon: ImageIcon,
              onPress: () => attachPick(files.pickImage()),
            },
            { label: 'Choose a file', icon: FileText, onPress: () => attachPick(files.pickFile()) },
          ]}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
