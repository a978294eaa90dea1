import type pg from 'pg';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { DeliveryOutcome } from '../../mail/mailJob.ts';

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
  status: DeliveryOutcome,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE quotes
    SET mail_status = ${status}
    WHERE id = ${quoteId} AND recipient_emails = ${recipientEmails}`);
}

/** Undefined when the quote is deleted or withdrawn. `email` is null for an inactive owner. */
export function findSentQuoteOwner(
  transaction: Transaction,
  quoteId: string,
): Promise<{ email: string | null } | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT users.email
    FROM quotes
    JOIN deals ON deals.id = quotes.deal_id
    LEFT JOIN members ON members.id = deals.owner_id AND members.active
    LEFT JOIN users ON users.member_id = members.id
    WHERE quotes.id = ${quoteId} AND quotes.status = 'sent'`);
}
