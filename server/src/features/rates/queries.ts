import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { MAX_RATE_AGE_DAYS } from '../../domain/rates.ts';
import { createFieldError, InvalidFieldError, requireRow } from '../../errors.ts';
import type {
  DailyRates,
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

/** Each currency's latest rate on or before `date` that is at most `MAX_RATE_AGE_DAYS` old. */
export async function getDailyRates(transaction: Transaction, date: string): Promise<DailyRates> {
  const rows = await transaction.queryRows<Pick<ExchangeRate, 'currency' | 'rateToBase'>>(sql`
    SELECT DISTINCT ON (currency) currency, rate_to_base
    FROM exchange_rates
    WHERE date BETWEEN ${date}::date - ${MAX_RATE_AGE_DAYS}::integer AND ${date}
    ORDER BY currency, date DESC`);
  const rates = Object.fromEntries(rows.map(row => [row.currency, row.rateToBase]));
  return { date, baseCurrency: transaction.baseCurrency, rates };
}

/** The table's rate for `date`, 1 for the base currency, or undefined when there is none. */
export async function findRateToBase(
  transaction: Transaction,
  currency: string,
  date: string,
): Promise<string | undefined> {
  if (currency === transaction.baseCurrency) {
    return '1';
  }
  return (await getDailyRates(transaction, date)).rates[currency];
}

/** Keeps the table's own rate for that day, which one record's agreed rate must not replace. */
async function recordManualRate(transaction: Transaction, rate: NewExchangeRate): Promise<void> {
  const tableRate = await findRateToBase(transaction, rate.currency, rate.date);
  // A form sends back the rate that it was prefilled with; storing that would extend its validity.
  if (tableRate !== undefined && new Big(tableRate).eq(rate.rateToBase)) {
    return;
  }
  await transaction.execute(sql`
    INSERT INTO exchange_rates (id, currency, date, rate_to_base)
    VALUES (${randomUUID()}, ${rate.currency}, ${rate.date}, ${rate.rateToBase})
    ON CONFLICT DO NOTHING`);
}

/** The rate that a record in `currency` stores: the manual `rateToBase`, else the table's. */
export async function resolveRateToBase(
  transaction: Transaction,
  { currency, date, rateToBase }: { currency: string; date: string; rateToBase?: string | null },
): Promise<string> {
  if (rateToBase && currency !== transaction.baseCurrency) {
    if (transaction.memberId && hasPermission(transaction.role, 'exchangeRates:edit')) {
      await recordManualRate(transaction, { currency, date, rateToBase });
    }
    return rateToBase;
  }

  const tableRate = await findRateToBase(transaction, currency, date);
  if (tableRate === undefined) {
    throw createFieldError(
      'exchange_rate_required',
      'rateToBase',
      `The rate table has no ${currency} rate for ${date}; expected a manual rate.`,
    );
  }
  return tableRate;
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
