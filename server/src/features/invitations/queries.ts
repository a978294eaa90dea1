import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import sql from 'sql-template-tag';
import type { StoredCode } from '../../codes.ts';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type {
  MemberTransaction,
  Transaction,
  WorkspaceContext,
} from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Invitation, InvitationPreview, NewInvitation } from './schemas.ts';

export type ReceivedInvitation = InvitationPreview & WorkspaceContext;

const SELECT_INVITATIONS = sql`
  SELECT invitations.id, invitations.email, invitations.role, members.name AS inviter_name,
    invitations.mailed_at, invitations.expires_at, invitations.created_at,
    invitations.email AS sort_key
  FROM invitations
  JOIN members ON members.id = invitations.inviter_id`;

export async function listInvitations(
  transaction: Transaction,
  { cursor, limit }: PageRequest,
): Promise<Page<Invitation>> {
  const rows = await transaction.queryRows<Sortable<Invitation>>(sql`
    ${SELECT_INVITATIONS}
    WHERE ${combineConditions([cursor && sql`invitations.email > ${cursor.sortKey}`])}
    ORDER BY invitations.email
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listInvitationsByIds(
  transaction: Transaction,
  ids: string[],
): Promise<Invitation[]> {
  return transaction.queryRows(sql`${SELECT_INVITATIONS} WHERE invitations.id = ANY(${ids})`);
}

export async function getInvitation(
  transaction: Transaction,
  invitationId: string,
): Promise<Invitation> {
  const [invitation] = await listInvitationsByIds(transaction, [invitationId]);
  return requireRow(invitation, 'Invitation', invitationId);
}

/** Searches all workspaces: the code is what identifies one. */
export function findInvitationByCode(
  pool: pg.Pool,
  codeHash: string,
  now: Date,
): Promise<ReceivedInvitation | undefined> {
  return createQueryRunner(pool).queryOptionalRow(sql`
    SELECT invitations.workspace_id, invitations.email, invitations.role,
      workspaces.name AS workspace_name, workspaces.time_zone, workspaces.base_currency
    FROM invitations
    JOIN workspaces ON workspaces.id = invitations.workspace_id
    WHERE invitations.code_hash = ${codeHash} AND invitations.expires_at > ${now}`);
}

export async function isMemberEmail(transaction: Transaction, email: string): Promise<boolean> {
  const user = await transaction.queryOptionalRow(sql`SELECT id FROM users WHERE email = ${email}`);
  return user !== undefined;
}

/** Replaces a pending invitation of the same address and revokes its code. Returns the id. */
export async function upsertInvitation(
  transaction: MemberTransaction,
  { email, role }: NewInvitation,
): Promise<string> {
  const { id } = await transaction.queryRow<{ id: string }>(sql`
    INSERT INTO invitations (id, email, role, inviter_id, created_at)
    VALUES (${randomUUID()}, ${email}, ${role}, ${transaction.memberId}, ${transaction.now})
    ON CONFLICT (workspace_id, email) DO UPDATE
    SET role = excluded.role, inviter_id = excluded.inviter_id,
      code_hash = NULL, expires_at = NULL, mailed_at = NULL
    RETURNING id`);
  return id;
}

export async function updateInvitationCode(
  transaction: Transaction,
  invitationId: string,
  { codeHash, expiresAt }: StoredCode,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invitations SET code_hash = ${codeHash}, expires_at = ${expiresAt}
    WHERE id = ${invitationId}`);
}

export async function markInvitationMailed(
  transaction: Transaction,
  codeHash: string,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE invitations SET mailed_at = ${transaction.now} WHERE code_hash = ${codeHash}`,
  );
}

/** Deletes the invitation with this code. Returns false when the code is no longer stored. */
export async function redeemInvitation(
  transaction: Transaction,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    sql`DELETE FROM invitations WHERE code_hash = ${codeHash}`,
  );
  return rowCount === 1;
}

export async function deleteInvitation(
  transaction: Transaction,
  invitationId: string,
): Promise<void> {
  await getInvitation(transaction, invitationId);
  await transaction.execute(sql`DELETE FROM invitations WHERE id = ${invitationId}`);
}
