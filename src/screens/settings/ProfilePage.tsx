import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROLE_LABELS } from '../../../server/src/domain/roleLabels.ts';
import { ScrollPage } from '../../components/layout/Page';
import { Card, CardHeader } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { usePreferences } from '../../context/preferences';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { EditableCard } from './EditableCard';
import { ProfileFormDialog } from './ProfileFormDialog';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ProfilePage(): ReactElement {
  const { tw } = useTheme();
  const { member, workspace, serverUrl } = useSession();
  const preferences = usePreferences();
  return (
    <ScrollPage isPane>
      <EditableCard
        title="Your details"
        subtitle="How your team sees you"
        editor={ProfileFormDialog}
        facts={[
          { label: 'Name', value: member.name },
          { label: 'Job title', value: member.jobTitle },
          { label: 'Role', value: ROLE_LABELS[member.role] },
          { label: 'E-mail', value: member.email },
          { label: 'Workspace', value: workspace.name },
          { label: 'Server', value: serverUrl },
        ]}
      />
      <Card>
        <CardHeader title="Theme" subtitle="Automatic follows this device’s setting" />
        <View style={tw`px-4 pb-4`}>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={preferences.theme}
            onChange={theme => void preferences.updatePreferences({ theme })}
          />
        </View>
      </Card>
    </ScrollPage>
  );
}
