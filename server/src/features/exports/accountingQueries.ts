import sql, { type Sql } from 'sql-template-tag';
import { iterateRows } from '../../database/cursor.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import type { DateRange } from '../../domain/periods.ts';

export interface DocumentRow {
  type: 'invoice' | 'credit_note';
  number: string;
  date: string;
  dueDate: string | null;
  status: string | null;
  creditedInvoiceNumber: string | null;
  buyerName: string;
  buyerVatId: string | null;
  buyerCountry: string | null;
  currency: string;
  rateToBase: string;
  net: string;
  vat: string;
  total: string;
  baseNet: string;
  baseVat: string;
  baseTotal: string;
}

export interface VatRow {
  direction: 'sales' | 'purchases';
  vatPct: string;
  vatExemptionReason: string | null;
  baseNet: string;
  baseVat: string;
}

export interface PaymentRow {
  date: string;
  invoiceNumber: string;
  buyerName: string;
  amount: string;
  currency: string;
  rateToBase: string;
  baseAmount: string;
  note: string;
}

const CURRENCIES_WITHOUT_MINOR_UNIT = Intl.supportedValuesOf('currency').filter(
  currency => getFractionDigits(currency) === 0,
);

// The next three need `invoices` in the FROM list; BUYER_NAME also needs `accounts`.
const INVOICE_DIGITS = sql`
  CASE WHEN invoices.currency = ANY(${CURRENCIES_WITHOUT_MINOR_UNIT}::text[]) THEN 0 ELSE 2 END`;
const BUYER_NAME = sql`coalesce(invoices.buyer ->> 'name', accounts.name)`;
const IS_ISSUED = sql`invoices.status IN ('sent', 'paid')`;

/** Needs `rate_to_base` in scope. */
function convertToBase({ baseCurrency }: Transaction, amount: Sql): Sql {
  return sql`round((${amount}) * rate_to_base, ${getFractionDigits(baseCurrency)}::integer)`;
}

/** The difference of two rounded amounts, so that net and VAT add up to the converted total. */
function convertVatToBase(transaction: Transaction): Sql {
  return sql`
    ${convertToBase(transaction, sql`total`)} - ${convertToBase(transaction, sql`net`)}`;
}

/** Credit notes are negative. A void invoice keeps its number in the sequence, with zero amounts. */
export function iterateDocuments(
  transaction: Transaction,
  { from, to }: DateRange,
): AsyncGenerator<DocumentRow> {
  return iterateRows(
    transaction,
    sql`
      WITH documents AS (
        SELECT 'invoice' AS type, id AS invoice_id, number, issue_date AS date, due_date, status,
          net, total, (${IS_ISSUED})::integer AS sign
        FROM invoices
        WHERE (${IS_ISSUED} OR status = 'void') AND issue_date BETWEEN ${from} AND ${to}
        UNION ALL
        SELECT 'credit_note', invoice_id, number, date, NULL, NULL, net, total, -1
        FROM credit_notes
        WHERE date BETWEEN ${from} AND ${to}
      ), signed_documents AS (
        SELECT type, documents.number, date, documents.due_date, documents.status,
          CASE WHEN type = 'credit_note' THEN invoices.number END AS credited_invoice_number,
          ${BUYER_NAME} AS buyer_name,
          coalesce(invoices.buyer ->> 'vatId', accounts.vat_id) AS buyer_vat_id,
          coalesce(invoices.buyer ->> 'country', accounts.country) AS buyer_country,
          invoices.currency, invoices.rate_to_base,
          sign * documents.net AS net, sign * documents.total AS total
        FROM documents
        JOIN invoices ON invoices.id = documents.invoice_id
        JOIN accounts ON accounts.id = invoices.account_id
      )
      SELECT *, total - net AS vat,
        ${convertToBase(transaction, sql`net`)} AS base_net,
        ${convertVatToBase(transaction)} AS base_vat,
        ${convertToBase(transaction, sql`total`)} AS base_total
      FROM signed_documents
      ORDER BY date, length(number), number`,
  );
}

/** Rounds per line as `calculateLineAmounts` does, then converts per document and rate. */
export function listVatByRate(
  transaction: Transaction,
  { from, to }: DateRange,
): Promise<VatRow[]> {
  return transaction.queryRows(sql`
    WITH lines AS (
      SELECT invoice_id AS document_id, rate_to_base, vat_pct, vat_exemption_reason,
        qty * unit_price AS amount, ${INVOICE_DIGITS} AS digits
      FROM invoice_lines
      JOIN invoices ON invoices.id = invoice_lines.invoice_id
      WHERE ${IS_ISSUED} AND issue_date BETWEEN ${from} AND ${to}
      UNION ALL
      SELECT credit_note_id, rate_to_base, vat_pct, vat_exemption_reason,
        -qty * unit_price, ${INVOICE_DIGITS}
      FROM credit_note_lines
      JOIN credit_notes ON credit_notes.id = credit_note_lines.credit_note_id
      JOIN invoices ON invoices.id = credit_notes.invoice_id
      WHERE credit_notes.date BETWEEN ${from} AND ${to}
    ), subtotals AS (
      SELECT 'sales' AS direction, vat_pct, vat_exemption_reason, rate_to_base,
        sum(round(amount, digits)) AS net,
        sum(round(amount, digits) + round(round(amount, digits) * vat_pct / 100, digits)) AS total
      FROM lines
      GROUP BY document_id, vat_pct, vat_exemption_reason, rate_to_base
      UNION ALL
      SELECT 'purchases', vat_pct, NULL, rate_to_base, net, amount
      FROM bills
      WHERE date BETWEEN ${from} AND ${to}
    )
    SELECT direction, trim_scale(vat_pct) AS vat_pct, vat_exemption_reason,
      sum(${convertToBase(transaction, sql`net`)}) AS base_net,
      sum(${convertVatToBase(transaction)}) AS base_vat
    FROM subtotals
    GROUP BY direction, subtotals.vat_pct, vat_exemption_reason
    ORDER BY direction DESC, subtotals.vat_pct DESC, vat_exemption_reason`);
}

/** Converted at the invoice's rate. Refunds are negative. */
export function iteratePayments(
  transaction: Transaction,
  { from, to }: DateRange,
): AsyncGenerator<PaymentRow> {
  return iterateRows(
    transaction,
    sql`
      SELECT payments.date, invoices.number AS invoice_number, ${BUYER_NAME} AS buyer_name,
        payments.amount, invoices.currency, invoices.rate_to_base, payments.note,
        ${convertToBase(transaction, sql`payments.amount`)} AS base_amount
      FROM payments
      JOIN invoices ON invoices.id = payments.invoice_id
      JOIN accounts ON accounts.id = invoices.account_id
      WHERE payments.date BETWEEN ${from} AND ${to}
      ORDER BY payments.date, payments.created_at, payments.id`,
  );
}
