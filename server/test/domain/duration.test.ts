import { expect, test } from 'vitest';
import { calculateMinutes, formatMinutes } from '../../src/domain/duration.ts';

test.each([
  ['2027-01-11T09:01:29Z', 1],
  ['2027-01-11T09:01:30Z', 2],
])('a period from 09:00 to %s rounds to %i minutes', (end, expectedMinutes) => {
  expect(calculateMinutes('2027-01-11T09:00:00Z', end)).toBe(expectedMinutes);
});

test('formatted minutes have two digits', () => {
  expect(formatMinutes(65)).toBe('1:05');
});
