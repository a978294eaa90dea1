import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { CURRENT_BUYER, CURRENT_SELLER } from '../../documents/parties.ts';
import { getPermittedRoles } from '../../domain/permissions.ts';
import { requireRow } from '../../errors.ts';
import { listLines, type LineTable } from '../lines/queries.ts';
import { LIST_COLUMNS, QUOTE_TABLES } from './listQueries.ts';
import type { Quote, QuoteHeader } from './schemas.ts';

export const QUOTE_LINES: LineTable = { table: 'quote_lines', parentColumn: 'quote_id' };

export type QuoteContent = Pick<
  Quote,
  'templateId' | 'coverLetter' | 'validUntil' | 'currency' | 'rateToBase' | 'net' | 'vat' | 'total'
>;

/** `seller` and `buyer` are the current details until the quote is sent, then the frozen ones. */
export async function getQuoteHeader(
  transaction: Transaction,
  quoteId: string,
): Promise<QuoteHeader> {
  const header = await transaction.queryOptionalRow<QuoteHeader>(sql`
    SELECT ${LIST_COLUMNS}, quotes.template_id, quotes.cover_letter, quotes.created_at,
      quotes.approver_id, quotes.reviewed_at, quotes.comment, quotes.sent_date,
      quotes.recipient_emails, quotes.mail_status, quotes.responder_name, quotes.response_comment,
      quotes.responded_at, quotes.response_recorder_id,
      (SELECT name FROM members WHERE id = quotes.response_recorder_id) AS response_recorder_name,
      (SELECT name FROM quote_templates WHERE id = quotes.template_id) AS template_name,
      (SELECT name FROM members WHERE id = quotes.approver_id) AS approver_name,
      coalesce(quotes.seller, ${CURRENT_SELLER}) AS seller,
      coalesce(quotes.buyer, ${CURRENT_BUYER}) AS buyer
    FROM ${QUOTE_TABLES}
    JOIN workspaces ON workspaces.id = quotes.workspace_id
    WHERE quotes.id = ${quoteId}`);
  return requireRow(header, 'Quote', quoteId);
}

export async function getQuote(transaction: Transaction, quoteId: string): Promise<Quote> {
  const header = await getQuoteHeader(transaction, quoteId);
  return { ...header, lines: await listLines(transaction, QUOTE_LINES, header) };
}

/** Inserts a draft with the workspace's next quote number. */
export async function insertQuote(
  transaction: Transaction,
  quote: QuoteContent & Pick<Quote, 'id' | 'dealId'>,
): Promise<void> {
  await transaction.execute(sql`
    WITH counter AS (
      INSERT INTO quote_counters (last_number) VALUES (1)
      ON CONFLICT (workspace_id) DO UPDATE SET last_number = quote_counters.last_number + 1
      RETURNING last_number)
    INSERT INTO quotes (id, sequence_number, deal_id, template_id, cover_letter, valid_until,
      currency, rate_to_base, net, vat, total, created_at)
    VALUES (${quote.id}, (SELECT last_number FROM counter), ${quote.dealId}, ${quote.templateId},
      ${quote.coverLetter}, ${quote.validUntil}, ${quote.currency}, ${quote.rateToBase},
      ${quote.net}, ${quote.vat}, ${quote.total}, ${transaction.now})`);
}

/** Stores the parties only for a quote that has been sent. */
export async function updateQuote(transaction: Transaction, quote: QuoteHeader): Promise<void> {
  await transaction.execute(sql`
    UPDATE quotes
    SET template_id = ${quote.templateId},
      status = ${quote.status},
      revision = ${quote.revision},
      cover_letter = ${quote.coverLetter},
      valid_until = ${quote.validUntil},
      currency = ${quote.currency},
      rate_to_base = ${quote.rateToBase},
      net = ${quote.net},
      vat = ${quote.vat},
      total = ${quote.total},
      submitter_id = ${quote.submitterId},
      submitted_at = ${quote.submittedAt},
      approver_id = ${quote.approverId},
      reviewed_at = ${quote.reviewedAt},
      comment = ${quote.comment},
      sent_date = ${quote.sentDate},
      seller = ${quote.sentDate && JSON.stringify(quote.seller)},
      buyer = ${quote.sentDate && JSON.stringify(quote.buyer)},
      recipient_emails = ${quote.recipientEmails},
      mail_status = ${quote.mailStatus},
      customer_response = ${quote.customerResponse},
      responder_name = ${quote.responderName},
      response_comment = ${quote.responseComment},
      responded_at = ${quote.respondedAt},
      response_recorder_id = ${quote.responseRecorderId}
    WHERE id = ${quote.id}`);
}

export async function deleteQuote(transaction: Transaction, quoteId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM quotes WHERE id = ${quoteId}`);
}

export async function listApproverIds(transaction: Transaction): Promise<string[]> {
  const approvers = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM members WHERE active AND role = ANY(${getPermittedRoles('quotes:approve')})`);
  return approvers.map(approver => approver.id);
}
