import { addRemainder, changeUnit, getRemainder, getShareValues, splitEvenly } from './shares';

const BILL = { amount: '300.00', currency: 'EUR' };

function buildDraft(unit, texts) {
  return { unit, shares: texts.map(text => ({ text })) };
}

function getTexts(draft) {
  return draft.shares.map(share => share.text);
}

test('shares of 100 and 150 leave 50 of a bill of 300', () => {
  expect(getRemainder(buildDraft('amount', ['100', '150']), BILL).toFixed()).toBe('50');
});

test('percentages that total 100 become amounts that total the bill', () => {
  const draft = buildDraft('percent', ['50', '50']);

  const amounts = getShareValues(draft, { ...BILL, amount: '0.99' }, 'amount');

  expect(amounts).toEqual(['0.50', '0.49']);
});

test('switching to percentages and back keeps the amounts', () => {
  const percentDraft = changeUnit(buildDraft('amount', ['100', '200']), BILL, 'percent');

  expect(getTexts(changeUnit(percentDraft, BILL, 'amount'))).toEqual(['100', '200']);
});

test('splitting evenly leaves an invoiced share unchanged', () => {
  const shares = [{ text: '200', invoiceId: 'invoice' }, { text: '' }, { text: '' }];

  expect(getTexts(splitEvenly({ unit: 'amount', shares }, BILL))).toEqual(['200', '50', '50']);
});

test('a negative remainder reduces the share that absorbs it', () => {
  const draft = buildDraft('amount', ['100', '250']);

  expect(getTexts(addRemainder(draft, BILL, draft.shares[1]))).toEqual(['100', '200']);
});
