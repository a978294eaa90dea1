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

export async function updateWorkspace(
  transaction: Transaction,
  workspace: Workspace,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE workspaces
    SET name = ${workspace.name},
      base_currency = ${workspace.baseCurrency},
      time_zone = ${workspace.timeZone},
      legal_name = ${workspace.legalName},
      street = ${workspace.street},
      postal_code = ${workspace.postalCode},
      city = ${workspace.city},
      country = ${workspace.country},
      vat_id = ${workspace.vatId},
      billing_email = ${workspace.billingEmail},
      iban = ${workspace.iban},
      bic = ${workspace.bic},
      logo_file_id = ${workspace.logoFileId},
      default_vat_pct = ${workspace.defaultVatPct},
      payment_term_days = ${workspace.paymentTermDays},
      invoice_prefix = ${workspace.invoicePrefix},
      next_invoice_number = ${workspace.nextInvoiceNumber}`);
}

/** Whether any row holds an amount in, or an exchange rate to, the base currency. */
export async function hasStoredAmounts(transaction: Transaction): Promise<boolean> {
  const { hasAmounts } = await transaction.queryRow<{ hasAmounts: boolean }>(sql`
    SELECT EXISTS (SELECT FROM members WHERE bill_rate IS NOT NULL OR hourly_cost IS NOT NULL)
      OR EXISTS (SELECT FROM exchange_rates)
      OR EXISTS (SELECT FROM deals)
      OR EXISTS (SELECT FROM goals WHERE metric = 'wonValue')
      OR EXISTS (SELECT FROM products)
      OR EXISTS (SELECT FROM quote_template_lines)
      OR EXISTS (SELECT FROM quotes)
      OR EXISTS (SELECT FROM orders)
      OR EXISTS (SELECT FROM projects)
      OR EXISTS (SELECT FROM bills)
      OR EXISTS (SELECT FROM fixed_costs)
      OR EXISTS (SELECT FROM opening_balances)
      OR EXISTS (SELECT FROM invoices) AS has_amounts`);
  return hasAmounts;
}

/** The highest counter value among the invoice numbers with `prefix`, or 0 without any. */
export async function getHighestInvoiceCounter(
  transaction: Transaction,
  prefix: string,
): Promise<number> {
  const { counter } = await transaction.queryRow<{ counter: number }>(sql`
    SELECT coalesce(max(digits::integer), 0) AS counter
    FROM invoices, substr(number, length(${prefix}) + 1) AS digits
    WHERE starts_with(number, ${prefix}) AND digits ~ '^[0-9]{1,9}$'`);
  return counter;
}

export async function replaceAccountCurrency(
  transaction: Transaction,
  previousCurrency: string,
  currency: string,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE accounts SET currency = ${currency} WHERE currency = ${previousCurrency}`,
  );
}

/** Deletes every row of the workspace. Returns the storage keys of its files. */
export async function deleteWorkspace(transaction: Transaction): Promise<string[]> {
  const files = await transaction.queryRows<{ storageKey: string }>(
    sql`SELECT storage_key FROM files`,
  );
  await transaction.execute(sql`DELETE FROM workspaces`);
  // Last, because the cascade records its own deletions there.
  await transaction.execute(sql`DELETE FROM sync_changes`);
  return files.map(file => file.storageKey);
}
