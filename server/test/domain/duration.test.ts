import { expect, test } from 'vitest';
import { calculateMinutes, formatMinutes, parseDuration } from '../../src/domain/duration.ts';

test.each(['1:30', '1,5', '1.5', '90m', '90 min', '1h 30m', '1.5h', ' 1:30 '])(
  '"%s" parses as 90 minutes',
  text => {
    expect(parseDuration(text)).toBe(90);
  },
);

test.each(['', 'abc', '-1', '1:75', '1:2:3', '1.5.2'])('"%s" is not a duration', text => {
  expect(parseDuration(text)).toBeNull();
});

test.each([
  ['2027-01-11T09:01:29Z', 1],
  ['2027-01-11T09:01:30Z', 2],
])('a period from 09:00 to %s rounds to %i minutes', (end, expectedMinutes) => {
  expect(calculateMinutes('2027-01-11T09:00:00Z', end)).toBe(expectedMinutes);
});

test('formatted minutes have two digits', () => {
  expect(formatMinutes(65)).toBe('1:05');
});
