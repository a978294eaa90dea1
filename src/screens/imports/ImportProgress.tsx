import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { StateMessage } from '../../components/states/StateMessage';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useTheme } from '../../context/theme';

interface ImportProgressProps {
  /** What the server does once it has the file. */
  workTitle: string;
  uploadFraction: number;
}

export function ImportProgress({ workTitle, uploadFraction }: ImportProgressProps): ReactElement {
  const { tw, colors } = useTheme();
  const isUploading = uploadFraction < 1;
  return (
    <StateMessage
      icon={FileUp}
      title={isUploading ? 'Sending the file' : workTitle}
      message="A large file can take half a minute. Keep the app open."
    >
      <View style={tw`h-6 w-60 justify-center`}>
        {isUploading ? (
          <ProgressBar label="File sent" fraction={uploadFraction} />
        ) : (
          <ActivityIndicator aria-label={workTitle} color={colors.accent} />
        )}
      </View>
    </StateMessage>
  );
}
