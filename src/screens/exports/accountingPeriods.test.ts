import { getPeriod, getPeriodName } from './accountingPeriods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastQuarter', '2027-01-11', '2026-10-01', '2026-12-31'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
] as const)('%s on %s runs from %s to %s', (name, today, from, to) => {
  expect(getPeriod(name, today)).toEqual({ from, to });
});

test('a range that matches no option is custom', () => {
  expect(getPeriodName({ from: '2027-01-01', to: '2027-01-15' }, '2027-01-11')).toBe('custom');
});
