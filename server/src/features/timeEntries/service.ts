import { randomUUID } from 'node:crypto';
import { requirePermission, type MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors.ts';
import { getMember } from '../members/queries.ts';
import { getProjectRecord } from '../projects/queries.ts';
import { deleteTimeEntry, getTimeEntry, insertTimeEntry, updateTimeEntry } from './queries.ts';
import { repriceTimeEntries } from './rateQueries.ts';
import {
  findRepeatedEntry,
  requireOwnerOrManager,
  requireTimeTarget,
  requireValidPeriod,
} from './rules.ts';
import type { NewTimeEntry, RepriceRequest, TimeEntry, TimeEntryChanges } from './schemas.ts';

async function getEditableEntry(
  transaction: MemberTransaction,
  entryId: string,
): Promise<TimeEntry> {
  const entry = await getTimeEntry(transaction, entryId);
  requireOwnerOrManager(transaction, entry.memberId);
  if (entry.invoiceId) {
    throw new ApiError('record_locked', `Time entry ${entryId} is on invoice ${entry.invoiceId}.`);
  }
  return entry;
}

export async function createTimeEntry(
  transaction: MemberTransaction,
  request: NewTimeEntry,
): Promise<TimeEntry> {
  const { memberId = transaction.memberId, taskId = null, note = '' } = request;
  requireOwnerOrManager(transaction, memberId);
  const repeatedEntry = await findRepeatedEntry(transaction, request.id, memberId);
  if (repeatedEntry) {
    return repeatedEntry;
  }

  requireValidPeriod(request.start, request.end, request.confirmLongEntry);
  const target = await requireTimeTarget(transaction, request.projectId, taskId);
  return insertTimeEntry(transaction, {
    ...request,
    id: request.id ?? randomUUID(),
    memberId,
    taskId,
    note,
    billable: request.billable ?? target.isHourly,
    isTimer: false,
  });
}

/** Moving to another project clears the task and resets `billable`, unless `changes` has them. */
export async function changeTimeEntry(
  transaction: MemberTransaction,
  entryId: string,
  changes: TimeEntryChanges,
): Promise<TimeEntry> {
  const previous = await getEditableEntry(transaction, entryId);
  const entry = { ...previous, ...changes };

  if (entry.end && (entry.start !== previous.start || entry.end !== previous.end)) {
    requireValidPeriod(entry.start, entry.end, changes.confirmLongEntry);
  }
  if (entry.projectId !== previous.projectId) {
    const taskId = changes.taskId ?? null;
    const target = await requireTimeTarget(transaction, entry.projectId, taskId);
    const billable = changes.billable ?? target.isHourly;
    return updateTimeEntry(transaction, { ...entry, taskId, billable });
  }
  if (entry.taskId !== previous.taskId) {
    await requireTimeTarget(transaction, entry.projectId, entry.taskId);
  }
  return updateTimeEntry(transaction, entry);
}

export async function removeTimeEntry(
  transaction: MemberTransaction,
  entryId: string,
): Promise<void> {
  await getEditableEntry(transaction, entryId);
  await deleteTimeEntry(transaction, entryId);
}

/** Returns the number of repriced entries. */
export async function repriceTime(
  transaction: MemberTransaction,
  request: RepriceRequest,
): Promise<number> {
  // Sales may set a project's rate; members' rates are a setting.
  if (request.memberId || !request.projectId) {
    requirePermission(transaction, 'settings:edit');
  }
  if (request.memberId) {
    await getMember(transaction, request.memberId);
  }
  if (request.projectId) {
    await getProjectRecord(transaction, request.projectId);
  }
  return repriceTimeEntries(transaction, request);
}
