import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { DeliveryOutcome } from '../../mail/mailJob.ts';

interface InvoiceReference {
  workspaceId: string;
  invoiceId: string;
}

export interface WaitingMail {
  invoiceId: string;
  recipientEmails: string[];
  isReminder?: boolean;
  /** Set when the mail carries this credit note instead of the invoice. */
  creditNoteId?: string | null;
}

export async function insertInvoiceLink(
  transaction: Transaction,
  invoiceId: string,
  tokenHash: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO invoice_links (token_hash, invoice_id, created_at)
    VALUES (${tokenHash}, ${invoiceId}, ${transaction.now})`);
}

/** Runs on the pool, because the token is what identifies the workspace. */
export function findInvoiceLink(
  pool: pg.Pool,
  tokenHash: string,
): Promise<InvoiceReference | undefined> {
  return createQueryRunner(pool).queryOptionalRow(sql`
    SELECT workspace_id, invoice_id FROM invoice_links WHERE token_hash = ${tokenHash}`);
}

/** Returns the id of the new mail. */
export async function insertInvoiceMail(
  transaction: Transaction,
  { invoiceId, recipientEmails, isReminder = false, creditNoteId }: WaitingMail,
): Promise<string> {
  const mailId = randomUUID();
  await transaction.execute(sql`
    INSERT INTO invoice_mails (id, invoice_id, recipient_emails, is_reminder, credit_note_id,
      created_at)
    VALUES (${mailId}, ${invoiceId}, ${[...new Set(recipientEmails)]}, ${isReminder},
      ${creditNoteId}, ${transaction.now})`);
  return mailId;
}

export function findWaitingMail(
  transaction: Transaction,
  mailId: string,
): Promise<WaitingMail | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT invoice_id, recipient_emails, is_reminder, credit_note_id
    FROM invoice_mails
    WHERE id = ${mailId} AND status = 'waiting'`);
}

/** Has no effect on a mail that already has an outcome. */
export async function recordMailOutcome(
  transaction: Transaction,
  mailId: string,
  status: DeliveryOutcome,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoice_mails
    SET status = ${status}, delivered_at = ${status === 'delivered' ? transaction.now : null}
    WHERE id = ${mailId} AND status = 'waiting'`);
}
