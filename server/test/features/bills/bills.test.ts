import { expect, test } from 'vitest';
import { buildBill, createBill, createExpense, createProjectBill } from '../../factories/bills.ts';
import { createProject } from '../../factories/projects.ts';
import { createExchangeRate } from '../../factories/rates.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';

function getSuppliers(response) {
  return response.body.items.map(bill => bill.supplier);
}

test('a new bill is unpaid, in the base currency and without splits', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/bills', buildBill({ amount: '124', vatPct: '24' }));

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    amount: '124.00',
    net: '100.00',
    currency: 'EUR',
    paidDate: null,
    splits: [],
  });
});

test.each([
  ['amount', { amount: '0' }],
  ['amount', { amount: '10.50', currency: 'JPY', rateToBase: '0.006' }],
  ['dueDate', { dueDate: '2027-01-10' }],
])('an invalid %s in %j is refused by name', async (field, fields) => {
  const manager = await createWorkspace();

  const response = await manager.post('/bills', buildBill(fields));

  expect(response.status).toBe(400);
  expect(getErrorFields(response)).toEqual([field]);
});

test('a foreign bill without any rate asks for a manual one', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/bills', buildBill({ currency: 'USD' }));

  expect(response.body.code).toBe('exchange_rate_required');
});

test('a foreign bill keeps the rate of its entry when the table changes', async () => {
  const manager = await createWorkspace();
  await createExchangeRate(manager, { currency: 'USD', date: '2027-01-11', rateToBase: '0.8' });
  const bill = await createBill(manager, { currency: 'USD' });
  await createExchangeRate(manager, { currency: 'USD', date: '2027-01-11', rateToBase: '0.9' });

  const response = await manager.patch(`/bills/${bill.id}`, { amount: '10' });

  expect(response.body.rateToBase).toBe('0.8');
});

test('pages list every bill once, newest first', async () => {
  const manager = await createWorkspace();
  await createBill(manager, { supplier: 'Second', date: '2027-01-02' });
  await createBill(manager, { supplier: 'First', date: '2027-01-01' });
  await createBill(manager, { supplier: 'Third', date: '2027-01-03' });

  const firstPage = await manager.get('/bills?limit=2');
  const secondPage = await manager.get(`/bills?limit=2&cursor=${firstPage.body.nextCursor}`);

  expect([firstPage, secondPage].flatMap(getSuppliers)).toEqual(['Third', 'Second', 'First']);
});

test('only an unpaid bill past its due date is overdue', async () => {
  const manager = await createWorkspace();
  const lateDates = { date: '2027-01-01', dueDate: '2027-01-10' };
  await createBill(manager, { supplier: 'Late', ...lateDates });
  await createBill(manager, { supplier: 'Paid', ...lateDates, paidDate: '2027-01-11' });
  await createBill(manager, { supplier: 'Due today', dueDate: '2027-01-11' });

  const response = await manager.get('/bills?status=overdue');

  expect(getSuppliers(response)).toEqual(['Late']);
});

test("a month's summary adds its bills and expenses in the base currency", async () => {
  const manager = await createWorkspace();
  await createBill(manager, { amount: '124', vatPct: '24', paidDate: '2027-01-11' });
  await createExpense(manager, { amount: '50', currency: 'USD', rateToBase: '0.8' });
  await createBill(manager, { date: '2026-12-31' });

  const response = await manager.get('/bills/summary?from=2027-01-01&to=2027-01-31');

  expect(response.body).toMatchObject({
    count: 2,
    net: '140.00',
    total: '164.00',
    unpaidTotal: '40.00',
  });
});

test("a project's summary adds only its share of each bill", async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  await createBill(manager, {
    splits: [{ projectId: project.id, amount: '100' }, { amount: '200' }],
  });

  const response = await manager.get(`/bills/summary?projectId=${project.id}`);

  expect(response.body).toMatchObject({ count: 1, net: '100.00' });
});

test('a stored bill locks the base currency', async () => {
  const manager = await createWorkspace();
  await createBill(manager);

  const response = await manager.patch('/workspace', { baseCurrency: 'SEK' });

  expect(response.body.code).toBe('base_currency_locked');
});

test('an account whose project has a split is not deletable', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  await createProjectBill(manager, project);

  const response = await manager.get(`/accounts/${project.accountId}/usage`);

  expect(response.body.isDeletable).toBe(false);
});
