import { createScale, formatCompactNumber, stackValues } from './chartGeometry';

test('positive and negative values stack away from zero separately', () => {
  expect(stackValues([10, -4, 5, -1])).toEqual([
    { start: 0, end: 10 },
    { start: 0, end: -4 },
    { start: 10, end: 15 },
    { start: -4, end: -5 },
  ]);
});

test('the ticks are round values that enclose the data', () => {
  expect(createScale([67_000], 100).ticks).toEqual([0, 20_000, 40_000, 60_000, 80_000]);
});

test('negative values move the zero line up from the bottom', () => {
  const scale = createScale([-20, 60], 100);

  expect([60, 0, -20].map(scale.getOffset)).toEqual([0, 75, 100]);
});

test('a chart of zeros keeps the zero line at the bottom', () => {
  expect(createScale([0, 0], 100).getOffset(0)).toBe(100);
});

test.each([
  [950, '950'],
  [1250, '1.3k'],
  [-62_000, '-62k'],
  [1_200_000, '1.2M'],
])('%d is abbreviated as %s', (value, expectedText) => {
  expect(formatCompactNumber(value)).toBe(expectedText);
});
