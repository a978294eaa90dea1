import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollPage } from '../../components/layout/Page';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useDeviceServices } from '../../context/deviceServices';
import { useTheme } from '../../context/theme';
import type { NotificationStatus } from '../../services/notificationServices';
import { useSettingsRevision } from './useSettingsRevision';

const NOTICES_BY_STATUS = {
  allowed: {
    tone: 'success',
    icon: BellRing,
    title: 'Reminders are on',
    message: 'They arrive on this device even without a connection.',
  },
  inexact: {
    tone: 'warning',
    icon: AlarmClock,
    title: 'Reminders may arrive late',
    message: 'Allow “Alarms & reminders” for Millrace to get them on the minute.',
  },
  off: {
    tone: 'warning',
    icon: BellOff,
    title: 'Reminders are off',
    message: 'Allow notifications for Millrace to get reminders and see your running timer.',
  },
} as const;

export function RemindersPage(): ReactElement {
  const { tw } = useTheme();
  const { notifications } = useDeviceServices();
  const [status, setStatus] = useState<NotificationStatus>();
  // iOS lists an app in its notification settings only after the app has asked.
  const settingsRevision = useSettingsRevision(true);

  useEffect(() => {
    notifications.getStatus().then(setStatus, () => setStatus('off'));
  }, [notifications, settingsRevision]);

  return (
    <ScrollPage isPane>
      {status && (
        <Notice {...NOTICES_BY_STATUS[status]}>
          <View style={tw`flex-row`}>
            <Button
              label="Open device settings"
              onPress={() => notifications.openSettings(status)}
            />
          </View>
        </Notice>
      )}
      <Card>
        <CardHeader title="What this device shows" />
        <ListRow
          leading={<IconTile icon={CalendarCheck} />}
          title="Activity reminders"
          subtitle="When one of your activities is due"
        />
        <ListRow
          leading={<IconTile icon={Timer} />}
          title="Running timer"
          subtitle="Stop it without opening the app"
        />
      </Card>
    </ScrollPage>
  );
}
