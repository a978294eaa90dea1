import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { Upload } from './useTaskUpload';

interface UploadRowProps {
  upload: Upload;
  onRetry(): unknown;
  onDiscard(): void;
}

export function UploadRow({ upload, onRetry, onDiscard }: UploadRowProps): ReactElement {
  const { file, fraction, errorMessage } = upload;
  const { tw } = useTheme();
  if (errorMessage) {
    return (
      <View style={tw`px-4 pb-3`}>
        <Notice title={`${file.name} wasn’t added`} message={errorMessage}>
          <View style={tw`flex-row gap-2`}>
            <Button label="Try again" onPress={onRetry} />
            <Button label="Discard" variant="plain" onPress={onDiscard} />
          </View>
        </Notice>
      </View>
    );
  }
  return (
    <View style={tw`gap-2 border-t border-border px-4 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Text variant="strong" numberOfLines={1} style={tw`flex-1`}>
          {file.name}
        </Text>
        <Text variant="caption">{Math.round(fraction * 100)}%</Text>
      </View>
      <ProgressBar label={`Uploading ${file.name}`} fraction={fraction} />
    </View>
  );
}
