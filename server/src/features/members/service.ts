import type { Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { InvalidFieldError } from '../../errors.ts';
import { deleteMemberSessions } from '../auth/sessionQueries.ts';
import { deleteUnreadableNotifications } from '../notifications/queries.ts';
import { fillMissingRates } from '../timeEntries/rateQueries.ts';
import { stopRunningTimer } from '../timeEntries/timerQueries.ts';
import {
  getMember,
  getOpenWork,
  reassignOpenWork,
  requireActiveManager,
  updateMember,
} from './queries.ts';
import type { Member, MemberChanges } from './schemas.ts';

async function validateSuccessor(
  transaction: Transaction,
  member: Member,
  successorId: string,
): Promise<void> {
  const successor = await getMember(transaction, successorId);
  if (member.active) {
    throw new InvalidFieldError('reassignToId', 'Expected only together with active: false.');
  }
  if (!successor.active) {
    throw new InvalidFieldError('reassignToId', 'Expected the id of another active member.');
  }
  const { dealCount } = await getOpenWork(transaction, member.id);
  if (dealCount > 0 && !hasPermission(successor.role, 'sales:edit')) {
    throw new InvalidFieldError('reassignToId', `Role "${successor.role}" cannot own deals.`);
  }
}

export async function changeMember(
  transaction: Transaction,
  memberId: string,
  { reassignToId, ...changes }: MemberChanges,
): Promise<Member> {
  const member = { ...(await getMember(transaction, memberId)), ...changes };
  await updateMember(transaction, member);
  await requireActiveManager(transaction);

  if (changes.billRate || changes.hourlyCost) {
    await fillMissingRates(transaction, { memberId });
  }
  if (changes.role) {
    await deleteUnreadableNotifications(transaction, member);
  }
  if (!member.active) {
    await stopRunningTimer(transaction, memberId);
    await deleteMemberSessions(transaction, memberId);
  }
  if (reassignToId) {
    await validateSuccessor(transaction, member, reassignToId);
    await reassignOpenWork(transaction, memberId, reassignToId);
  }
  return getMember(transaction, memberId);
}
