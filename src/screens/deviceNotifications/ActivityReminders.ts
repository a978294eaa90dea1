import { useEffect } from 'react';
import { ACTIVITY_TYPE_LABELS, getActivityTitle } from '../../../server/src/domain/activities.ts';
import { getOpenActivityQuery, type Activity } from '../../api/activities';
import { useDeviceServices } from '../../context/deviceServices';
import { useSession } from '../../context/session';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { MAX_SCHEDULED_REMINDER_COUNT, type Reminder } from '../../services/notificationServices';
import { useSettingsRevision } from './useSettingsRevision';

function buildReminder(activity: Activity): Reminder {
  const { id, type, dueAt, dealTitle, accountName } = activity;
  const bodyParts = [`${ACTIVITY_TYPE_LABELS[type]} due now`, dealTitle, accountName];
  return {
    activityId: id,
    title: getActivityTitle(activity),
    body: bodyParts.filter(Boolean).join(' · '),
    dueTime: Date.parse(dueAt),
  };
}

/** Keeps a reminder for each of the member's open activities, queued changes included. */
export function ActivityReminders(): null {
  const { notifications } = useDeviceServices();
  const { member } = useSession();
  const { data, error, hasMore, loadMore } = usePagedQuery(getOpenActivityQuery(member.id));
  const now = useCurrentMinute().getTime();
  const reminders = data?.map(buildReminder);
  const upcomingCount = reminders?.filter(({ dueTime }) => dueTime > now).length ?? 0;
  const settingsRevision = useSettingsRevision(upcomingCount > 0);
  // Compared as JSON, because `data` is a new array on each render while changes are queued.
  const remindersJson = reminders && JSON.stringify(reminders);

  useEffect(() => {
    // Overdue activities come first and can fill whole pages.
    if (hasMore && !error && upcomingCount < MAX_SCHEDULED_REMINDER_COUNT) {
      loadMore();
    }
  }, [hasMore, error, upcomingCount, loadMore]);

  useEffect(() => {
    if (remindersJson) {
      void notifications.setReminders(JSON.parse(remindersJson));
    }
  }, [notifications, remindersJson, settingsRevision]);

  return null;
}
