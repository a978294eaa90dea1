import { formatAmountInput } from './amountInput';

test.each([
  ['13328.10', '13328.10'],
  ['105.00', '105'],
  ['0.123456', '0.123456'],
  [undefined, ''],
])('the amount %s is edited as "%s"', (amount, expectedText) => {
  expect(formatAmountInput(amount)).toBe(expectedText);
});
