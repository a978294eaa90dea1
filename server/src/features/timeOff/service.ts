import { randomUUID } from 'node:crypto';
import type { MemberTransaction } from '../../database/transaction.ts';
import { requireDateOrder } from '../../rules.ts';
import { requireOwnerOrManager } from '../timeEntries/rules.ts';
import { deleteTimeOff, getTimeOff, insertTimeOff, updateTimeOff } from './queries.ts';
import type { NewTimeOff, TimeOff, TimeOffChanges } from './schemas.ts';

export async function createTimeOff(
  transaction: MemberTransaction,
  input: NewTimeOff,
): Promise<TimeOff> {
  const { id = randomUUID(), memberId = transaction.memberId, note = '' } = input;
  requireOwnerOrManager(transaction, memberId);
  requireDateOrder(input, 'start', 'end');

  const type = input.type ?? (memberId === null ? 'other' : 'vacation');
  await insertTimeOff(transaction, { ...input, id, memberId, type, note });
  return getTimeOff(transaction, id);
}

export async function changeTimeOff(
  transaction: MemberTransaction,
  timeOffId: string,
  changes: TimeOffChanges,
): Promise<TimeOff> {
  const timeOff = { ...(await getTimeOff(transaction, timeOffId)), ...changes };
  requireOwnerOrManager(transaction, timeOff.memberId);
  requireDateOrder(timeOff, 'start', 'end');

  await updateTimeOff(transaction, timeOff);
  return timeOff;
}

export async function removeTimeOff(
  transaction: MemberTransaction,
  timeOffId: string,
): Promise<void> {
  const { memberId } = await getTimeOff(transaction, timeOffId);
  requireOwnerOrManager(transaction, memberId);
  await deleteTimeOff(transaction, timeOffId);
}
