const METHOD_NAMES = [
  'cancelAllNotifications',
  'cancelNotification',
  'createChannels',
  'createTriggerNotification',
  'displayNotification',
  'getDisplayedNotifications',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotificationIds',
  'onBackgroundEvent',
  'onForegroundEvent',
  'requestPermission',
  'setNotificationCategories',
];

/** The part of @notifee/react-native that the adapter uses. */
export function createFakeNotifee() {
  return {
    __esModule: true,
    default: Object.fromEntries(METHOD_NAMES.map(name => [name, jest.fn(async () => undefined)])),
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
    AndroidImportance: { LOW: 2, HIGH: 4 },
    AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
    AuthorizationStatus: { AUTHORIZED: 1 },
    EventType: { PRESS: 1, ACTION_PRESS: 2 },
    TriggerType: { TIMESTAMP: 0 },
  };
}
