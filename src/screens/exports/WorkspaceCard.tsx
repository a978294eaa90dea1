import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { exportWorkspace } from '../../api/exports';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useFileActions } from '../../hooks/useFiles';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';

export function WorkspaceCard(): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { shareDownload } = useFileActions();
  const today = useToday();
  return (
    <Card>
      <CardHeader
        title="The whole workspace"
        subtitle="Every record, message and file in one archive, without passwords or keys. A large workspace can take a few minutes."
      />
      <View style={tw`px-4 pb-4`}>
        <Button
          label="Export everything"
          icon={FileArchive}
          onPress={() => shareDownload(exportWorkspace(), `workspace-${today}.zip`)}
          style={tw.style(!isCompact && 'self-start')}
        />
      </View>
    </Card>
  );
}
