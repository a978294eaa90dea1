import { requirePermission, type MemberTransaction } from '../../database/transaction.ts';
import { calculateMinutes, isLongEntry, LONG_ENTRY_MINUTES } from '../../domain/duration.ts';
import { ApiError, createFieldError, InvalidFieldError } from '../../errors.ts';
import { findTimeEntry, findTimeTarget, type TimeTarget } from './queries.ts';
import type { TimeEntry } from './schemas.ts';

/** A record without a member, such as a holiday, needs a manager. */
export function requireOwnerOrManager(
  transaction: MemberTransaction,
  memberId: string | null,
): void {
  if (memberId !== transaction.memberId) {
    requirePermission(transaction, 'time:editAll');
  }
}

export function requireValidPeriod(start: string, end: string, confirmLongEntry = false): void {
  if (end < start) {
    throw new InvalidFieldError('end', `Expected an instant at or after start (${start}).`);
  }
  if (isLongEntry(start, end) && !confirmLongEntry) {
    throw new ApiError(
      'confirmation_required',
      `The entry lasts ${calculateMinutes(start, end)} minutes; more than ${LONG_ENTRY_MINUTES} needs confirmLongEntry.`,
    );
  }
}

/** Returns the project's properties, or throws unless time can be tracked on it and on the task. */
export async function requireTimeTarget(
  transaction: MemberTransaction,
  projectId: string,
  taskId: string | null,
): Promise<TimeTarget> {
  const target = await findTimeTarget(transaction, projectId, taskId);
  if (!target) {
    throw createFieldError('not_found', 'projectId', 'No project has this id.');
  }
  if (taskId && !target.containsTask) {
    throw createFieldError('not_found', 'taskId', `Project ${projectId} has no task with this id.`);
  }
  if (target.isArchived) {
    throw new ApiError('invalid_status', `Project ${projectId} is archived and takes no new time.`);
  }
  return target;
}

/** The entry that an earlier request with the same client-generated `entryId` created, if any. */
export async function findRepeatedEntry(
  transaction: MemberTransaction,
  entryId: string | undefined,
  memberId: string,
): Promise<TimeEntry | undefined> {
  const entry = entryId ? await findTimeEntry(transaction, entryId) : undefined;
  return entry?.memberId === memberId ? entry : undefined;
}
