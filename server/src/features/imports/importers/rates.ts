import Big from 'big.js';
import { isCurrencyCode } from '../parsing/regions.ts';
import { EXCHANGE_RATE_RANGE, type RowReader } from '../parsing/rowReader.ts';
import { createRateKey, loadRates } from '../plan/rates.ts';
import { RowError } from '../rowError.ts';
import type { Importer } from './importer.ts';

type RateValues = { date: string; currency: string; rateToBase: string };

// Bounded, so that the quotient of two such values is within the range of a stored rate.
const UNITS_PER_EURO_RANGE = { ...EXCHANGE_RATE_RANGE, min: 1e-4, max: 1e7 };

/** The ECB's layout: a column per currency, in units per euro. */
function readEuroRates(reader: RowReader, date: string, currencies: string[]): RateValues[] {
  const { baseCurrency } = reader.format;
  const unitsPerEuro = new Map(
    currencies.map(code => [code, reader.readDecimal(code, UNITS_PER_EURO_RANGE)]),
  );
  unitsPerEuro.set('EUR', '1');
  const baseUnits = unitsPerEuro.get(baseCurrency);
  if (!baseUnits) {
    throw new RowError('rate_missing', 'currency', baseCurrency, 'a rate for the base currency');
  }
  return [...unitsPerEuro].flatMap(([currency, units]) => {
    if (units === null || currency === baseCurrency) {
      return [];
    }
    const rateToBase = new Big(baseUnits)
      .div(units)
      .round(EXCHANGE_RATE_RANGE.fractionDigits)
      .toFixed();
    return [{ date, currency, rateToBase }];
  });
}

export const rateImporter: Importer<RateValues> = {
  readRow(reader) {
    const { baseCurrency, columnIndexes } = reader.format;
    const date = reader.readDate('date') ?? reader.refuseEmptyField('date');
    const currencyColumns = [...columnIndexes.keys()].filter(isCurrencyCode);
    if (currencyColumns.length > 0 && !columnIndexes.has('currency')) {
      return readEuroRates(reader, date, currencyColumns);
    }
    const currency = reader.readCurrency('currency') ?? reader.refuseEmptyField('currency');
    if (currency === baseCurrency) {
      reader.refuseField('invalid_value', 'currency', `a currency other than ${baseCurrency}`);
    }
    const rateToBase =
      reader.readDecimal('rateToBase', EXCHANGE_RATE_RANGE) ??
      reader.refuseEmptyField('rateToBase');
    return { date, currency, rateToBase };
  },

  async loadPlanner(plan) {
    const rates = await loadRates(plan);
    return {
      planRecord(rate) {
        const key = createRateKey(rate.currency, rate.date);
        if (rates.has(key)) {
          return 'duplicate';
        }
        rates.set(key, rate.rateToBase);
        plan.addRow('exchange_rates', rate);
        return 'new';
      },
    };
  },
};
