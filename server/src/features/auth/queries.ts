import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { Actor, MemberTransaction, Transaction } from '../../database/transaction.ts';

export interface Credentials extends Actor {
  memberId: string;
  active: boolean;
  passwordHash: string;
}

/** Searches all workspaces: the address is what identifies one. */
export function findCredentials(pool: pg.Pool, email: string): Promise<Credentials | undefined> {
  return createQueryRunner(pool).queryOptionalRow(sql`
    SELECT users.workspace_id, users.member_id, users.password_hash, members.role, members.active,
      workspaces.time_zone, workspaces.base_currency
    FROM users
    JOIN members ON (members.workspace_id, members.id) = (users.workspace_id, users.member_id)
    JOIN workspaces ON workspaces.id = users.workspace_id
    WHERE users.email = ${email}`);
}

/** Returns false when any workspace already has a user with `email`. */
export async function insertUser(
  transaction: Transaction,
  user: { memberId: string; email: string; passwordHash: string },
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    INSERT INTO users (id, member_id, email, password_hash)
    VALUES (${randomUUID()}, ${user.memberId}, ${user.email}, ${user.passwordHash})
    ON CONFLICT (email) DO NOTHING`);
  return rowCount === 1;
}

export async function insertSession(
  transaction: MemberTransaction,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO sessions (id, member_id, token_hash, created_at, expires_at)
    VALUES (${transaction.sessionId}, ${transaction.memberId}, ${tokenHash}, ${transaction.now},
      ${expiresAt})`);
}

export async function deleteSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteMemberSessions(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM sessions WHERE member_id = ${memberId}`);
}
