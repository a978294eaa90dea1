import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationServices, NotificationStatus } from '../notificationServices';
import {
  ANDROID_CHANNELS,
  buildTimerNotification,
  IOS_TIMER_CATEGORY,
  TIMER_ID,
} from './notificationContent';
import { subscribeToPresses, subscribeToTimerStops } from './notificationEvents';
import { cancelAllNotifications, replaceReminders } from './reminders';

let permissionRequest: Promise<unknown> | undefined;
let latestOperation = Promise.resolve();

/** Keeps a slow operation from undoing a later one. A failure is logged: the app works without. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  latestOperation = latestOperation
    .then(operation)
    .catch(error => console.warn('Updating local notifications failed.', error));
  return latestOperation;
}

async function getStatus(): Promise<NotificationStatus> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return 'off';
  }
  const isInexact =
    Platform.OS === 'android' && android.alarm === AndroidNotificationSetting.DISABLED;
  return isInexact ? 'inexact' : 'allowed';
}

export const nativeNotificationServices: NotificationServices = {
  getStatus,
  subscribeToPresses,
  subscribeToTimerStops,
  async requestPermission() {
    permissionRequest ??= notifee
      .requestPermission()
      .catch(error => console.warn('Requesting the notification permission failed.', error));
    await permissionRequest;
  },
  openSettings(status) {
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    return status === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },
  showTimer: entry =>
    enqueueOperation(async () => {
      if ((await getStatus()) !== 'off') {
        await notifee.createChannels(ANDROID_CHANNELS);
        await notifee.setNotificationCategories([IOS_TIMER_CATEGORY]);
        await notifee.displayNotification(buildTimerNotification(entry));
      }
    }),
  hideTimer: () => enqueueOperation(() => notifee.cancelNotification(TIMER_ID)),
  setReminders: reminders =>
    enqueueOperation(async () => {
      await notifee.createChannels(ANDROID_CHANNELS);
      await replaceReminders(reminders, await getStatus());
    }),
  cancelAll: () => enqueueOperation(cancelAllNotifications),
};
