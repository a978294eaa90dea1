import sql, { type Sql } from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BalanceReduction } from '../../domain/invoices.ts';
import { getFractionDigits } from '../../domain/money.ts';
import { requireRow } from '../../errors.ts';
import { buildFilterCondition } from '../invoices/filters.ts';
import type { InvoiceFilters } from '../invoices/schemas.ts';
import { bindLineArrays, LINE_COLUMNS } from '../lines/queries.ts';
import type { CreditLine } from './lines.ts';
import type { CreditNote, CreditNoteListQuery } from './schemas.ts';

type CreditNoteFilters = InvoiceFilters & { invoiceId?: string };

const CREDIT_NOTE_TABLES = sql`
  credit_notes
  JOIN invoices ON invoices.id = credit_notes.invoice_id
  JOIN accounts ON accounts.id = invoices.account_id`;

const CREDIT_NOTE_COLUMNS = sql`
  credit_notes.id, credit_notes.number, credit_notes.kind, credit_notes.invoice_id,
  invoices.number AS invoice_number, accounts.name AS account_name, credit_notes.date,
  credit_notes.reason, invoices.currency, invoices.rate_to_base, credit_notes.net,
  credit_notes.vat, credit_notes.total,
  (SELECT status
    FROM invoice_mails
    WHERE invoice_id = invoices.id AND credit_note_id = credit_notes.id
    ORDER BY sequence_number DESC
    LIMIT 1) AS mail_status`;

// A credit note lowers revenue only once its invoice has become revenue.
export const DEDUCTION_DATE = sql`
  CASE WHEN invoices.status = 'paid' THEN greatest(credit_notes.date, invoices.paid_date) END`;

function buildCondition(filters: CreditNoteFilters, today: string): Sql {
  const { invoiceId, paidFrom, paidTo, ...invoiceFilters } = filters;
  return combineConditions([
    buildFilterCondition(invoiceFilters, today),
    invoiceId && sql`credit_notes.invoice_id = ${invoiceId}`,
    paidFrom && sql`${DEDUCTION_DATE} >= ${paidFrom}`,
    paidTo && sql`${DEDUCTION_DATE} <= ${paidTo}`,
  ]);
}

/** Newest first. */
export async function listCreditNotes(
  transaction: Transaction,
  { cursor, limit, ...filters }: CreditNoteListQuery,
): Promise<Page<CreditNote>> {
  const rows = await transaction.queryRows<Sortable<CreditNote>>(sql`
    SELECT ${CREDIT_NOTE_COLUMNS}, credit_notes.date AS sort_key
    FROM ${CREDIT_NOTE_TABLES}
    WHERE ${combineConditions([
      buildCondition(filters, transaction.today),
      cursor && sql`(credit_notes.date, credit_notes.id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY credit_notes.date DESC, credit_notes.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/** In the base currency. Each credit note is converted and rounded before it is added. */
export function sumCreditNotes(
  transaction: Transaction,
  filters: CreditNoteFilters,
): Promise<{ count: number; net: string; total: string }> {
  const fractionDigits = getFractionDigits(transaction.baseCurrency);
  return transaction.queryRow(sql`
    SELECT count(*),
      coalesce(sum(round(credit_notes.net * invoices.rate_to_base, ${fractionDigits})), 0) AS net,
      coalesce(sum(round(credit_notes.total * invoices.rate_to_base, ${fractionDigits})), 0) AS total
    FROM ${CREDIT_NOTE_TABLES}
    WHERE ${buildCondition(filters, transaction.today)}`);
}

export function listCreditNotesByIds(
  transaction: Transaction,
  ids: string[],
): Promise<CreditNote[]> {
  return transaction.queryRows(sql`
    SELECT ${CREDIT_NOTE_COLUMNS} FROM ${CREDIT_NOTE_TABLES} WHERE credit_notes.id = ANY(${ids})`);
}

export async function getCreditNote(
  transaction: Transaction,
  creditNoteId: string,
): Promise<CreditNote> {
  const [creditNote] = await listCreditNotesByIds(transaction, [creditNoteId]);
  return requireRow(creditNote, 'Credit note', creditNoteId);
}

export function listCreditNoteAmounts(
  transaction: Transaction,
  invoiceId: string,
): Promise<BalanceReduction[]> {
  return transaction.queryRows(
    sql`SELECT date, total AS amount FROM credit_notes WHERE invoice_id = ${invoiceId}`,
  );
}

export function listCreditNoteLines(
  transaction: Transaction,
  creditNoteId: string,
): Promise<CreditLine[]> {
  return transaction.queryRows(sql`
    SELECT project_id, ${LINE_COLUMNS}
    FROM credit_note_lines
    WHERE credit_note_id = ${creditNoteId}
    ORDER BY position`);
}

/** The lines of all the invoice's credit notes. */
export function listCreditedLines(
  transaction: Transaction,
  invoiceId: string,
): Promise<CreditLine[]> {
  return transaction.queryRows(sql`
    SELECT project_id, ${LINE_COLUMNS}
    FROM credit_note_lines
    JOIN credit_notes ON credit_notes.id = credit_note_lines.credit_note_id
    WHERE invoice_id = ${invoiceId}
    ORDER BY created_at, number, position`);
}

export async function insertCreditNote(
  transaction: Transaction,
  note: Pick<
    CreditNote,
    'id' | 'invoiceId' | 'number' | 'kind' | 'date' | 'reason' | 'net' | 'vat' | 'total'
  >,
  lines: CreditLine[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO credit_notes (id, invoice_id, number, kind, date, reason, net, vat, total, created_at)
    VALUES (${note.id}, ${note.invoiceId}, ${note.number}, ${note.kind}, ${note.date},
      ${note.reason}, ${note.net}, ${note.vat}, ${note.total}, ${transaction.now})`);
  await transaction.execute(sql`
    INSERT INTO credit_note_lines (credit_note_id, project_id, ${LINE_COLUMNS}, position)
    SELECT ${note.id}, *
    FROM unnest(
      ${lines.map(line => line.projectId)}::uuid[],
      ${bindLineArrays(lines)}) WITH ORDINALITY`);
}

export async function addCreditedTotal(
  transaction: Transaction,
  invoiceId: string,
  { total, isCredited }: { total: string; isCredited: boolean },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invoices
    SET credited_total = credited_total + ${total}, is_credited = ${isCredited}
    WHERE id = ${invoiceId}`);
}
