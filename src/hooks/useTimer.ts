import { createSelector } from '@reduxjs/toolkit';
import { compareByLatestStart, type TimeEntry } from '../api/timeEntries';
import { useSession } from '../context/session';
import { useStoreSelector, type StoreState } from '../store/store';
import { applyEffects, getVisibleEffects } from '../sync/rowEffects';

export interface Timer {
  runningEntry: TimeEntry | undefined;
  lastEntry: TimeEntry | undefined;
}

/** The server's timer with this device's queued starts, stops and edits applied. */
export const selectTimer = createSelector(
  [
    (state: StoreState) => state.timer,
    (state: StoreState) => state.queue,
    (_state: StoreState, memberId: string) => memberId,
  ],
  ({ runningEntry, lastEntry, fetchedAt }, queue, memberId): Timer => {
    const entries = applyEffects(
      [runningEntry, lastEntry].flatMap(entry => entry ?? []),
      getVisibleEffects(queue, 'timeEntries', fetchedAt),
      entry => entry.memberId === memberId,
    ).sort(compareByLatestStart);
    return {
      runningEntry: entries.find(entry => entry.end === null),
      lastEntry: entries.find(entry => entry.end !== null),
    };
  },
);

export function useTimer(): Timer {
  const { member } = useSession();
  return useStoreSelector(state => selectTimer(state, member.id));
}
