import sql from 'sql-template-tag';
import { addDaysToDate } from '../../../domain/periods.ts';
import { MAX_RATE_AGE_DAYS } from '../../../domain/rates.ts';
import { RowError } from '../rowError.ts';
import type { ImportPlan } from './plan.ts';

/** The file's own rate, else the rate table's for `date`. Throws a `RowError` without either. */
export type RateResolver = (currency: string, date: string, fileRate?: string | null) => string;

export function createRateKey(currency: string, date: string): string {
  return `${currency} ${date}`;
}

/** The rate table, by `createRateKey`. */
export async function loadRates({ transaction }: ImportPlan): Promise<Map<string, string>> {
  const rows = await transaction.queryRows<{ currency: string; date: string; rateToBase: string }>(
    sql`SELECT currency, date, rate_to_base FROM exchange_rates`,
  );
  return new Map(rows.map(row => [createRateKey(row.currency, row.date), row.rateToBase]));
}

export async function loadRateResolver(plan: ImportPlan): Promise<RateResolver> {
  const rates = await loadRates(plan);
  return (currency, date, fileRate) => {
    if (currency === plan.transaction.baseCurrency) {
      return '1';
    }
    for (let ageDays = 0; ageDays <= MAX_RATE_AGE_DAYS; ageDays += 1) {
      const rate = fileRate ?? rates.get(createRateKey(currency, addDaysToDate(date, -ageDays)));
      if (rate) {
        return rate;
      }
    }
    throw new RowError('rate_missing', 'currency', currency, `a currency with a rate for ${date}`);
  };
}
