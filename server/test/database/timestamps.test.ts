import { expect, test } from 'vitest';
import { convertTimestampToIso } from '../../src/database/timestamps.ts';

test.each([
  ['2027-01-11 09:30:00+00', '2027-01-11T09:30:00.000Z'],
  ['2027-01-11 09:30:00.25+00', '2027-01-11T09:30:00.250Z'],
  ['2027-01-11 09:30:00.999999+00', '2027-01-11T09:30:00.999Z'],
  ['2027-01-11 01:30:00+02', '2027-01-10T23:30:00.000Z'],
])('the timestamp %s becomes %s', (text, expected) => {
  expect(convertTimestampToIso(text)).toBe(expected);
});
