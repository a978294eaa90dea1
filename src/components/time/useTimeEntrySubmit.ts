import {
  calculateMinutes,
  formatMinutes,
  isLongEntry,
} from '../../../server/src/domain/duration.ts';
import type { Change } from '../../api/changes';
import { UserFacingError } from '../../api/errors';
import { createTimeEntry, updateTimeEntry, type TimeEntry } from '../../api/timeEntries';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useSaveChange } from '../../hooks/useSaveChange';
import { calculatePeriod, getTimeInTimeZone, type Period } from './entryPeriod';
import type { ParsedTimeEntryForm } from './timeEntryForm';

type FormChanges = Partial<ParsedTimeEntryForm>;

function getTargetFields({
  project,
  task,
  billable,
}: ParsedTimeEntryForm): Pick<TimeEntry, 'projectId' | 'taskId' | 'billable'> {
  return { projectId: project.id, taskId: task?.id ?? null, billable };
}

function getDisplayNames({
  project,
  task,
}: ParsedTimeEntryForm): Pick<TimeEntry, 'projectName' | 'taskTitle'> {
  return { projectName: project.name, taskTitle: task?.name ?? null };
}

/** Switching the mode rewrites the fields, so only a different date, time or length counts. */
function isPeriodChanged(
  entry: TimeEntry,
  values: ParsedTimeEntryForm,
  { start, end }: Period,
  timeZone: string,
): boolean {
  const formatClock = (instant: string | null): string | null =>
    instant && getTimeInTimeZone(instant, timeZone);
  const isEndChanged =
    values.mode === 'duration' && end
      ? calculateMinutes(start, end) !== entry.minutes
      : formatClock(end) !== formatClock(entry.end);
  return (
    isEndChanged ||
    values.date !== entry.workDate ||
    formatClock(start) !== formatClock(entry.start)
  );
}

function createEditChange(
  entry: TimeEntry,
  values: ParsedTimeEntryForm,
  changes: FormChanges,
  period: Period | null,
  confirmLongEntry: boolean,
): Change {
  const isTargetChanged = 'project' in changes || 'task' in changes;
  const changedFields = {
    ...(isTargetChanged && getTargetFields(values)),
    ...('billable' in changes && { billable: values.billable }),
    ...('note' in changes && { note: values.note }),
    ...(period && { start: period.start }),
    ...(period?.end && { end: period.end }),
  };
  return updateTimeEntry(
    entry,
    { ...changedFields, ...(confirmLongEntry && { confirmLongEntry }) },
    {
      ...changedFields,
      ...(isTargetChanged && getDisplayNames(values)),
      ...(period && { workDate: values.date }),
      ...(period?.end && { minutes: calculateMinutes(period.start, period.end) }),
    },
  );
}

/** Returns the form's submit function, which resolves with false if the user declines to save. */
export function useTimeEntrySubmit(
  entry: TimeEntry | undefined,
): (values: ParsedTimeEntryForm, changes: FormChanges) => Promise<boolean> {
  const { timeZone, baseCurrency } = useSession().workspace;
  const { createUuid } = useDeviceServices();
  const { askConfirmation } = useFeedback();
  const saveChange = useSaveChange();

  function confirmDuration(minutes: number): Promise<boolean> {
    return askConfirmation({
      title: 'Save more than 12 hours?',
      message: 'That is unusually long for one entry.',
      confirmLabel: `Save ${formatMinutes(minutes)}`,
      cancelLabel: 'Keep editing',
    });
  }

  return async (values, changes) => {
    const period = calculatePeriod(values, timeZone);
    if (!period) {
      throw new UserFacingError('Check the start and the duration.');
    }
    const { start, end } = period;
    const isNewPeriod = !entry || isPeriodChanged(entry, values, period, timeZone);
    if (isNewPeriod && !end && start > new Date().toISOString()) {
      throw new UserFacingError('A running timer can’t start in the future.');
    }
    const isLong = isNewPeriod && end !== null && isLongEntry(start, end);
    if (isLong && !(await confirmDuration(calculateMinutes(start, end)))) {
      return false;
    }

    if (entry) {
      const change = createEditChange(entry, values, changes, isNewPeriod ? period : null, isLong);
      await saveChange(change, 'Time saved');
    } else if (end) {
      const newEntry = {
        ...getTargetFields(values),
        ...getDisplayNames(values),
        id: createUuid(),
        memberId: values.member.id,
        memberName: values.member.name,
        accountId: null,
        accountName: null,
        start,
        end,
        workDate: values.date,
        minutes: calculateMinutes(start, end),
        note: values.note,
        invoiceId: null,
        currency: baseCurrency,
      };
      await saveChange(createTimeEntry(newEntry, isLong), 'Time added');
    }
    return true;
  };
}
