import sql from 'sql-template-tag';
import { selectIfPermitted } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { FirstUse } from './schemas.ts';

export function getFirstUse(transaction: Transaction): Promise<FirstUse> {
  const invoiceColumns = sql`
    EXISTS (SELECT FROM invoices WHERE number IS NOT NULL) AS has_sent_invoice`;
  return transaction.queryRow(sql`
    SELECT EXISTS (SELECT FROM workspaces WHERE street <> '') AS has_company_address,
      EXISTS (SELECT FROM members OFFSET 1) AS has_colleague,
      EXISTS (SELECT FROM accounts) AS has_account,
      EXISTS (SELECT FROM projects) AS has_project,
      EXISTS (SELECT FROM time_entries) AS has_time_entry
      ${selectIfPermitted(transaction.role, 'invoices:read', invoiceColumns)}`);
}
