import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import {
  MAX_SCHEDULED_REMINDER_COUNT,
  type NotificationStatus,
  type Reminder,
} from '../notificationServices';
import {
  buildReminderNotification,
  getReminderId,
  REMINDER_ID_PREFIX,
} from './notificationContent';

// Notifee rejects a timestamp that has passed by the time it is validated.
const MIN_LEAD_TIME_MS = 1000;

// Not read back from Notifee, whose list outlives the alarms that an Android force stop removes.
const scheduledContentById = new Map<string, string>();

async function cancelRemindersExcept(keptIds: Set<string>): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayed = await notifee.getDisplayedNotifications();
  const ids = [...pendingIds, ...displayed.flatMap(({ notification }) => notification.id ?? [])];
  for (const id of ids) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !keptIds.has(id)) {
      scheduledContentById.delete(id);
      await notifee.cancelNotification(id);
    }
  }
}

async function scheduleReminder(reminder: Reminder, alarmType: AlarmType): Promise<void> {
  const id = getReminderId(reminder);
  const content = JSON.stringify([reminder, alarmType]);
  if (
    scheduledContentById.get(id) === content ||
    reminder.dueTime < Date.now() + MIN_LEAD_TIME_MS
  ) {
    return;
  }
  await notifee.createTriggerNotification(buildReminderNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.dueTime,
    alarmManager: { type: alarmType },
  });
  scheduledContentById.set(id, content);
}

export async function replaceReminders(
  reminders: Reminder[],
  status: NotificationStatus,
): Promise<void> {
  const now = Date.now();
  const pastReminders = reminders.filter(({ dueTime }) => dueTime <= now);
  const nextReminders = reminders
    .filter(({ dueTime }) => dueTime > now)
    .sort((first, second) => first.dueTime - second.dueTime)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  await cancelRemindersExcept(new Set([...pastReminders, ...nextReminders].map(getReminderId)));
  if (status === 'off') {
    return;
  }

  // Android never sets an exact alarm that the user has not allowed.
  const alarmType =
    status === 'allowed'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const reminder of nextReminders) {
    await scheduleReminder(reminder, alarmType);
  }
}

export async function cancelAllNotifications(): Promise<void> {
  scheduledContentById.clear();
  await notifee.cancelAllNotifications();
}
