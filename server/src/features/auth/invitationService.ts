import { randomUUID } from 'node:crypto';
import { hashCode, InvalidCodeError } from '../../codes.ts';
import { runWriteTransaction, type MemberActor } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  findInvitationByCode,
  redeemInvitation,
  type ReceivedInvitation,
} from '../invitations/queries.ts';
import { hashPassword } from './passwordHashing.ts';
import type { InvitationAcceptance, Session } from './schemas.ts';
import { createSession, registerMember } from './service.ts';

export async function getInvitationByCode(
  { pool, clock }: Dependencies,
  code: string,
): Promise<ReceivedInvitation> {
  const invitation = await findInvitationByCode(pool, hashCode(code), clock.now());
  if (!invitation) {
    throw new InvalidCodeError();
  }
  return invitation;
}

export async function acceptInvitation(
  dependencies: Dependencies,
  { code, name, password, deviceName }: InvitationAcceptance,
): Promise<Session> {
  const invitation = await getInvitationByCode(dependencies, code);
  const passwordHash = await hashPassword(password);
  const actor: MemberActor = { ...invitation, memberId: randomUUID(), sessionId: randomUUID() };
  return runWriteTransaction(dependencies, actor, async transaction => {
    if (!(await redeemInvitation(transaction, hashCode(code)))) {
      throw new InvalidCodeError();
    }
    await registerMember(transaction, { name, email: invitation.email, passwordHash });
    return createSession(transaction, deviceName);
  });
}
