import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, requireRow } from '../../errors.ts';
import type {
  Account,
  AccountChanges,
  AccountListQuery,
  AccountUsage,
  NewAccount,
} from './schemas.ts';

const ACCOUNT_COLUMNS = sql`
  id, name, vat_id, street, postal_code, city, country, billing_email, buyer_reference, currency,
  payment_term_days, default_vat_pct, vat_exemption_reason, archived`;

export async function listAccounts(
  transaction: Transaction,
  { search, archived, cursor, limit }: AccountListQuery,
): Promise<Page<Account>> {
  // The subquery reads only the index, so a search fetches no row that does not match.
  const rows = await transaction.queryRows<Sortable<Account>>(sql`
    SELECT ${ACCOUNT_COLUMNS}, sort_name AS sort_key
    FROM accounts
    WHERE id = ANY(ARRAY(
      SELECT id
      FROM accounts
      WHERE ${combineConditions([
        sql`archived = ${archived}`,
        search && sql`sort_name LIKE (SELECT lower(${createSearchPattern(search)}))`,
        cursor && sql`(sort_name, id) > (${cursor.sortKey}, ${cursor.id})`,
      ])}
      ORDER BY sort_name, id
      LIMIT ${limit + 1}))
    ORDER BY sort_name, id`);
  return createPage(rows, limit);
}

export function listAccountsByIds(transaction: Transaction, ids: string[]): Promise<Account[]> {
  return transaction.queryRows(sql`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = ANY(${ids})`);
}

export async function getAccount(transaction: Transaction, accountId: string): Promise<Account> {
  const account = await transaction.queryOptionalRow<Account>(
    sql`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = ${accountId}`,
  );
  return requireRow(account, 'Account', accountId);
}

/** What deleting the account would remove, and whether financial history prevents it. */
export async function getAccountUsage(
  transaction: Transaction,
  accountId: string,
): Promise<AccountUsage> {
  const usage = await transaction.queryOptionalRow<AccountUsage>(sql`
    SELECT
      (SELECT count(*) FROM contacts WHERE account_id = accounts.id) AS contact_count,
      (SELECT count(*) FROM deals WHERE account_id = accounts.id) AS deal_count,
      (SELECT count(*) FROM projects WHERE account_id = accounts.id) AS project_count,
      NOT EXISTS (SELECT FROM invoices WHERE account_id = accounts.id)
        AND NOT EXISTS (
          SELECT FROM time_entries
          JOIN projects ON projects.id = time_entries.project_id
          WHERE projects.account_id = accounts.id)
        AND NOT EXISTS (
          SELECT FROM splits
          JOIN projects ON projects.id = splits.project_id
          WHERE projects.account_id = accounts.id)
        AND NOT EXISTS (
          SELECT FROM quotes
          JOIN deals ON deals.id = quotes.deal_id
          WHERE deals.account_id = accounts.id AND quotes.status = 'sent')
        AND NOT EXISTS (
          SELECT FROM orders
          JOIN deals ON deals.id = orders.deal_id
          WHERE deals.account_id = accounts.id) AS is_deletable
    FROM accounts
    WHERE id = ${accountId}`);
  return requireRow(usage, 'Account', accountId);
}

export function insertAccount(transaction: Transaction, account: NewAccount): Promise<Account> {
  return transaction.queryRow(sql`
    INSERT INTO accounts (id, name, vat_id, street, postal_code, city, country, billing_email,
      buyer_reference, currency, payment_term_days, default_vat_pct, vat_exemption_reason,
      archived, created_at)
    VALUES (${account.id ?? randomUUID()}, ${account.name}, ${account.vatId}, ${account.street},
      ${account.postalCode}, ${account.city}, ${account.country}, ${account.billingEmail},
      ${account.buyerReference}, ${account.currency ?? transaction.baseCurrency},
      ${account.paymentTermDays}, ${account.defaultVatPct}, ${account.vatExemptionReason},
      ${account.archived ?? false}, ${transaction.now})
    RETURNING ${ACCOUNT_COLUMNS}`);
}

export async function updateAccount(
  transaction: Transaction,
  accountId: string,
  changes: AccountChanges,
): Promise<Account> {
  const account = { ...(await getAccount(transaction, accountId)), ...changes };
  return transaction.queryRow(sql`
    UPDATE accounts
    SET name = ${account.name},
      vat_id = ${account.vatId},
      street = ${account.street},
      postal_code = ${account.postalCode},
      city = ${account.city},
      country = ${account.country},
      billing_email = ${account.billingEmail},
      buyer_reference = ${account.buyerReference},
      currency = ${account.currency},
      payment_term_days = ${account.paymentTermDays},
      default_vat_pct = ${account.defaultVatPct},
      vat_exemption_reason = ${account.vatExemptionReason},
      archived = ${account.archived}
    WHERE id = ${accountId}
    RETURNING ${ACCOUNT_COLUMNS}`);
}

export async function deleteAccount(transaction: Transaction, accountId: string): Promise<void> {
  if (!(await getAccountUsage(transaction, accountId)).isDeletable) {
    throw new ApiError(
      'record_in_use',
      `Account ${accountId} has invoices, orders, sent quotes, time entries or splits.`,
    );
  }
  await transaction.execute(sql`DELETE FROM accounts WHERE id = ${accountId}`);
}
