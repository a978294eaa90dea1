import { isExists } from 'date-fns/isExists';
import type { DateOrder } from '../../../domain/imports.ts';

const MONTH_LOCALES = ['en', 'de', 'fi', 'sv', 'nb', 'nl', 'fr', 'es', 'it'];
const MONTH_COUNT = 12;
const NUMERIC_DATE = /^(\d{1,4})\s?([-/. ])\s?(\d{1,2})\s?\2\s?(\d{1,4})\.?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_DATE = /^\d{5}$/;
const SERIAL_EPOCH_DATE = { year: 1899, monthIndex: 11, day: 30 };
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME_SUFFIX = /(?:^|T|,?\s+(?:at\s+)?)(\d{1,2}:\d{2}.*)$/;
// A two-digit year below this one is in the 21st century.
const CENTURY_PIVOT_YEAR = 70;

function listMonthNames(locale: string, month: 'long' | 'short'): [string, number][] {
  const format = new Intl.DateTimeFormat(locale, { month, day: 'numeric', timeZone: 'UTC' });
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const parts = format.formatToParts(Date.UTC(2000, index));
    const name = parts.find(part => part.type === 'month')?.value ?? '';
    return [name.toLowerCase().replace('.', ''), index + 1];
  });
}

const MONTHS_BY_NAME = new Map(
  MONTH_LOCALES.flatMap(locale => [
    ...listMonthNames(locale, 'long'),
    ...listMonthNames(locale, 'short'),
  ]),
);

function buildDate(
  yearText = '',
  month: string | number = '',
  day: string | number = '',
): string | undefined {
  const century = Number(yearText) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  if (!/^(19|20|21)\d\d$/.test(year) || !isExists(Number(year), Number(month) - 1, Number(day))) {
    return undefined;
  }
  return [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
}

/** Converts a spreadsheet's day count. */
function parseSerialDate(text: string): string {
  const { year, monthIndex, day } = SERIAL_EPOCH_DATE;
  return new Date(Date.UTC(year, monthIndex, day + Number(text))).toISOString().slice(0, 10);
}

function parseNamedDate(text: string): string | undefined {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const month = words.map(word => MONTHS_BY_NAME.get(word)).find(Boolean);
  const [first = '', second, ...surplus] = text.match(/\d+/g) ?? [];
  if (!month || surplus.length > 0) {
    return undefined;
  }
  return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** Splits `2026-12-01 09:05` into its date and its time of day. Either may be empty. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const match = TIME_SUFFIX.exec(text);
  const dateText = text.slice(0, match?.index).replace(WEEKDAY_PREFIX, '');
  return { dateText, timeText: match?.[1] ?? '' };
}

/** Returns `YYYY-MM-DD`. `order` applies to numeric dates that do not start with a full year. */
export function parseDate(dateText: string, order: DateOrder): string | undefined {
  if (SERIAL_DATE.test(dateText)) {
    return parseSerialDate(dateText);
  }
  const separatedText = dateText.replace(COMPACT_DATE, '$1-$2-$3');
  const [, first, , second, third] = NUMERIC_DATE.exec(separatedText) ?? [];
  if (!first) {
    return parseNamedDate(dateText);
  }
  if (first.length === 4 || order === 'ymd') {
    return buildDate(first, second, third);
  }
  return order === 'dmy' ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** The order that `dateText` proves, as `18/12/2026` does, if any. */
export function inferDateOrder(dateText: string): DateOrder | undefined {
  const dayFirstDate = parseDate(dateText, 'dmy');
  if (Boolean(dayFirstDate) === Boolean(parseDate(dateText, 'mdy'))) {
    return undefined;
  }
  return dayFirstDate ? 'dmy' : 'mdy';
}

/** True when the order changes the date. A date with dots is day first wherever it is written. */
export function isAmbiguousDate(dateText: string): boolean {
  return !dateText.includes('.') && parseDate(dateText, 'dmy') !== parseDate(dateText, 'mdy');
}
