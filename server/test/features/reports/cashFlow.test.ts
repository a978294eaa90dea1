import { expect, test } from 'vitest';
import { createBill } from '../../factories/bills.ts';
import {
  createInvoice,
  createPayment,
  createSentInvoice,
  scheduleInvoice,
} from '../../factories/invoices.ts';
import {
  createFixedCost,
  getReport,
  listCells,
  setOpeningBalance,
} from '../../factories/reports.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

async function listMovements(client) {
  const report = await getReport(client, 'cash-flow');
  return listCells(report).map(({ date, amount }) => [date, amount]);
}

async function listClosingBalances(client, query) {
  const { chart } = await getReport(client, 'cash-flow', query);
  return chart.bars.map(bar => bar.closingBalance);
}

test('a partial payment counts on its date and the rest on the due date', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager, { dueDate: '2027-02-10' });
  await createPayment(manager, invoice, { amount: '100' });

  expect(await listMovements(manager)).toEqual([
    ['2027-01-11', '100.00'],
    ['2027-02-10', '148.00'],
  ]);
});

test('an overdue invoice is expected today', async () => {
  const manager = await createWorkspace();
  await createSentInvoice(manager, { dueDate: '2027-01-20' });
  setClock('2027-02-03T10:00:00.000Z');

  expect(await listMovements(manager)).toEqual([['2027-02-03', '248.00']]);
});

test('a scheduled invoice is expected with VAT after its payment term', async () => {
  const manager = await createWorkspace();
  await scheduleInvoice(manager, await createInvoice(manager), '2027-02-20');

  expect(await listMovements(manager)).toEqual([['2027-03-06', '248.00']]);
});

test('a bill counts on its paid date, else on its due date', async () => {
  const manager = await createWorkspace();
  await createBill(manager, { amount: '10', dueDate: '2027-03-01', paidDate: '2027-01-11' });
  await createBill(manager, { amount: '20', dueDate: '2027-03-01' });

  expect(await listMovements(manager)).toEqual([
    ['2027-01-11', '-10.00'],
    ['2027-03-01', '-20.00'],
  ]);
});

test('a fixed cost repeats on its day of the month until its end', async () => {
  const manager = await createWorkspace();
  await createFixedCost(manager, { start: '2026-12-31', end: '2027-03-31' });

  const movements = await listMovements(manager);

  expect(movements.map(([date]) => date)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('the running balance leaves out movements before the opening balance', async () => {
  const manager = await createWorkspace();
  await createFixedCost(manager, { start: '2026-12-05' });
  await setOpeningBalance(manager, '2027-01-10', '1500');

  const balances = await listClosingBalances(manager, { from: '2026-12-01', to: '2027-03-31' });

  expect(balances).toEqual([undefined, '1500.00', '500.00', '-500.00']);
});

test('the running balance includes movements before the period', async () => {
  const manager = await createWorkspace();
  await createFixedCost(manager, { start: '2026-11-05' });
  await setOpeningBalance(manager, '2026-11-01', '5000');

  const [balance] = await listClosingBalances(manager);

  expect(balance).toBe('2000.00');
});

test('a second opening balance replaces the first', async () => {
  const manager = await createWorkspace();
  await setOpeningBalance(manager, '2027-01-01', '100');

  await setOpeningBalance(manager, '2027-01-05', '-50');

  const { openingBalance } = await getBody(manager.get('/cash-plan'));
  expect(openingBalance).toMatchObject({ date: '2027-01-05', amount: '-50.00' });
});

test('an opening balance in the future is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/opening-balance', { date: '2027-01-12', amount: '1' });

  expect(getErrorFields(response)).toEqual(['date']);
});

test('changing a fixed cost keeps its other fields', async () => {
  const manager = await createWorkspace();
  const cost = await createFixedCost(manager);

  await manager.patch(`/fixed-costs/${cost.id}`, { amount: '1200' });

  const { fixedCosts } = await getBody(manager.get('/cash-plan'));
  expect(fixedCosts).toEqual([{ ...cost, amount: '1200.00' }]);
});

test('a fixed cost that ends before it starts is refused', async () => {
  const manager = await createWorkspace();
  const cost = await createFixedCost(manager);

  const response = await manager.patch(`/fixed-costs/${cost.id}`, { end: '2026-01-01' });

  expect(getErrorFields(response)).toEqual(['end']);
});

test('a deleted fixed cost leaves the cash flow', async () => {
  const manager = await createWorkspace();
  const cost = await createFixedCost(manager);

  await manager.delete(`/fixed-costs/${cost.id}`);

  expect(await listMovements(manager)).toEqual([]);
});
