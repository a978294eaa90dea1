import type pg from 'pg';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getMember } from '../members/queries.ts';

export async function insertQuoteLink(
  transaction: Transaction,
  quoteId: string,
  tokenHash: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO quote_links (token_hash, quote_id, created_at)
    VALUES (${tokenHash}, ${quoteId}, ${transaction.now})`);
}

/** Runs on the pool, because the token is what identifies the workspace. */
export function findQuoteLink(
  pool: pg.Pool,
  tokenHash: string,
): Promise<{ workspaceId: string; quoteId: string } | undefined> {
  return createQueryRunner(pool).queryOptionalRow(sql`
    SELECT workspace_id, quote_id FROM quote_links WHERE token_hash = ${tokenHash}`);
}

export async function recordWaitingMail(
  transaction: Transaction,
  quoteId: string,
  recipientEmails: string[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE quotes
    SET recipient_emails = ${recipientEmails}, mail_status = 'waiting'
    WHERE id = ${quoteId}`);
}

/** Has no effect when a later mail went to other recipients: the quote shows only the latest. */
export async function recordMailOutcome(
  transaction: Transaction,
  { quoteId, recipientEmails }: { quoteId: string; recipientEmails: string[] },
  status: 'delivered' | 'failed',
): Promise<void> {
  await transaction.execute(sql`
    UPDATE quotes
    SET mail_status = ${status}
    WHERE id = ${quoteId} AND recipient_emails = ${recipientEmails}`);
}

/** The address of the deal's owner. Null when the quote has been deleted or withdrawn. */
export async function findReplyAddress(
  transaction: Transaction,
  quoteId: string,
): Promise<string | null> {
  const deal = await transaction.queryOptionalRow<{ ownerId: string }>(sql`
    SELECT deals.owner_id
    FROM quotes
    JOIN deals ON deals.id = quotes.deal_id
    WHERE quotes.id = ${quoteId} AND quotes.status = 'sent'`);
  return deal ? (await getMember(transaction, deal.ownerId)).email : null;
}
