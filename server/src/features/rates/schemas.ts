import { z } from 'zod';
import { currencyField, dateField, exchangeRateField, listQuerySchema } from '../../http/fields.ts';

export const exchangeRateSchema = z
  .object({ id: z.string(), currency: z.string(), date: z.string(), rateToBase: z.string() })
  .meta({ id: 'ExchangeRate' });

export const dailyRatesSchema = z
  .object({ date: z.string(), baseCurrency: z.string(), rates: z.record(z.string(), z.string()) })
  .meta({ id: 'DailyRates' });

export const dailyRatesQuerySchema = z.strictObject({ date: dateField.optional() });

export const newExchangeRateSchema = z.strictObject({
  currency: currencyField,
  date: dateField,
  rateToBase: exchangeRateField,
});

export const exchangeRateChangesSchema = newExchangeRateSchema.partial();

export const exchangeRateListQuerySchema = listQuerySchema.extend({
  currency: currencyField.optional(),
});

export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
export type DailyRates = z.infer<typeof dailyRatesSchema>;
export type NewExchangeRate = z.infer<typeof newExchangeRateSchema>;
export type ExchangeRateChanges = z.infer<typeof exchangeRateChangesSchema>;
export type ExchangeRateListQuery = z.infer<typeof exchangeRateListQuerySchema>;
