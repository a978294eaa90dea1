import Big from 'big.js';

// ISO 4217 currencies whose minor unit is 0.
const CURRENCIES_WITHOUT_MINOR_UNIT = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

export function getFractionDigits(currency: string): number {
  return CURRENCIES_WITHOUT_MINOR_UNIT.has(currency) ? 0 : 2;
}

/** Rounds to the currency's minor unit, ties away from zero. */
export function roundAmount(amount: Big | string, currency: string): string {
  const fractionDigits = getFractionDigits(currency);
  return new Big(amount).round(fractionDigits, Big.roundHalfUp).toFixed(fractionDigits);
}

export function sumAmounts(amounts: readonly (Big | string)[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}
