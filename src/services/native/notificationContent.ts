import { AndroidImportance, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { PALETTES } from '../../theme/palette';
import type { Schemas } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import type { Reminder } from '../notificationServices';

export const TIMER_ID = 'timer';
export const REMINDER_ID_PREFIX = 'reminder:';
export const STOP_ACTION_ID = 'stopTimer';

const TIMER_CHANNEL = { id: 'timer', name: 'Running timer', importance: AndroidImportance.LOW };
const REMINDER_CHANNEL = {
  id: 'reminders',
  name: 'Activity reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
export const ANDROID_CHANNELS = [TIMER_CHANNEL, REMINDER_CHANNEL];

// React Native starts with the app's scene, which iOS need not connect for a background action.
export const IOS_TIMER_CATEGORY = {
  id: 'timer',
  actions: [{ id: STOP_ACTION_ID, title: 'Stop', foreground: true }],
};

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: PALETTES.light.accent,
  // Without a press action, a press on Android does not open the app.
  pressAction: { id: 'default' },
};

// Android parses titles and bodies as HTML.
function encodeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function buildTimerNotification(entry: Schemas['TimeEntry']): Notification {
  const subject = entry.taskTitle ? `${entry.taskTitle} · ` : '';
  return {
    id: TIMER_ID,
    title: encodeText(entry.projectName),
    body: encodeText(`${subject}Timer started ${formatInstant(entry.start)}`),
    data: { entry: JSON.stringify(entry) },
    android: {
      ...ANDROID_DEFAULTS,
      channelId: TIMER_CHANNEL.id,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      timestamp: Date.parse(entry.start),
      actions: [{ title: 'Stop', pressAction: { id: STOP_ACTION_ID } }],
    },
    ios: {
      categoryId: IOS_TIMER_CATEGORY.id,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false, badge: false, list: true },
    },
  };
}

/** Includes `dueTime`, so a rescheduled activity's earlier reminder counts as obsolete. */
export function getReminderId({ activityId, dueTime }: Reminder): string {
  return `${REMINDER_ID_PREFIX}${activityId}:${dueTime}`;
}

export function buildReminderNotification(reminder: Reminder): Notification {
  return {
    id: getReminderId(reminder),
    title: encodeText(reminder.title),
    body: encodeText(reminder.body),
    data: { activityId: reminder.activityId },
    android: { ...ANDROID_DEFAULTS, channelId: REMINDER_CHANNEL.id, showTimestamp: true },
    ios: { sound: 'default' },
  };
}
