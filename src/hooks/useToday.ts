import { useSyncExternalStore } from 'react';
import { useSession } from '../context/session';
import { getDateInTimeZone } from '../utils/dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Today's date (`YYYY-MM-DD`) in the workspace's time zone. */
export function useToday(): string {
  const { timeZone } = useSession().workspace;
  return useSyncExternalStore(subscribeToClock, () => getDateInTimeZone(new Date(), timeZone));
}
