import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationTarget, TimerStopListener } from '../notificationServices';
import { STOP_ACTION_ID } from './notificationContent';

let pressListener: ((target: NotificationTarget) => void) | undefined;
let stopListener: TimerStopListener | undefined;
let unreportedTarget: NotificationTarget | undefined;
let hasSeenLaunchPress = false;

function reportPress({ data }: Notification): void {
  const activityId = data?.activityId;
  const target: NotificationTarget =
    typeof activityId === 'string' ? { type: 'activity', id: activityId } : { type: 'timer' };
  hasSeenLaunchPress = true;
  if (pressListener) {
    pressListener(target);
  } else {
    unreportedTarget = target;
  }
}

/** iOS delivers the press that launches the app as an event; Android may only store it. */
async function reportLaunchPress(): Promise<void> {
  const launchPress = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  if (launchPress && !hasSeenLaunchPress) {
    reportPress(launchPress.notification);
  }
}

export function subscribeToPresses(listener: (target: NotificationTarget) => void): () => void {
  pressListener = listener;
  if (unreportedTarget) {
    listener(unreportedTarget);
    unreportedTarget = undefined;
  }
  reportLaunchPress().catch(error => console.warn('Reading the launch press failed.', error));
  return () => {
    pressListener = undefined;
  };
}

export function subscribeToTimerStops(listener: TimerStopListener): () => void {
  stopListener = listener;
  return () => {
    stopListener = undefined;
  };
}

/** Call it once, at start-up. `onBackgroundStop` receives the stops that have no subscriber. */
export function listenToNotificationEvents(onBackgroundStop: TimerStopListener): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const { notification, pressAction } = detail;
    const entryJson = notification?.data?.entry;
    if (type === EventType.PRESS && notification) {
      reportPress(notification);
    }
    const isStop = type === EventType.ACTION_PRESS && pressAction?.id === STOP_ACTION_ID;
    if (isStop && typeof entryJson === 'string') {
      const saveStop = stopListener ?? onBackgroundStop;
      await saveStop({ entry: JSON.parse(entryJson), pressedAt: new Date().toISOString() }).catch(
        error => console.warn('Saving the timer stop failed.', error),
      );
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));
}
