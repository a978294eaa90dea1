import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import type { DateRange } from '../../domain/periods.ts';
import { DEDUCTION_DATE } from '../creditNotes/queries.ts';

// Amounts are converted to the base currency and rounded per document, as in the invoice list.

export interface Receivable {
  id: string;
  accountName: string;
  number: string;
  dueDate: string;
  overdueDayCount: number;
  balance: string;
}

interface DocumentIncome {
  invoiceId: string;
  accountName: string;
  document: string;
  date: string;
  invoiced: string | null;
  paid: string | null;
}

interface AccountIncome {
  id: string;
  name: string;
  invoiced: string;
  paid: string;
}

/** The invoices that were open at the end of `date`, longest overdue first. */
export function listReceivables(transaction: Transaction, date: string): Promise<Receivable[]> {
  return transaction.queryRows(sql`
    SELECT invoices.id, accounts.name AS account_name, number, due_date,
      greatest(0, ${date}::date - due_date) AS overdue_day_count,
      round(past.balance * rate_to_base, ${getFractionDigits(transaction.baseCurrency)}) AS balance
    FROM invoices
    JOIN accounts ON accounts.id = invoices.account_id
    CROSS JOIN LATERAL (
      SELECT invoices.total - coalesce(sum(amount), 0) AS balance
      FROM (
        SELECT date, amount FROM payments WHERE invoice_id = invoices.id
        UNION ALL
        SELECT date, total FROM credit_notes WHERE invoice_id = invoices.id
      ) AS reductions
      WHERE date <= ${date}
    ) AS past
    WHERE (status = 'sent' OR paid_date > ${date}) AND issue_date <= ${date} AND past.balance > 0
    ORDER BY due_date, number`);
}

/** One row each time that a document counts as invoiced or as paid, before VAT. */
function selectIncomeEvents({ baseCurrency }: Transaction, { from, to }: DateRange): Sql {
  return sql`
    SELECT invoice_id, account_id, document, events.date, events.invoiced, events.paid
    FROM (
      SELECT id AS invoice_id, account_id, 'Invoice ' || number AS document, issue_date, paid_date,
        net * rate_to_base AS net
      FROM invoices
      WHERE status IN ('sent', 'paid')
      UNION ALL
      SELECT invoices.id, invoices.account_id, 'Credit note ' || credit_notes.number,
        credit_notes.date, ${DEDUCTION_DATE}, -credit_notes.net * invoices.rate_to_base
      FROM credit_notes
      JOIN invoices ON invoices.id = credit_notes.invoice_id
    ) AS documents,
      round(net, ${getFractionDigits(baseCurrency)}) AS amount,
      LATERAL (VALUES (issue_date, amount, NULL), (paid_date, NULL, amount))
        AS events (date, invoiced, paid)
    WHERE events.date BETWEEN ${from} AND ${to}`;
}

/** One row per document and month, newest first. */
export function listDocumentIncome(
  transaction: Transaction,
  range: DateRange,
): Promise<DocumentIncome[]> {
  return transaction.queryRows(sql`
    SELECT invoice_id, accounts.name AS account_name, document, max(date) AS date,
      sum(invoiced) AS invoiced, sum(paid) AS paid
    FROM (${selectIncomeEvents(transaction, range)}) AS events
    JOIN accounts ON accounts.id = events.account_id
    GROUP BY invoice_id, accounts.name, document, to_char(events.date, 'YYYY-MM')
    ORDER BY max(date) DESC, document DESC`);
}

export function listAccountIncome(
  transaction: Transaction,
  range: DateRange,
): Promise<AccountIncome[]> {
  const fractionDigits = getFractionDigits(transaction.baseCurrency);
  return transaction.queryRows(sql`
    SELECT accounts.id, accounts.name,
      round(coalesce(sum(invoiced), 0), ${fractionDigits}) AS invoiced,
      round(coalesce(sum(paid), 0), ${fractionDigits}) AS paid
    FROM (${selectIncomeEvents(transaction, range)}) AS events
    JOIN accounts ON accounts.id = events.account_id
    GROUP BY accounts.id, accounts.name
    ORDER BY invoiced DESC, accounts.name, accounts.id`);
}
