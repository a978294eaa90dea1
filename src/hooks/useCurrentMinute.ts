import { useSyncExternalStore } from 'react';

const MILLISECONDS_PER_MINUTE = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MILLISECONDS_PER_MINUTE);
  return () => clearInterval(timer);
}

function getMinuteStart(): number {
  return Math.floor(Date.now() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
}

/** The start of the current minute. */
export function useCurrentMinute(): Date {
  return new Date(useSyncExternalStore(subscribeToClock, getMinuteStart));
}
