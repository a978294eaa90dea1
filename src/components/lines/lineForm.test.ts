import { calculateDocumentTotals } from '../../../server/src/domain/totals.ts';
import {
  changeUnit,
  createEmptyLine,
  createLineValues,
  LINES_RULE,
  parsePricedLine,
} from './lineForm';

function buildLine(fields) {
  const emptyLine = createEmptyLine({ vatPct: '0', vatExemptionReason: null });
  return { ...emptyLine, description: 'Design', unitPrice: '80', ...fields };
}

test('decimal commas give the same total as decimal points', () => {
  const line = buildLine({ qty: '1,5', unitPrice: '80,50', vatPct: '25,5' });

  const totals = calculateDocumentTotals(LINES_RULE.validateSync([line]), 'EUR');

  expect(totals.total).toBe('151.54');
});

test.each([
  ['1:30', '1.5'],
  ['0:50', '0.833333'],
  ['90m', '1.5'],
  ['-0:30', '-0.5'],
  ['0,83', '0.83'],
])('hours typed as %s are saved as %s', (qty, expectedQty) => {
  const [line] = LINES_RULE.validateSync([buildLine({ qty, unit: 'hour' })]);

  expect(line.qty).toBe(expectedQty);
});

test('a duration is refused for a unit other than hours', () => {
  const line = buildLine({ qty: '1:30', unit: 'day' });

  expect(LINES_RULE.isValidSync([line])).toBe(false);
});

test('a stored line of 50 minutes opens as 0:50', () => {
  const line = createLineValues(buildLine({ qty: '0.833333', unit: 'hour' }));

  expect(line.qty).toBe('0:50');
});

test('changing the unit keeps the quantity', () => {
  const line = changeUnit(buildLine({ qty: '1:30', unit: 'hour' }), 'day');

  expect(parsePricedLine(line).qty).toBe('1.5');
});

test('an unfinished number counts as zero in the live totals', () => {
  expect(parsePricedLine(buildLine({ unitPrice: '-' })).unitPrice).toBe('0');
});
