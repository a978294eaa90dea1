import { expect, test } from 'vitest';
import { runWriteTransaction, getSystemActor } from '../../src/database/transaction.ts';
import { resolveRateToBase } from '../../src/features/rates/queries.ts';
import { createExchangeRate } from '../factories/rates.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';

async function resolveRate(client, fields = {}) {
  const workspace = await getSystemActor(dependencies, client.workspace.id);
  const actor = { ...workspace, role: client.member.role, memberId: client.member.id };
  return runWriteTransaction(dependencies, actor, transaction =>
    resolveRateToBase(transaction, { currency: 'USD', date: '2027-01-11', ...fields }),
  );
}

async function listRates(client) {
  return (await getBody(client.get('/exchange-rates'))).items;
}

test('the rates of a date are the latest on or before it', async () => {
  const manager = await createWorkspace();
  await createExchangeRate(manager, { date: '2027-01-07', rateToBase: '0.89' });
  await createExchangeRate(manager, { date: '2027-01-08', rateToBase: '0.90' });
  await createExchangeRate(manager, { date: '2027-01-11', rateToBase: '0.91' });

  const response = await manager.get('/rates?date=2027-01-10');

  expect(response.body).toEqual({
    date: '2027-01-10',
    baseCurrency: 'EUR',
    rates: { USD: '0.90' },
  });
});

test.each([
  ['2027-01-04', { USD: '0.90' }],
  ['2027-01-03', {}],
])('on 2027-01-11 a rate from %s gives %j', async (date, expectedRates) => {
  const manager = await createWorkspace();
  await createExchangeRate(manager, { date });

  const response = await manager.get('/rates');

  expect(response.body.rates).toEqual(expectedRates);
});

test('a second rate for the same currency and date replaces the first', async () => {
  const manager = await createWorkspace();
  const rate = await createExchangeRate(manager);

  await createExchangeRate(manager, { rateToBase: '0.95' });

  expect(await listRates(manager)).toEqual([{ ...rate, rateToBase: '0.95' }]);
});

test('moving a rate to a date that has one is refused on the date field', async () => {
  const manager = await createWorkspace();
  await createExchangeRate(manager);
  const rate = await createExchangeRate(manager, { date: '2027-01-08' });

  const response = await manager.patch(`/exchange-rates/${rate.id}`, { date: '2027-01-11' });

  expect(response.status).toBe(409);
  expect(getErrorFields(response)).toEqual(['date']);
});

test('the base currency cannot have a rate', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/exchange-rates', {
    currency: 'EUR',
    date: '2027-01-11',
    rateToBase: '2',
  });

  expect(getErrorFields(response)).toEqual(['currency']);
});

test('the rate table pages by date, newest first, then by currency', async () => {
  const manager = await createWorkspace();
  const olderRate = await createExchangeRate(manager, { currency: 'CHF', date: '2027-01-08' });
  const usdRate = await createExchangeRate(manager);
  await createExchangeRate(manager, { currency: 'NOK' });
  const firstPage = await getBody(manager.get('/exchange-rates?limit=1'));

  const response = await manager.get(`/exchange-rates?cursor=${firstPage.nextCursor}`);

  expect(response.body.items).toEqual([usdRate, olderRate]);
});

test('a record in the base currency has rate 1 even with a manual rate', async () => {
  const manager = await createWorkspace();

  const rate = await resolveRate(manager, { currency: 'EUR', rateToBase: '2' });

  expect(rate).toBe('1');
});

test("a record without a manual rate takes the table's", async () => {
  const manager = await createWorkspace();
  await createExchangeRate(manager);

  expect(await resolveRate(manager)).toBe('0.90');
});

test('a record without any rate is refused on the rateToBase field', async () => {
  const manager = await createWorkspace();

  await expect(resolveRate(manager)).rejects.toMatchObject({
    code: 'exchange_rate_required',
    fieldErrors: [{ field: 'rateToBase' }],
  });
});

test.each([
  ['finance', 1],
  ['sales', 0],
])('a manual rate from role %s adds %i rows to the table', async (role, expectedRowCount) => {
  const manager = await createWorkspace();

  await resolveRate(await addMember(manager, role), { rateToBase: '0.85' });

  expect(await listRates(manager)).toHaveLength(expectedRowCount);
});

test("a manual rate does not replace the table's rate of that day", async () => {
  const manager = await createWorkspace();
  const rate = await createExchangeRate(manager);

  await resolveRate(manager, { rateToBase: '0.85' });

  expect(await listRates(manager)).toEqual([rate]);
});

test("sending back the table's rate does not extend its validity", async () => {
  const manager = await createWorkspace();
  const rate = await createExchangeRate(manager, { date: '2027-01-05' });

  await resolveRate(manager, { rateToBase: '0.9' });

  expect(await listRates(manager)).toEqual([rate]);
});
