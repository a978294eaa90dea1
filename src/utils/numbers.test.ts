import { parseDecimal } from './numbers';

test.each([
  ['80,50', ',', '80.5'],
  ['80,50', '.', '80.5'],
  ['80.50', ',', '80.5'],
  ['1 234,50', ',', '1234.5'],
  ['1,234.50', '.', '1234.5'],
  ['1.234,50', ',', '1234.5'],
  ['1,234', ',', '1.234'],
  ['−5', '.', '-5'],
  ['.5', '.', '0.5'],
])('"%s" on a device with separator "%s" is %s', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

test.each(['1,234', '1,2,3', '1e5', 'ten', ''])(
  '"%s" is refused on a device with a decimal point',
  text => {
    expect(parseDecimal(text, '.')).toBeNull();
  },
);
