import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { MAX_RATE_AGE_DAYS } from '../../domain/rates.ts';
import { createFieldError } from '../../errors.ts';
import type { DailyRates, ExchangeRate, NewExchangeRate } from './schemas.ts';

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
