import { number, string, type NumberSchema, type StringSchema } from 'yup';
import {
  MAX_INTEGER_DIGITS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../server/src/domain/limits.ts';
import { parseDecimal } from './numbers';

// Rules for form fields. A field's value is the typed text; casting gives the API's value.
// Optional rules cast empty text to null. Add `.required(message)` to make one mandatory.

type OptionalTextRule = StringSchema<string | null>;

function convertEmptyToNull(text: string | null): string | null {
  return text === '' ? null : text;
}

export function createTextRule(): OptionalTextRule {
  return string()
    .trim()
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
    .transform(convertEmptyToNull)
    .nullable()
    .defined();
}

/** Long text; empty stays an empty string. */
export function createNoteRule(): StringSchema<string> {
  return string().trim().max(MAX_NOTE_LENGTH, 'Use at most 20,000 characters.').defined();
}

export function createEmailRule(): OptionalTextRule {
  return createTextRule().matches(/^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/, 'Enter a valid e-mail address.');
}

/** The value of a picker or a date field. */
export function createChoiceRule<
  Value extends string = string,
>(): StringSchema<NoInfer<Value> | null> {
  return string<Value>().nullable().defined();
}

interface DecimalRuleOptions {
  fractionDigits?: number;
  allowsNegative?: boolean;
  max?: number;
}

export function createDecimalRule(options: DecimalRuleOptions = {}): OptionalTextRule {
  const { fractionDigits = 2, allowsNegative = false, max = Infinity } = options;
  return string()
    .trim()
    .transform((text: string | null) => (text ? (parseDecimal(text) ?? 'invalid') : null))
    .nullable()
    .defined()
    .test((decimal, { createError }) => {
      const [integerPart = '', fractionPart = ''] = (decimal ?? '').replace('-', '').split('.');
      if (decimal === 'invalid') {
        return createError({ message: 'Enter a number, without thousands separators.' });
      }
      if (!allowsNegative && Number(decimal) < 0) {
        return createError({ message: 'Enter zero or more.' });
      }
      if (Number(decimal) > max) {
        return createError({ message: `Enter at most ${max}.` });
      }
      if (integerPart.length > MAX_INTEGER_DIGITS) {
        return createError({ message: 'This number is too large.' });
      }
      return (
        fractionPart.length <= fractionDigits ||
        createError({ message: `Use at most ${fractionDigits} decimals.` })
      );
    });
}

export function createPercentRule(): OptionalTextRule {
  return createDecimalRule({ fractionDigits: 4, max: 100 });
}

export function createIntegerRule(min: number, max: number): NumberSchema<number | null> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return number()
    .transform((value: number, text: unknown) => (text === '' ? null : value))
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .nullable()
    .defined();
}
