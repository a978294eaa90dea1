import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertMinutesToQuantity,
  convertQuantityToMinutes,
  formatQuantity,
} from '../../src/domain/quantity.ts';

test.each([
  { qty: '0.833333', unit: 'hour', expected: '0:50 h' },
  { qty: '-1.5', unit: 'hour', expected: '-1:30 h' },
  { qty: '0.83', unit: 'hour', expected: '0.83 h' },
  { qty: '1.000000', unit: 'day', expected: '1 day' },
  { qty: '2.5', unit: 'month', expected: '2.5 months' },
  { qty: '3', unit: 'piece', expected: '3' },
])('$qty of unit $unit is formatted as $expected', ({ expected, ...line }) => {
  expect(formatQuantity(line)).toBe(expected);
});

test('whole minutes survive the conversion to a quantity and back', () => {
  const roundTrip = fc.property(
    fc.integer({ min: 1, max: 10_000_000 }),
    minutes => convertQuantityToMinutes(convertMinutesToQuantity(minutes)) === minutes,
  );

  fc.assert(roundTrip, { seed: 1 });
});
