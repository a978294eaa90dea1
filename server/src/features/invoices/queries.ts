import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { CURRENT_BUYER, CURRENT_SELLER } from '../../documents/parties.ts';
import { formatInvoiceNumber, type InvoiceStatus } from '../../domain/invoices.ts';
import { requireRow } from '../../errors.ts';
import { listInvoiceLines } from './lineQueries.ts';
import { INVOICE_TABLES, selectListColumns } from './listQueries.ts';
import type { Invoice } from './schemas.ts';

export type InvoiceHeader = Omit<Invoice, 'lines'>;

type InvoiceTotals = Pick<Invoice, 'net' | 'vat' | 'total'>;

/** The header fields that can change while the invoice is a draft. */
export type DraftFields = Pick<
  Invoice,
  | 'id'
  | 'accountId'
  | 'projectId'
  | 'quoteId'
  | 'orderId'
  | 'issueDate'
  | 'dueDate'
  | 'periodStart'
  | 'periodEnd'
  | 'currency'
  | 'rateToBase'
  | 'isRateRequired'
  | 'note'
  | 'recurrenceSourceId'
>;

/** `seller` and `buyer` are the current details for a draft, and the frozen ones once it is sent. */
export async function getInvoiceHeader(
  transaction: Transaction,
  invoiceId: string,
): Promise<InvoiceHeader> {
  const header = await transaction.queryOptionalRow<InvoiceHeader>(sql`
    SELECT ${selectListColumns(transaction.today)},
      invoices.period_start, invoices.period_end, invoices.note,
      invoices.scheduled_recipient_emails, invoices.recurrence_anchor_date,
      invoices.recurrence_end_date, invoices.recurrence_source_id, invoices.is_rate_required,
      invoices.status <> 'void' AND EXISTS (
        SELECT FROM invoices AS sources
        WHERE sources.id = invoices.recurrence_source_id AND sources.next_run IS NOT NULL)
        AS can_replace_source,
      coalesce(invoices.due_date - invoices.issue_date, accounts.payment_term_days,
        workspaces.payment_term_days) AS payment_term_days,
      coalesce(invoices.seller, ${CURRENT_SELLER}) AS seller,
      coalesce(invoices.buyer, ${CURRENT_BUYER}) AS buyer,
      (SELECT jsonb_build_object('status', status, 'recipientEmails', recipient_emails)
        FROM invoice_mails
        WHERE invoice_id = invoices.id AND credit_note_id IS NULL
        ORDER BY sequence_number DESC
        LIMIT 1) AS latest_mail
    FROM ${INVOICE_TABLES}
    JOIN workspaces ON workspaces.id = invoices.workspace_id
    WHERE invoices.id = ${invoiceId}`);
  return requireRow(header, 'Invoice', invoiceId);
}

export async function getInvoice(transaction: Transaction, invoiceId: string): Promise<Invoice> {
  const header = await getInvoiceHeader(transaction, invoiceId);
  return { ...header, lines: await listInvoiceLines(transaction, header) };
}

export async function insertDraft(
  transaction: Transaction,
  draft: DraftFields,
  { net, vat, total }: InvoiceTotals,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO invoices (id, account_id, project_id, issue_date, due_date, period_start,
      period_end, currency, rate_to_base, is_rate_required, note, recurrence_source_id, net, vat,
      total, balance, quote_id, order_id, created_at)
    VALUES (${draft.id}, ${draft.accountId}, ${draft.projectId}, ${draft.issueDate},
      ${draft.dueDate}, ${draft.periodStart}, ${draft.periodEnd}, ${draft.currency},
      ${draft.rateToBase}, ${draft.isRateRequired}, ${draft.note}, ${draft.recurrenceSourceId},
      ${net}, ${vat}, ${total}, ${total}, ${draft.quoteId}, ${draft.orderId}, ${transaction.now})`);
}

export async function updateDraft(
  transaction: Transaction,
  draft: DraftFields,
  { net, vat, total }: InvoiceTotals,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET account_id = ${draft.accountId},
      project_id = ${draft.projectId},
      issue_date = ${draft.issueDate},
      due_date = ${draft.dueDate},
      period_start = ${draft.periodStart},
      period_end = ${draft.periodEnd},
      currency = ${draft.currency},
      rate_to_base = ${draft.rateToBase},
      is_rate_required = ${draft.isRateRequired},
      note = ${draft.note},
      net = ${net},
      vat = ${vat},
      total = ${total},
      balance = ${total}
    WHERE id = ${draft.id}`);
}

export async function deleteInvoice(transaction: Transaction, invoiceId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM invoices WHERE id = ${invoiceId}`);
}

/** The counter is a column, not a sequence, so a rollback leaves no gap. */
export async function allocateInvoiceNumber(transaction: Transaction): Promise<string> {
  const { prefix, counter } = await transaction.queryRow<{ prefix: string; counter: number }>(sql`
    UPDATE workspaces
    SET next_invoice_number = next_invoice_number + 1
    RETURNING invoice_prefix AS prefix, next_invoice_number - 1 AS counter`);
  return formatInvoiceNumber(prefix, counter);
}

/** Stores what sending makes immutable: the number, the dates, the rate and both parties' details. */
export async function freezeInvoice(
  transaction: Transaction,
  invoice: InvoiceHeader & { number: string; issueDate: string },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET number = ${invoice.number},
      issue_date = ${invoice.issueDate},
      due_date = coalesce(due_date, ${invoice.issueDate}::date + ${invoice.paymentTermDays}::integer),
      seller = ${JSON.stringify(invoice.seller)},
      buyer = ${JSON.stringify(invoice.buyer)},
      rate_to_base = ${invoice.rateToBase},
      is_rate_required = false,
      scheduled_recipient_emails = NULL,
      sent_at = ${transaction.now}
    WHERE id = ${invoice.id}`);
}

export async function updateInvoiceStatus(
  transaction: Transaction,
  invoiceId: string,
  state: { status: InvoiceStatus; balance: string; paidDate: string | null },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET status = ${state.status}, balance = ${state.balance}, paid_date = ${state.paidDate}
    WHERE id = ${invoiceId}`);
}

/** With `recipientEmails` the invoice becomes scheduled; with null it becomes a draft. */
export async function updateSchedule(
  transaction: Transaction,
  invoiceId: string,
  schedule: { issueDate: string | null; recipientEmails: string[] | null },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET status = ${schedule.recipientEmails ? 'scheduled' : 'draft'},
      issue_date = ${schedule.issueDate},
      scheduled_recipient_emails = ${schedule.recipientEmails}
    WHERE id = ${invoiceId}`);
}
