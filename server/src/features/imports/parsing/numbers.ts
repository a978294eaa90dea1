import type { DecimalSeparator } from '../../../domain/imports.ts';

// A sign or an accountant's parenthesis, a currency or unit on either side, and the digits.
const NUMBER_PATTERN =
  /^(?<before>[-+(]?(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})?[-+]?)(?<digits>[\d.,]*\d[.,]?)(?:e(?<exponent>[-+]?\d{1,2}))?(?<after>-?(?:\p{Sc}|[A-Z]{3}|kr\.?|%)?\)?)$/iu;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER = /^(\d*|[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3})$/;

function matchNumber(text: string): Partial<Record<string, string>> {
  return NUMBER_PATTERN.exec(text.replace(/[\s'’]/g, '').replace('−', '-'))?.groups ?? {};
}

/** True for `1.234`, which is either a fraction or a thousand. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_DIGITS.test(matchNumber(text).digits ?? '');
}

/** The decimal separator that `text` proves, if any. */
export function inferDecimalSeparator(text: string): DecimalSeparator | undefined {
  const { digits = '' } = matchNumber(text);
  const separators = digits.replace(/\d/g, '');
  if (!separators || AMBIGUOUS_DIGITS.test(digits)) {
    return undefined;
  }
  const isGroupingOnly = /^(\.{2,}|,{2,})$/.test(separators);
  return separators.endsWith('.') === isGroupingOnly ? ',' : '.';
}

/** Returns a decimal string. `fileSeparator` applies where `text` does not prove its own. */
export function parseNumber(
  text: string,
  fileSeparator: DecimalSeparator = '.',
): string | undefined {
  const { before, digits, exponent, after } = matchNumber(text);
  if (!digits) {
    return undefined;
  }
  const [integer = '', fraction = '', ...surplus] = digits.split(
    inferDecimalSeparator(text) ?? fileSeparator,
  );
  if (surplus.length > 0 || !GROUPED_INTEGER.test(integer) || !/^\d*$/.test(fraction)) {
    return undefined;
  }
  const sign = /[-(]/.test(`${before}${after}`) ? '-' : '';
  return `${sign}0${integer.replace(/\D/g, '')}.${fraction}0e${exponent ?? 0}`;
}
