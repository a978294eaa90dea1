import type { NotificationServices } from '../../src/services/notificationServices';

function logCall(description: string, ...details: unknown[]): Promise<void> {
  console.debug(`Notifications: ${description}`, ...details);
  return Promise.resolve();
}

/** A browser cannot schedule notifications, so the preview logs what a device would do. */
export const browserNotificationServices: NotificationServices = {
  getStatus: async () => 'allowed',
  requestPermission: () => logCall('request permission'),
  openSettings: async () => window.alert('On a device, this opens the system settings.'),
  showTimer: entry => logCall('show timer', entry.projectName),
  hideTimer: () => logCall('hide timer'),
  setReminders: reminders => logCall('set reminders', reminders),
  cancelAll: () => logCall('cancel all'),
  subscribeToPresses: () => () => undefined,
  subscribeToTimerStops: () => () => undefined,
};
