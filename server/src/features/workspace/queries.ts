import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { Workspace } from './schemas.ts';

export function getWorkspace(transaction: Transaction): Promise<Workspace> {
  return transaction.queryRow(sql`
    SELECT id, name, base_currency, time_zone, legal_name, street, postal_code, city, country,
      vat_id, billing_email, iban, bic, logo_file_id, default_vat_pct, payment_term_days,
      invoice_prefix, next_invoice_number, created_at
    FROM workspaces`);
}

export async function insertWorkspace(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO workspaces (id, name, base_currency, time_zone, created_at)
    VALUES (${transaction.workspaceId}, ${name}, ${transaction.baseCurrency},
      ${transaction.timeZone}, ${transaction.now})`);
}
