import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { listenToNotificationEvents } from './notificationEvents';
import { nativeNotificationServices as notifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../testing/fakeNotifee').createFakeNotifee(),
);

const ENTRY = { id: 'entry-1', projectName: 'R&D <b>', start: '2027-01-11T09:00:00.000Z' };
const HOUR_MS = 3_600_000;

function createReminder(activityId, dueTime = Date.now() + HOUR_MS) {
  return { activityId, title: 'Call Anna', body: 'Call due now', dueTime };
}

function mockSettings({ authorizationStatus = 1, alarm = AndroidNotificationSetting.ENABLED }) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function emitBackgroundEvent(type, detail) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail });
}

async function pressStop() {
  await notifications.showTimer(ENTRY);
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [{ pressAction }] = notification.android.actions;
  await emitBackgroundEvent(EventType.ACTION_PRESS, { notification, pressAction });
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifications.cancelAll();
  jest.clearAllMocks();
  mockSettings({});
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('the timer', () => {
  test('is an ongoing notification that counts from the start of the entry', async () => {
    await notifications.showTimer(ENTRY);

    const [notification] = notifee.displayNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      ongoing: true,
      timestamp: Date.parse(ENTRY.start),
    });
  });

  test('escapes the project name on Android, which parses HTML', async () => {
    await notifications.showTimer(ENTRY);

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe('R&amp;D &lt;b>');
  });

  test('is not shown without permission', async () => {
    mockSettings({ authorizationStatus: 0 });

    await notifications.showTimer(ENTRY);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('reports a stop without a subscriber to the background handler', async () => {
    const onBackgroundStop = jest.fn(async () => undefined);
    listenToNotificationEvents(onBackgroundStop);

    await pressStop();

    expect(onBackgroundStop).toHaveBeenCalledWith({ entry: ENTRY, pressedAt: expect.any(String) });
  });

  test('reports a stop only to the subscriber when there is one', async () => {
    const onBackgroundStop = jest.fn();
    const listener = jest.fn(async () => undefined);
    listenToNotificationEvents(onBackgroundStop);
    const unsubscribe = notifications.subscribeToTimerStops(listener);

    await pressStop();
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(onBackgroundStop).not.toHaveBeenCalled();
  });
});

describe('reminders', () => {
  test('of 70 upcoming, only the earliest 60 are scheduled', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      createReminder(`activity-${70 - index}`, Date.now() + (70 - index) * HOUR_MS),
    );

    await notifications.setReminders(reminders);

    const { calls, lastCall } = notifee.createTriggerNotification.mock;
    expect(calls).toHaveLength(60);
    expect(lastCall[0].data.activityId).toBe('activity-60');
  });

  test('an overdue one is not scheduled', async () => {
    await notifications.setReminders([createReminder('activity-1', Date.now() - HOUR_MS)]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('an unchanged one is scheduled once', async () => {
    const reminder = createReminder('activity-1');
    await notifications.setReminders([reminder]);

    await notifications.setReminders([reminder]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('one that moved into the past loses its pending trigger', async () => {
    await notifications.setReminders([createReminder('activity-1')]);
    const [{ id }] = notifee.createTriggerNotification.mock.lastCall;
    notifee.getTriggerNotificationIds.mockResolvedValue([id]);

    await notifications.setReminders([createReminder('activity-1', Date.now() - HOUR_MS)]);

    expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
  });

  test('a delivered one that is no longer listed is removed, and the timer stays', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'timer' } },
      { notification: { id: 'reminder:activity-1:0' } },
    ]);

    await notifications.setReminders([]);

    expect(notifee.cancelNotification.mock.calls).toEqual([['reminder:activity-1:0']]);
  });

  test('without the exact alarm permission the alarm is inexact', async () => {
    mockSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await notifications.setReminders([createReminder('activity-1')]);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('a press before the app has mounted reaches the first subscriber', async () => {
    const listener = jest.fn();
    listenToNotificationEvents(jest.fn());
    await emitBackgroundEvent(EventType.PRESS, { notification: { data: { activityId: 'a-1' } } });

    notifications.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith({ type: 'activity', id: 'a-1' });
  });
});

test('the permission prompt opens once per process', async () => {
  await notifications.requestPermission();

  await notifications.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});
