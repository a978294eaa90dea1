import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../../src/domain/money.ts';
import { allocateAmount, calculateNetAmount } from '../../src/domain/splits.ts';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const amountArbitrary = fc.integer({ min: 1, max: 1e9 }).map(cents => (cents / 100).toFixed(2));
const weightsArbitrary = fc.array(amountArbitrary, { minLength: 1, maxLength: 12 });

test('100.00 in three equal shares gives the extra cent to the first', () => {
  expect(allocateAmount('100.00', ['1', '1', '1'], 'EUR')).toEqual(['33.34', '33.33', '33.33']);
});

test('the extra cent goes to the largest remainder', () => {
  expect(allocateAmount('0.10', ['33', '33', '34'], 'EUR')).toEqual(['0.03', '0.03', '0.04']);
});

test('a currency without a minor unit is allocated in whole units', () => {
  expect(allocateAmount('1000', ['1', '1', '1'], 'JPY')).toEqual(['334', '333', '333']);
});

test('allocated amounts always sum to the total', () => {
  fc.assert(
    fc.property(amountArbitrary, weightsArbitrary, (amount, weights) => {
      expect(sumAmounts(allocateAmount(amount, weights, 'EUR')).toFixed(2)).toBe(amount);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the net amount excludes the VAT that the amount includes', () => {
  expect(calculateNetAmount('125.50', '25.5', 'EUR')).toBe('100.00');
});
