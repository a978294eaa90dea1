import sql from 'sql-template-tag';
import { selectIfPermitted } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildOverdueCondition } from '../invoices/filters.ts';
import type { FirstUse } from './schemas.ts';

export function getFirstUse(transaction: Transaction): Promise<FirstUse> {
  const invoiceColumns = sql`
    EXISTS (SELECT FROM invoices WHERE number IS NOT NULL) AS has_sent_invoice`;
  const salesColumns = sql`EXISTS (SELECT FROM deals) AS has_deal`;
  return transaction.queryRow(sql`
    SELECT EXISTS (SELECT FROM workspaces WHERE street <> '') AS has_company_address,
      EXISTS (SELECT FROM members WHERE NOT is_api_key OFFSET 1)
        OR EXISTS (SELECT FROM invitations) AS has_colleague,
      EXISTS (SELECT FROM accounts) AS has_account,
      EXISTS (SELECT FROM projects) AS has_project,
      EXISTS (SELECT FROM time_entries) AS has_time_entry
      ${selectIfPermitted(transaction.role, 'sales:read', salesColumns)}
      ${selectIfPermitted(transaction.role, 'invoices:read', invoiceColumns)}`);
}

/** 0 when no invoice is overdue. */
export async function getLongestOverdueDayCount(transaction: Transaction): Promise<number> {
  const { dayCount } = await transaction.queryRow<{ dayCount: number }>(sql`
    SELECT coalesce(${transaction.today}::date - min(due_date), 0) AS day_count
    FROM invoices
    WHERE ${buildOverdueCondition(transaction.today)}`);
  return dayCount;
}
