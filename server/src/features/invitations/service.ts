import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors.ts';
import { mailInvitationJob } from './jobs.ts';
import { getInvitation, isMemberEmail, upsertInvitation } from './queries.ts';
import type { Invitation, NewInvitation } from './schemas.ts';

/** An address of another workspace is not refused here, which would reveal that it exists. */
export async function inviteMember(
  transaction: MemberTransaction,
  invitation: NewInvitation,
): Promise<Invitation> {
  if (await isMemberEmail(transaction, invitation.email)) {
    const message = 'The address belongs to a member of this workspace.';
    throw new ApiError('email_taken', message, [{ field: 'email', message }]);
  }
  const invitationId = await upsertInvitation(transaction, invitation);
  await mailInvitationJob.enqueue(transaction, {
    workspaceId: transaction.workspaceId,
    invitationId,
  });
  return getInvitation(transaction, invitationId);
}

export async function resendInvitation(
  transaction: MemberTransaction,
  invitationId: string,
): Promise<Invitation> {
  return inviteMember(transaction, await getInvitation(transaction, invitationId));
}
