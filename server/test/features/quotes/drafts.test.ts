import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import { createDeal } from '../../factories/deals.ts';
import { buildLine } from '../../factories/documents.ts';
import {
  createApprovedQuote,
  createPendingQuote,
  createQuote,
  createRejectedQuote,
  createSentQuote,
} from '../../factories/quotes.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

test('a new quote is a numbered draft that is valid for 30 days', async () => {
  const manager = await createWorkspace();

  const quote = await createQuote(manager);

  expect(quote).toMatchObject({ number: 'Q-0001', status: 'draft', validUntil: '2027-02-10' });
});

test("a deleted quote's number is not reused", async () => {
  const manager = await createWorkspace();
  const { id } = await createQuote(manager);
  await getBody(manager.delete(`/quotes/${id}`));

  const quote = await createQuote(manager);

  expect(quote.number).toBe('Q-0002');
});

test.each([
  ['37.56', Array(3).fill({ unitPrice: '10.10', vatPct: '24' })],
  ['1.01', [{ qty: '0.5', unitPrice: '2.01' }]],
  ['62.00', [{ qty: '1.5', unitPrice: '33.33', vatPct: '24' }]],
  [
    '186.00',
    [
      { qty: '2', vatPct: '24' },
      { unitPrice: '-50', vatPct: '24' },
    ],
  ],
])('rounding per line gives a total of %s', async (expectedTotal, lines) => {
  const manager = await createWorkspace();

  const quote = await createQuote(manager, { lines: lines.map(buildLine) });

  expect(quote.total).toBe(expectedTotal);
});

test("a quote takes its deal's currency and rate", async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager, { currency: 'JPY', rateToBase: '0.006' });
  const lines = [buildLine({ qty: '3', unitPrice: '333', vatPct: '10' })];

  const quote = await createQuote(manager, { dealId: deal.id, lines });

  expect(quote).toMatchObject({ currency: 'JPY', rateToBase: '0.006', total: '1099' });
});

test("a line without VAT takes the account's", async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { defaultVatPct: '14' });
  const deal = await createDeal(manager, { accountId: account.id });

  const quote = await createQuote(manager, {
    dealId: deal.id,
    lines: [buildLine({ vatPct: undefined })],
  });

  expect(quote.total).toBe('114.00');
});

test.each([
  ['pending', createPendingQuote],
  ['approved', createApprovedQuote],
  ['rejected', createRejectedQuote],
])('editing a %s quote returns it to draft with a new revision', async (_status, createSample) => {
  const manager = await createWorkspace();
  const { id } = await createSample(manager);

  const response = await manager.patch(`/quotes/${id}`, { coverLetter: 'Hello' });

  expect(response.body).toMatchObject({ status: 'draft', revision: 2 });
});

test('saving an approved quote unchanged keeps its approval', async () => {
  const manager = await createWorkspace();
  const { id } = await createApprovedQuote(manager);

  const response = await manager.patch(`/quotes/${id}`, { lines: [buildLine()] });

  expect(response.body).toMatchObject({ status: 'approved', revision: 1 });
});

test("editing a rejected quote keeps the manager's comment", async () => {
  const manager = await createWorkspace();
  const { id } = await createRejectedQuote(manager);

  const response = await manager.patch(`/quotes/${id}`, { coverLetter: 'Hello' });

  expect(response.body.comment).toBe('Too cheap');
});

test.each(['patch', 'delete'])('a sent quote refuses %s', async method => {
  const manager = await createWorkspace();
  const { id } = await createSentQuote(manager);

  const response = await manager[method](`/quotes/${id}`);

  expect(response.body.code).toBe('invalid_status');
});

test('a copy of a sent quote is a new draft with a new validity period', async () => {
  const manager = await createWorkspace();
  const source = await createSentQuote(manager, { coverLetter: 'Hello' });
  setClock('2027-01-15T10:00:00.000Z');

  const response = await manager.post(`/quotes/${source.id}/copy`);

  expect(response.body).toMatchObject({
    number: 'Q-0002',
    status: 'draft',
    coverLetter: 'Hello',
    total: '100.00',
    validUntil: '2027-02-14',
  });
});

test('the list pages from the newest quote', async () => {
  const manager = await createWorkspace();
  await createQuote(manager);
  await createQuote(manager);
  const firstPage = await getBody(manager.get('/quotes?limit=1'));

  const response = await manager.get(`/quotes?limit=1&cursor=${firstPage.nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ number: 'Q-0001' }], nextCursor: null });
});

test("a search finds a quote by its deal's title", async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager, { title: 'Loyalty programme' });
  const quote = await createQuote(manager, { dealId: deal.id });
  await createQuote(manager);

  const response = await manager.get('/quotes?search=LOYAL');

  expect(response.body.items).toMatchObject([{ id: quote.id }]);
});

test("a won deal's project takes its hours and fixed price from the approved quote", async () => {
  const manager = await createWorkspace();
  const lines = [buildLine({ qty: '40', unit: 'hour' }), buildLine({ unitPrice: '500' })];
  const { dealId } = await createApprovedQuote(manager, { lines });
  await createQuote(manager, { dealId });
  await getBody(manager.post(`/deals/${dealId}/win`));

  const response = await manager.post(`/deals/${dealId}/project`, { billingType: 'fixed' });

  expect(response.body).toMatchObject({ budgetHours: '40.00', fixedPrice: '4500.00' });
});
