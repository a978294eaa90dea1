import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { UninvoicedWork } from '../../api/invoices';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatTotalHours, useDoNotBillAction } from './timeSelection';

interface UnratedTimeNoticeProps {
  entries: UninvoicedWork['unratedTimeEntries'];
}

export function UnratedTimeNotice({ entries }: UnratedTimeNoticeProps): ReactElement | null {
  const { tw } = useTheme();
  const { can } = useSession();
  const navigator = useNavigator();
  const doNotBillAction = useDoNotBillAction(entries);
  const [firstEntry] = entries;
  if (!firstEntry) {
    return null;
  }

  const sources = new Set(entries.map(entry => `${entry.memberName} on ${entry.projectName}`));
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`${formatTotalHours(entries)} without a rate won’t be on this invoice`}
      message={`${[...sources].join(', ')}. This time can be invoiced once the project or the person has a bill rate.`}
    >
      <View style={tw`flex-row flex-wrap gap-2`}>
        {can('projects:edit') && (
          <Button
            label="Open project"
            onPress={() => navigator.push('ProjectDetail', { projectId: firstEntry.projectId })}
          />
        )}
        <Button {...doNotBillAction} />
      </View>
    </Notice>
  );
}
