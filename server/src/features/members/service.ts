import type { Transaction } from '../../database/transaction.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import { deleteMemberSessions } from '../auth/queries.ts';
import {
  countActiveManagers,
  getMember,
  listMembersByIds,
  reassignOpenWork,
  updateMember,
} from './queries.ts';
import type { Member, MemberChanges } from './schemas.ts';

/** Call after the write: the refusal rolls it back. */
async function requireActiveManager(transaction: Transaction): Promise<void> {
  if ((await countActiveManagers(transaction)) === 0) {
    throw new ApiError('last_manager', 'The change leaves 0 active managers; expected at least 1.');
  }
}

async function validateSuccessor(
  transaction: Transaction,
  member: Member,
  successorId: string,
): Promise<void> {
  if (member.active) {
    throw new InvalidFieldError('reassignToId', 'Expected only together with active: false.');
  }
  const [successor] = await listMembersByIds(transaction, [successorId]);
  if (!successor?.active) {
    throw new InvalidFieldError('reassignToId', 'Expected the id of another active member.');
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

  if (!member.active) {
    await deleteMemberSessions(transaction, memberId);
  }
  if (reassignToId) {
    await validateSuccessor(transaction, member, reassignToId);
    await reassignOpenWork(transaction, memberId, reassignToId);
  }
  return getMember(transaction, memberId);
}
