import { randomUUID } from 'node:crypto';
import type { MemberTransaction } from '../../database/transaction.ts';
import { getTimeEntry, insertTimeEntry } from './queries.ts';
import {
  findRepeatedEntry,
  requireOwnerOrManager,
  requireTimeTarget,
  requireValidPeriod,
} from './rules.ts';
import type { TimeEntry, Timer, TimerStart, TimerStop } from './schemas.ts';
import {
  findLastEntry,
  findNextTimerStart,
  findRunningEntry,
  isStopApplicable,
  updateTimerEnd,
} from './timerQueries.ts';

export async function getTimer(transaction: MemberTransaction): Promise<Timer> {
  return {
    runningEntry: (await findRunningEntry(transaction, transaction.memberId)) ?? null,
    lastEntry: (await findLastEntry(transaction, transaction.memberId)) ?? null,
  };
}

/**
 * Stops the running timer at `request.start`. A start that arrives after a later timer, as from a
 * device that was offline, is instead closed at that timer's start; its own stop then shortens it.
 */
export async function startTimer(
  transaction: MemberTransaction,
  request: TimerStart,
): Promise<TimeEntry> {
  const { memberId } = transaction;
  const { start, taskId = null, note = '' } = request;
  const repeatedEntry = await findRepeatedEntry(transaction, request.id, memberId);
  if (repeatedEntry) {
    return repeatedEntry;
  }

  const target = await requireTimeTarget(transaction, request.projectId, taskId);
  const runningEntry = await findRunningEntry(transaction, memberId);
  if (runningEntry && runningEntry.start <= start) {
    requireValidPeriod(runningEntry.start, start, request.confirmLongEntry);
    await updateTimerEnd(transaction, runningEntry, start);
  }
  return insertTimeEntry(transaction, {
    ...request,
    id: request.id ?? randomUUID(),
    memberId,
    taskId,
    note,
    end: await findNextTimerStart(transaction, memberId, start),
    billable: request.billable ?? target.isHourly,
    isTimer: true,
  });
}

export async function stopTimer(
  transaction: MemberTransaction,
  { id, end, confirmLongEntry }: TimerStop,
): Promise<TimeEntry> {
  const entry = await getTimeEntry(transaction, id);
  requireOwnerOrManager(transaction, entry.memberId);
  if (!(await isStopApplicable(transaction, id, end))) {
    return entry;
  }

  requireValidPeriod(entry.start, end, confirmLongEntry);
  return updateTimerEnd(transaction, entry, end);
}
