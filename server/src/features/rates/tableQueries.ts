import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { InvalidFieldError, requireRow } from '../../errors.ts';
import type {
  ExchangeRate,
  ExchangeRateChanges,
  ExchangeRateListQuery,
  NewExchangeRate,
} from './schemas.ts';

const RATE_COLUMNS = sql`id, currency, date, rate_to_base`;

function requireForeignCurrency({ baseCurrency }: Transaction, currency: string): void {
  if (currency === baseCurrency) {
    throw new InvalidFieldError('currency', `Expected a currency other than ${baseCurrency}.`);
  }
}

export async function listExchangeRates(
  transaction: Transaction,
  { currency, search, cursor, limit }: ExchangeRateListQuery,
): Promise<Page<ExchangeRate>> {
  const [cursorDate, cursorCurrency] = cursor?.sortKey.split(' ') ?? [];
  const rows = await transaction.queryRows<ExchangeRate>(sql`
    SELECT ${RATE_COLUMNS}
    FROM exchange_rates
    WHERE ${combineConditions([
      currency && sql`currency = ${currency}`,
      search && sql`currency ILIKE ${createSearchPattern(search)}`,
      cursor &&
        sql`date <= ${cursorDate} AND (date < ${cursorDate} OR currency > ${cursorCurrency})`,
    ])}
    ORDER BY date DESC, currency
    LIMIT ${limit + 1}`);
  return createPage<Sortable<ExchangeRate>>(
    rows.map(row => ({ ...row, sortKey: `${row.date} ${row.currency}` })),
    limit,
  );
}

export function listExchangeRatesByIds(
  transaction: Transaction,
  ids: string[],
): Promise<ExchangeRate[]> {
  return transaction.queryRows(
    sql`SELECT ${RATE_COLUMNS} FROM exchange_rates WHERE id = ANY(${ids})`,
  );
}

export async function getExchangeRate(
  transaction: Transaction,
  rateId: string,
): Promise<ExchangeRate> {
  const [rate] = await listExchangeRatesByIds(transaction, [rateId]);
  return requireRow(rate, 'Exchange rate', rateId);
}

/** Replaces the rate that the currency already has on that date. */
export function upsertExchangeRate(
  transaction: Transaction,
  { currency, date, rateToBase }: NewExchangeRate,
): Promise<ExchangeRate> {
  requireForeignCurrency(transaction, currency);
  return transaction.queryRow(sql`
    INSERT INTO exchange_rates (id, currency, date, rate_to_base)
    VALUES (${randomUUID()}, ${currency}, ${date}, ${rateToBase})
    ON CONFLICT (workspace_id, date, currency) DO UPDATE SET rate_to_base = excluded.rate_to_base
    RETURNING ${RATE_COLUMNS}`);
}

export async function updateExchangeRate(
  transaction: Transaction,
  rateId: string,
  changes: ExchangeRateChanges,
): Promise<ExchangeRate> {
  const rate = { ...(await getExchangeRate(transaction, rateId)), ...changes };
  requireForeignCurrency(transaction, rate.currency);
  return transaction.queryRow(sql`
    UPDATE exchange_rates
    SET currency = ${rate.currency}, date = ${rate.date}, rate_to_base = ${rate.rateToBase}
    WHERE id = ${rateId}
    RETURNING ${RATE_COLUMNS}`);
}

export async function deleteExchangeRate(transaction: Transaction, rateId: string): Promise<void> {
  await getExchangeRate(transaction, rateId);
  await transaction.execute(sql`DELETE FROM exchange_rates WHERE id = ${rateId}`);
}
