import sql from 'sql-template-tag';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import type { SessionSummary } from './schemas.ts';

interface NewSession {
  tokenHash: string;
  expiresAt: Date;
  deviceName?: string;
}

/** Also deletes the member's expired sessions. */
export async function insertSession(
  transaction: MemberTransaction,
  { tokenHash, expiresAt, deviceName }: NewSession,
): Promise<void> {
  const { sessionId, memberId, now } = transaction;
  await transaction.execute(sql`
    WITH expired AS (DELETE FROM sessions WHERE member_id = ${memberId} AND expires_at <= ${now})
    INSERT INTO sessions (id, member_id, token_hash, device_name, created_at, expires_at)
    VALUES (${sessionId}, ${memberId}, ${tokenHash}, ${deviceName}, ${now}, ${expiresAt})`);
}

export function listOwnSessions(transaction: MemberTransaction): Promise<SessionSummary[]> {
  return transaction.queryRows(sql`
    SELECT id, device_name, created_at, id = ${transaction.sessionId} AS is_current
    FROM sessions
    WHERE member_id = ${transaction.memberId} AND expires_at > ${transaction.now}
    ORDER BY is_current DESC, created_at DESC`);
}

export async function deleteOwnSession(
  transaction: MemberTransaction,
  sessionId: string,
): Promise<void> {
  const rowCount = await transaction.execute(
    sql`DELETE FROM sessions WHERE id = ${sessionId} AND member_id = ${transaction.memberId}`,
  );
  if (rowCount === 0) {
    throw new NotFoundError('Session', sessionId);
  }
}

export async function deleteOtherSessions(transaction: MemberTransaction): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM sessions
    WHERE member_id = ${transaction.memberId} AND id <> ${transaction.sessionId}`);
}

export async function deleteMemberSessions(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM sessions WHERE member_id = ${memberId}`);
}
