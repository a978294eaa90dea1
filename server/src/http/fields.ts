import { z } from 'zod';
import { decodeCursor } from '../database/paging.ts';
import {
  MAX_INTEGER_DIGITS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_SIZE,
  MAX_PAYMENT_TERM_DAYS,
} from '../domain/limits.ts';

// Field schemas for requests. Response schemas use plain `z.string()`, which is cheaper to check.

const DEFAULT_PAGE_SIZE = 50;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function createTextField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Text must not contain the NUL character.');
}

function createDecimalField(fractionDigits: number, sign: 'signed' | 'unsigned'): z.ZodString {
  const signPattern = sign === 'signed' ? '-?' : '';
  return z
    .string()
    .regex(
      new RegExp(`^${signPattern}\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${fractionDigits}})?$`),
      {
        message: `Expected a decimal string (${sign}) with at most ${MAX_INTEGER_DIGITS} integer and ${fractionDigits} fraction digits.`,
        abort: true,
      },
    );
}

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

const YEAR_MESSAGE = 'Expected a year from 1900 to 2199.';

export const idField = z.uuid().toLowerCase();
export const shortTextField = createTextField(MAX_NAME_LENGTH);
export const nameField = shortTextField.min(1);
export const noteField = createTextField(MAX_NOTE_LENGTH);
export const emailField = z.string().trim().toLowerCase().max(254).check(z.email());
export const dateField = z.iso.date().refine(isSupportedYear, YEAR_MESSAGE);
export const monthField = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM.')
  .refine(isSupportedYear, YEAR_MESSAGE);
/** Accepts any UTC offset and normalizes to UTC, so that parsed instants compare as strings. */
export const instantField = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, YEAR_MESSAGE)
  .transform(instant => new Date(instant).toISOString());
export const amountField = createDecimalField(2, 'unsigned');
export const signedAmountField = createDecimalField(2, 'signed');
/** A quantity or unit price. */
export const quantityField = createDecimalField(6, 'signed');
export const hoursField = createDecimalField(2, 'unsigned');
export const percentField = createDecimalField(4, 'unsigned').refine(
  percent => Number(percent) <= 100,
  'Expected at most 100.',
);
export const exchangeRateField = createDecimalField(12, 'unsigned').refine(
  rate => Number(rate) > 0,
  'Expected a rate above 0.',
);
export const currencyField = z
  .string()
  .refine(code => CURRENCY_CODES.has(code), 'Expected an ISO 4217 currency code such as EUR.');
export const countryField = z.string().regex(/^[A-Z]{2}$/, 'Expected an ISO 3166 code such as FI.');
export const timeZoneField = shortTextField.refine(isTimeZone, 'Expected an IANA time zone.');
export const paymentTermDaysField = z.int().min(0).max(MAX_PAYMENT_TERM_DAYS);
/** A boolean in a query string. */
export const booleanParameter = z.stringbool();

export const idParamsSchema = z.object({ id: idField });

/** Query parameters that every list accepts. Extend it with the list's filters. */
export const listQuerySchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().transform(decodeCursor).optional(),
  search: shortTextField.optional(),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
