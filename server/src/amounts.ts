import Big from 'big.js';
import { getFractionDigits, roundAmount } from './domain/money.ts';
import { InvalidFieldError } from './errors.ts';

/** Returns `amount` with the fraction digits of `currency`, and refuses one that has more. */
export function normalizeAmount(amount: string, currency: string, field = 'amount'): string {
  const roundedAmount = roundAmount(amount, currency);
  if (!new Big(roundedAmount).eq(amount)) {
    const message = `Expected at most ${getFractionDigits(currency)} fraction digits in ${currency}.`;
    throw new InvalidFieldError(field, message);
  }
  return roundedAmount;
}
