import Big from 'big.js';
import { expect, test } from 'vitest';
import { parseDate } from '../../../src/features/imports/parsing/dates.ts';
import { parseNumber } from '../../../src/features/imports/parsing/numbers.ts';
import {
  createInstantConverter,
  parseDurationSeconds,
} from '../../../src/features/imports/parsing/times.ts';

test.each([
  ['1.234,50', '1234.5'],
  ['1,234.50', '1234.5'],
  ['1 234,50 €', '1234.5'],
  ["CHF 1'234.50", '1234.5'],
  ['1.234.567', '1234567'],
  ['0,125', '0.125'],
  ['(12.00)', '-12'],
  ['1.5E+3', '1500'],
])('the number %s is read as %s', (text, expected) => {
  expect(new Big(parseNumber(text)).toFixed()).toBe(expected);
});

test.each(['12 apples', '1.2.3', '1,2.50', '.'])('%s is not a number', text => {
  expect(parseNumber(text)).toBeUndefined();
});

test.each([
  '2027-02-03',
  '2027/2/3',
  '3.2.2027',
  '03/02/27',
  '3 February 2027',
  'Feb 3rd, 2027',
  '03-Feb-27',
  '20270203',
  '46421',
])('the date %s is 3 February 2027 in day-first order', text => {
  expect(parseDate(text, 'dmy')).toBe('2027-02-03');
});

test('30 February is not a date', () => {
  expect(parseDate('2027-02-30', 'dmy')).toBeUndefined();
});

test.each(['1:30', '01:30:00', '90m', '1h 30m', '1,5 h'])(
  'the duration %s is 5400 seconds',
  text => {
    expect(parseDurationSeconds(text)).toBe(5400);
  },
);

test('a local time after the change to summer time takes the new offset', () => {
  const convertToInstant = createInstantConverter('Europe/Helsinki');

  const instant = convertToInstant('2026-03-29', { secondsOfDay: 12 * 3600 });

  expect(new Date(instant).toISOString()).toBe('2026-03-29T09:00:00.000Z');
});
