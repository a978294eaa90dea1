import type { StringSchema } from 'yup';
import { createDecimalRule } from '../../utils/validation';

/** A rate above 0, or null when the field is empty. */
export function createRateRule(): StringSchema<string | null> {
  return createDecimalRule({ fractionDigits: 12 }).test(
    'positive',
    'Enter a rate above zero.',
    rate => rate === null || Number(rate) !== 0,
  );
}

/** The rule for `rateToBase` beside a `currency` field; it casts to 1 in the base currency. */
export function createRateToBaseRule(baseCurrency: string): StringSchema<string> {
  return createRateRule()
    .required('Enter the exchange rate.')
    .when('currency', { is: baseCurrency, then: rule => rule.transform(() => '1') });
}
