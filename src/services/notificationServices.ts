import type { Schemas } from '../types/api';

// iOS keeps at most 64 pending notifications per app.
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

/** `inexact`: allowed, but Android may deliver a reminder late. */
export type NotificationStatus = 'allowed' | 'inexact' | 'off';

export type NotificationTarget = { type: 'timer' } | { type: 'activity'; id: string };

export interface Reminder {
  activityId: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  dueTime: number;
}

/** A press of the timer notification's stop action. */
export interface TimerStop {
  entry: Schemas['TimeEntry'];
  pressedAt: string;
}

/** The process may be suspended once the returned promise settles. */
export type TimerStopListener = (stop: TimerStop) => Promise<void>;

/** Local notifications. Without permission, showing and scheduling do nothing. */
export interface NotificationServices {
  getStatus(): Promise<NotificationStatus>;
  /** Shows the system's prompt, at most once per process. */
  requestPermission(): Promise<void>;
  /** Opens the system settings page that changes `status`. */
  openSettings(status: NotificationStatus): Promise<void>;
  showTimer(entry: Schemas['TimeEntry']): Promise<void>;
  hideTimer(): Promise<void>;
  /** Schedules the upcoming `reminders` and removes every reminder, delivered too, not listed. */
  setReminders(reminders: Reminder[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
  subscribeToTimerStops(listener: TimerStopListener): () => void;
}
