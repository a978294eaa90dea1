import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import sql from 'sql-template-tag';
import type { StoredCode } from '../../codes.ts';
import { createQueryRunner, type QueryRunner } from '../../database/queryRunner.ts';
import type { Actor, Transaction } from '../../database/transaction.ts';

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

export async function findPasswordHash(
  transaction: Transaction,
  memberId: string,
): Promise<string | undefined> {
  const user = await transaction.queryOptionalRow<{ passwordHash: string }>(
    sql`SELECT password_hash FROM users WHERE member_id = ${memberId}`,
  );
  return user?.passwordHash;
}

/** Also revokes an outstanding reset code. */
export async function updatePasswordHash(
  transaction: Transaction,
  memberId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE users
    SET password_hash = ${passwordHash}, reset_code_hash = NULL, reset_expires_at = NULL
    WHERE member_id = ${memberId}`);
}

export async function updateResetCode(
  transaction: Transaction,
  memberId: string,
  { codeHash, expiresAt }: StoredCode,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE users
    SET reset_code_hash = ${codeHash}, reset_expires_at = ${expiresAt}
    WHERE member_id = ${memberId}`);
}

/** The address of the user with this unexpired reset code. On the pool it searches all workspaces. */
export async function findEmailByResetCode(
  runner: QueryRunner,
  codeHash: string,
  now: Date | string,
): Promise<string | undefined> {
  const user = await runner.queryOptionalRow<{ email: string }>(
    sql`SELECT email FROM users WHERE reset_code_hash = ${codeHash} AND reset_expires_at > ${now}`,
  );
  return user?.email;
}

export async function deleteUser(transaction: Transaction, memberId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE member_id = ${memberId}`);
}
