import { calculateMinutes, formatMinutes, isLongEntry } from '../../server/src/domain/duration.ts';
import { startTimer, stopTimer, type TimeEntry } from '../api/timeEntries';
import { useDeviceServices } from '../context/deviceServices';
import { useFeedback } from '../context/feedback';
import { useSession } from '../context/session';
import { useSyncEngine } from '../sync/SyncProvider';
import { formatInstant, getDateInTimeZone } from '../utils/dates';
import { selectTimer } from './useTimer';

/** What to track. An earlier entry is a target too. */
export type TimerTarget = Pick<TimeEntry, 'projectId' | 'projectName'> &
  Partial<
    Pick<TimeEntry, 'accountId' | 'accountName' | 'taskId' | 'taskTitle' | 'billable' | 'note'>
  >;

interface TimerActions {
  startTracking(target: TimerTarget): Promise<void>;
  stopTracking(): Promise<void>;
}

/** The present, or the entry's start if that came from a device whose clock is ahead. */
function getStopInstant(runningEntry: TimeEntry | undefined): string {
  const now = new Date().toISOString();
  return runningEntry && runningEntry.start > now ? runningEntry.start : now;
}

/** Both actions go through the mutation queue and never wait for the server. */
export function useTimerActions(): TimerActions {
  const { member, workspace } = useSession();
  const { store, queue } = useSyncEngine();
  const { createUuid } = useDeviceServices();
  const { askConfirmation, showToast } = useFeedback();

  function getRunningEntry(): TimeEntry | undefined {
    return selectTimer(store.getState(), member.id).runningEntry;
  }

  function confirmLongStop(entry: TimeEntry, end: string): Promise<boolean> {
    const duration = formatMinutes(calculateMinutes(entry.start, end));
    return askConfirmation({
      title: 'Save more than 12 hours?',
      message: `The timer on ${entry.projectName} started ${formatInstant(entry.start)}. If you forgot it, keep it running and tap the timer to set when you finished.`,
      confirmLabel: `Save ${duration}`,
      cancelLabel: 'Keep running',
    });
  }

  function createRunningEntry(target: TimerTarget, start: string): TimeEntry {
    return {
      id: createUuid(),
      memberId: member.id,
      memberName: member.name,
      projectId: target.projectId,
      projectName: target.projectName,
      accountId: target.accountId ?? null,
      accountName: target.accountName ?? null,
      taskId: target.taskId ?? null,
      taskTitle: target.taskTitle ?? null,
      start,
      end: null,
      workDate: getDateInTimeZone(start, workspace.timeZone),
      minutes: 0,
      billable: target.billable ?? true,
      note: target.note ?? '',
      invoiceId: null,
      currency: workspace.baseCurrency,
    };
  }

  return {
    async startTracking(target) {
      const runningEntry = getRunningEntry();
      const start = getStopInstant(runningEntry);
      const isLong = runningEntry !== undefined && isLongEntry(runningEntry.start, start);
      if (isLong && !(await confirmLongStop(runningEntry, start))) {
        return;
      }
      const options = { runningEntry, billable: target.billable, confirmLongEntry: isLong };
      await queue.enqueueChange(startTimer(createRunningEntry(target, start), options));
    },
    async stopTracking() {
      const runningEntry = getRunningEntry();
      if (!runningEntry) {
        return;
      }
      const end = getStopInstant(runningEntry);
      const isLong = isLongEntry(runningEntry.start, end);
      if (isLong && !(await confirmLongStop(runningEntry, end))) {
        return;
      }
      await queue.enqueueChange(stopTimer(runningEntry, end, isLong));
      const duration = formatMinutes(calculateMinutes(runningEntry.start, end));
      showToast(`${duration} saved to ${runningEntry.projectName}`);
    },
  };
}
