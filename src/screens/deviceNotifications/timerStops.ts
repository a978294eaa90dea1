import type { Change } from '../../api/changes';
import { createHttpClient } from '../../api/httpClient';
import { stopTimer } from '../../api/timeEntries';
import { loadSession } from '../../context/session';
import type { DeviceServices, ListableStorage } from '../../services/deviceServices';
import type { TimerStop } from '../../services/notificationServices';
import type { MutationQueue } from '../../sync/mutationQueue';

function getKeyPrefix(memberId: string): string {
  return `timerStop|${memberId}|`;
}

/** The server refuses an entry of over 12 hours, and `LongTimerPrompt` then asks the member. */
export function buildStopChange({ entry, pressedAt }: TimerStop): Change {
  // `start` can come from a device whose clock is ahead.
  const end = entry.start > pressedAt ? entry.start : pressedAt;
  return stopTimer(entry, end, false);
}

/**
 * Stores a stop that was pressed while no mutation queue was open, then tries to send it.
 * The queue sends it again on the next launch, which is safe because the earliest stop wins.
 */
export async function saveBackgroundStop(services: DeviceServices, stop: TimerStop): Promise<void> {
  const key = getKeyPrefix(stop.entry.memberId) + stop.pressedAt;
  await services.storage.setItem(key, JSON.stringify(stop));
  await services.notifications.hideTimer();

  const session = await loadSession(services);
  if (session) {
    const http = createHttpClient({ services, ...session });
    await Promise.allSettled([http.send(buildStopChange(stop).request)]);
  }
}

/** Moves the member's stored stops into `queue`. Each is removed only after the queue is on disk. */
export async function enqueueBackgroundStops(
  storage: ListableStorage,
  queue: MutationQueue,
  memberId: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  for (const key of keys.filter(storedKey => storedKey.startsWith(getKeyPrefix(memberId)))) {
    const json = await storage.getItem(key);
    if (json) {
      await queue.enqueueChange(buildStopChange(JSON.parse(json)));
      await storage.removeItem(key);
    }
  }
}
