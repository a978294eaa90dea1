import { expect, test } from 'vitest';
import { calculateDocumentTotals } from '../../src/domain/totals.ts';

function createLine(qty, unitPrice, vatPct = '0') {
  return { qty, unitPrice, vatPct };
}

test.each([
  ['VAT is rounded per line', Array(3).fill(createLine('1', '10.10', '24')), 'EUR', '37.56'],
  ['a tie rounds up', [createLine('0.5', '2.01')], 'EUR', '1.01'],
  ['a negative tie rounds away from zero', [createLine('-0.5', '2.01')], 'EUR', '-1.01'],
  ['VAT is taken from the rounded net', [createLine('1.5', '33.33', '24')], 'EUR', '62.00'],
  [
    'a negative line reduces net and VAT',
    [createLine('2', '100', '24'), createLine('1', '-50', '24')],
    'EUR',
    '186.00',
  ],
  ['yen round to whole units', [createLine('3', '333', '10')], 'JPY', '1099'],
])('%s', (_title, lines, currency, expectedTotal) => {
  expect(calculateDocumentTotals(lines, currency).total).toBe(expectedTotal);
});

test('equal VAT rates share a subtotal whatever their spelling', () => {
  const lines = [createLine('1', '100', '24'), createLine('1', '100', '24.0')];

  const { vatSubtotals } = calculateDocumentTotals(lines, 'EUR');

  expect(vatSubtotals).toEqual([{ vatPct: '24', net: '200.00', vat: '48.00' }]);
});
