import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import type { DateRange } from '../../domain/periods.ts';
import type { ReportLink } from './schemas.ts';

export interface CashMovement {
  date: string;
  name: string;
  /** What kind of movement it is, in the user's words. */
  kind: string;
  reference: string | null;
  /** In the base currency, with VAT. Negative for money out. */
  amount: string;
  link?: ReportLink;
}

/** Payments, open invoices, bills, expenses and fixed costs. What is overdue is expected today. */
export async function listRecordedMovements(
  transaction: Transaction,
  { from, to }: DateRange,
): Promise<CashMovement[]> {
  const { today, baseCurrency } = transaction;
  const rows = await transaction.queryRows<
    CashMovement & { linkType: ReportLink['type'] | null; id: string }
  >(sql`
    SELECT date, name, kind, reference, link_type, id,
      round(amount, ${getFractionDigits(baseCurrency)}) AS amount
    FROM (
      SELECT payments.date, accounts.name,
        CASE WHEN payments.amount > 0 THEN 'Payment received' ELSE 'Refund' END AS kind,
        invoices.number AS reference, payments.amount * invoices.rate_to_base AS amount,
        'invoice' AS link_type, invoices.id
      FROM payments
      JOIN invoices ON invoices.id = payments.invoice_id
      JOIN accounts ON accounts.id = invoices.account_id
      UNION ALL
      SELECT greatest(due_date, ${today}::date), accounts.name,
        CASE WHEN due_date < ${today} THEN 'Overdue invoice' ELSE 'Open invoice' END,
        number, balance * rate_to_base, 'invoice', invoices.id
      FROM invoices
      JOIN accounts ON accounts.id = invoices.account_id
      WHERE status = 'sent'
      UNION ALL
      SELECT coalesce(paid_date, greatest(coalesce(due_date, date), ${today}::date)), supplier,
        CASE WHEN paid_date IS NULL THEN 'Unpaid ' ELSE 'Paid ' END || kind,
        nullif(left(description, 80), ''), -amount * rate_to_base, 'bill', id
      FROM bills
      UNION ALL
      SELECT (start_date + make_interval(months => month_index))::date, name, 'Fixed cost',
        NULL, -amount, NULL, id
      FROM fixed_costs,
        generate_series(0, (${to}::date - start_date) / 28) AS month_index
      WHERE start_date + make_interval(months => month_index) <= coalesce(end_date, ${to})
    ) AS movements
    WHERE date BETWEEN ${from} AND ${to}
    ORDER BY date, name, id`);
  return rows.map(row => ({
    ...row,
    link: row.linkType ? { type: row.linkType, id: row.id } : undefined,
  }));
}
