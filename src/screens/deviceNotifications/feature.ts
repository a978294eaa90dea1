import BellRing from 'lucide-react-native/icons/bell-ring';
import type { AppFeature } from '../../types/feature';
import { ActivityReminders } from './ActivityReminders';
import { NotificationPresses } from './NotificationPresses';
import { RemindersPage } from './RemindersPage';
import { TimerNotification } from './TimerNotification';

export const deviceNotificationsFeature: AppFeature = {
  backgroundComponents: [
    { component: TimerNotification, order: 70 },
    { component: ActivityReminders, order: 71 },
    { component: NotificationPresses, order: 72 },
  ],
  settingsItems: [
    {
      key: 'reminders',
      group: 'You',
      label: 'Reminders',
      description: 'Due activities and the running timer',
      icon: BellRing,
      component: RemindersPage,
      order: 7,
    },
  ],
};
