import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import {
  LOGO_CONTENT_TYPES,
  MAX_LOGO_BYTES,
  MAX_LOGO_MEGABYTES,
} from '../../../server/src/domain/workspace.ts';
import { UserFacingError } from '../../api/errors';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { requireFileWithinLimit, useFileActions, useImageUri } from '../../hooks/useFiles';
import { useSaveWorkspace } from './useSaveWorkspace';

export function LogoCard(): ReactElement {
  const { tw } = useTheme();
  const { files } = useDeviceServices();
  const { askConfirmation } = useFeedback();
  const { logoFileId } = useSession().workspace;
  const { uploadFile } = useFileActions();
  const saveWorkspace = useSaveWorkspace();
  const logoUri = useImageUri(logoFileId);

  async function chooseLogo(): Promise<void> {
    const image = await files.pickImage();
    if (!image) {
      return;
    }
    if (!LOGO_CONTENT_TYPES.includes(image.contentType)) {
      throw new UserFacingError('Choose a PNG or JPEG picture.');
    }
    requireFileWithinLimit(image, MAX_LOGO_BYTES);
    const storedFile = await uploadFile(image);
    await saveWorkspace({ logoFileId: storedFile.id });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Remove the logo?',
      message: 'New invoices will show your company’s name alone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveWorkspace({ logoFileId: null });
    }
  }

  // White in both themes, as on the printed page.
  const preview = logoUri ? (
    <Image
      source={{ uri: logoUri }}
      aria-label="Company logo"
      resizeMode="contain"
      style={tw`h-14 w-20 rounded-lg bg-on-gradient`}
    />
  ) : (
    <IconTile icon={ImageIcon} tone="neutral" size={56} />
  );
  return (
    <Card style={tw`py-1 pr-2`}>
      <ListRow
        leading={preview}
        title="Logo"
        subtitle={`PNG or JPEG, up to ${MAX_LOGO_MEGABYTES} MB`}
        isFirst
        trailingControl={
          <>
            {logoFileId !== null && (
              <IconButton
                icon={Trash}
                label="Remove logo"
                variant="plain"
                onPress={confirmRemoval}
              />
            )}
            <Button label={logoFileId ? 'Replace' : 'Add logo'} onPress={chooseLogo} />
          </>
        }
      />
    </Card>
  );
}
