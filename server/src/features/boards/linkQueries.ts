import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { BoardAccess, BoardLink, NewBoardLink } from './schemas.ts';

const SELECT_LINKS = sql`
  SELECT board_links.id, project_id, contact_id, contacts.name AS contact_name,
    contacts.email AS contact_email, mail_status, board_links.created_at
  FROM board_links
  JOIN contacts ON contacts.id = board_links.contact_id`;

export function listBoardLinks(transaction: Transaction, projectId: string): Promise<BoardLink[]> {
  return transaction.queryRows(
    sql`${SELECT_LINKS} WHERE project_id = ${projectId} ORDER BY contacts.sort_name`,
  );
}

export function listBoardLinksByIds(transaction: Transaction, ids: string[]): Promise<BoardLink[]> {
  return transaction.queryRows(sql`${SELECT_LINKS} WHERE board_links.id = ANY(${ids})`);
}

export async function getBoardLink(transaction: Transaction, linkId: string): Promise<BoardLink> {
  const [link] = await listBoardLinksByIds(transaction, [linkId]);
  return requireRow(link, 'Board link', linkId);
}

/** Returns the id of the contact's link, which may have existed before. */
export async function upsertBoardLink(
  transaction: MemberTransaction,
  { projectId, contactId }: NewBoardLink,
): Promise<string> {
  const { id } = await transaction.queryRow<{ id: string }>(sql`
    INSERT INTO board_links (id, project_id, contact_id, creator_id, created_at)
    VALUES (${randomUUID()}, ${projectId}, ${contactId}, ${transaction.memberId},
      ${transaction.now})
    ON CONFLICT (workspace_id, project_id, contact_id) DO UPDATE
    SET creator_id = excluded.creator_id
    RETURNING id`);
  return id;
}

export async function updateLinkMailStatus(
  transaction: Transaction,
  linkId: string,
  mailStatus: BoardLink['mailStatus'],
): Promise<void> {
  await transaction.execute(
    sql`UPDATE board_links SET mail_status = ${mailStatus} WHERE id = ${linkId}`,
  );
}

export async function deleteBoardLink(transaction: Transaction, linkId: string): Promise<void> {
  await getBoardLink(transaction, linkId);
  await transaction.execute(sql`DELETE FROM board_links WHERE id = ${linkId}`);
}

export async function insertLinkToken(
  transaction: Transaction,
  linkId: string,
  tokenHash: string,
): Promise<void> {
  await transaction.execute(
    sql`INSERT INTO board_link_tokens (token_hash, link_id) VALUES (${tokenHash}, ${linkId})`,
  );
}

/** Runs on the pool, because the token is what identifies the workspace. */
export function findLinkByToken(
  pool: pg.Pool,
  tokenHash: string,
): Promise<{ workspaceId: string; linkId: string } | undefined> {
  return createQueryRunner(pool).queryOptionalRow(
    sql`SELECT workspace_id, link_id FROM board_link_tokens WHERE token_hash = ${tokenHash}`,
  );
}

/** Undefined when the link is revoked, the project is archived or its account is not the contact's. */
export function findBoardAccess(
  transaction: Transaction,
  linkId: string,
): Promise<BoardAccess | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT project_id, projects.name AS project_name, workspaces.name AS workspace_name,
      contacts.name AS contact_name, creator_id
    FROM board_links
    JOIN workspaces ON workspaces.id = board_links.workspace_id
    JOIN projects ON projects.id = board_links.project_id AND projects.status <> 'archived'
    JOIN contacts ON contacts.id = board_links.contact_id
      AND contacts.account_id = projects.account_id
    WHERE board_links.id = ${linkId}`);
}
