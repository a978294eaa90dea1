import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { InvalidFieldError } from '../../errors.ts';
import { requireDateOrder } from '../../rules.ts';
import { getMember } from '../members/queries.ts';
import { getProjectRecord } from '../projects/queries.ts';
import { getAllocation, insertAllocation, updateAllocation } from './queries.ts';
import type { Allocation, AllocationChanges, NewAllocation } from './schemas.ts';

/** The schedule has no row for an inactive member or an archived project. */
async function requireSchedulable(
  transaction: Transaction,
  { memberId, projectId }: AllocationChanges,
): Promise<void> {
  if (memberId && !(await getMember(transaction, memberId)).active) {
    throw new InvalidFieldError('memberId', `Member ${memberId} is deactivated.`);
  }
  if (projectId && (await getProjectRecord(transaction, projectId)).status === 'archived') {
    throw new InvalidFieldError('projectId', `Project ${projectId} is archived.`);
  }
}

export async function createAllocation(
  transaction: Transaction,
  input: NewAllocation,
): Promise<Allocation> {
  requireDateOrder(input, 'start', 'end');
  await requireSchedulable(transaction, input);

  const id = input.id ?? randomUUID();
  await insertAllocation(transaction, { ...input, id });
  return getAllocation(transaction, id);
}

export async function changeAllocation(
  transaction: Transaction,
  allocationId: string,
  changes: AllocationChanges,
): Promise<Allocation> {
  const allocation = { ...(await getAllocation(transaction, allocationId)), ...changes };
  requireDateOrder(allocation, 'start', 'end');
  await requireSchedulable(transaction, changes);

  await updateAllocation(transaction, allocation);
  return getAllocation(transaction, allocationId);
}
