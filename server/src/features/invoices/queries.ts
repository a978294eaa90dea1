import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { formatInvoiceNumber, type InvoiceStatus } from '../../domain/invoices.ts';
import type { DocumentTotals } from '../../domain/totals.ts';
import { requireRow } from '../../errors.ts';
import { listInvoiceLines } from './lineQueries.ts';
import { INVOICE_TABLES, selectListColumns } from './listQueries.ts';
import type { Invoice } from './schemas.ts';

export type InvoiceHeader = Omit<Invoice, 'lines'>;

/** The header fields that can change while the invoice is a draft. */
export type DraftFields = Pick<
  Invoice,
  | 'id'
  | 'accountId'
  | 'projectId'
  | 'issueDate'
  | 'dueDate'
  | 'periodStart'
  | 'periodEnd'
  | 'currency'
  | 'rateToBase'
  | 'note'
>;

const CURRENT_SELLER = sql`jsonb_build_object(
  'name', coalesce(nullif(workspaces.legal_name, ''), workspaces.name),
  'street', workspaces.street,
  'postalCode', workspaces.postal_code,
  'city', workspaces.city,
  'country', workspaces.country,
  'vatId', workspaces.vat_id,
  'billingEmail', workspaces.billing_email,
  'iban', workspaces.iban,
  'bic', workspaces.bic,
  'logoFileId', workspaces.logo_file_id)`;

const CURRENT_BUYER = sql`jsonb_build_object(
  'name', accounts.name,
  'street', accounts.street,
  'postalCode', accounts.postal_code,
  'city', accounts.city,
  'country', accounts.country,
  'vatId', accounts.vat_id,
  'billingEmail', accounts.billing_email,
  'buyerReference', accounts.buyer_reference)`;

/** `seller` and `buyer` are the current details for a draft, and the frozen ones once it is sent. */
export async function getInvoiceHeader(
  transaction: Transaction,
  invoiceId: string,
): Promise<InvoiceHeader> {
  const header = await transaction.queryOptionalRow<InvoiceHeader>(sql`
    SELECT ${selectListColumns(transaction.today)},
      invoices.period_start, invoices.period_end, invoices.note,
      coalesce(invoices.due_date - invoices.issue_date, accounts.payment_term_days,
        workspaces.payment_term_days) AS payment_term_days,
      coalesce(invoices.seller, ${CURRENT_SELLER}) AS seller,
      coalesce(invoices.buyer, ${CURRENT_BUYER}) AS buyer,
      (SELECT jsonb_build_object('status', status, 'recipientEmails', recipient_emails)
        FROM invoice_mails
        WHERE invoice_id = invoices.id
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
  { net, vat, total }: DocumentTotals,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO invoices (id, account_id, project_id, issue_date, due_date, period_start,
      period_end, currency, rate_to_base, note, net, vat, total, balance, created_at)
    VALUES (${draft.id}, ${draft.accountId}, ${draft.projectId}, ${draft.issueDate},
      ${draft.dueDate}, ${draft.periodStart}, ${draft.periodEnd}, ${draft.currency},
      ${draft.rateToBase}, ${draft.note}, ${net}, ${vat}, ${total}, ${total}, ${transaction.now})`);
}

export async function updateDraft(
  transaction: Transaction,
  draft: DraftFields,
  { net, vat, total }: DocumentTotals,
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
      note = ${draft.note},
      net = ${net},
      vat = ${vat},
      total = ${total},
      balance = ${total}
    WHERE id = ${draft.id}`);
}

export async function deleteInvoiceRow(transaction: Transaction, invoiceId: string): Promise<void> {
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

/** Stores what sending fixes for good: the number, the dates and both parties' details. */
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
