import Big from 'big.js';
import { expect, test } from 'vitest';
import { roundAmount, sumAmounts } from '../../src/domain/money.ts';
import { createBill } from '../factories/bills.ts';
import { createDeal, listSalesStages } from '../factories/deals.ts';
import {
  buildLine,
  createCreditNote,
  createPayment,
  createRecurringInvoice,
  createSentInvoice,
} from '../factories/invoices.ts';
import { createProject } from '../factories/projects.ts';
import { createSentQuote } from '../factories/quotes.ts';
import { getReport, listCells } from '../factories/reports.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { createWorkspace, getBody } from '../support/clients.ts';
import { setClock } from '../support/testServer.ts';

const CURRENCIES = [
  { currency: 'EUR' },
  { currency: 'USD', rateToBase: '0.917431' },
  { currency: 'JPY', rateToBase: '0.006173' },
];
const LINES = [buildLine({ qty: '3', unitPrice: '3331' })];

/** Runs `createRecords` once per currency in a new workspace. */
async function createDashboard(createRecords) {
  const manager = await createWorkspace();
  for (const currencyFields of CURRENCIES) {
    await createRecords(manager, currencyFields);
  }
  return { manager, dashboard: await getBody(manager.get('/dashboard')) };
}

async function sumList(client, path, field) {
  const { items } = await getBody(client.get(path));
  expect(items).toHaveLength(CURRENCIES.length);
  return sumAmounts(
    items.map(row => roundAmount(new Big(row[field]).times(row.rateToBase), 'EUR')),
  );
}

async function createPartlyCreditedInvoice(manager, fields) {
  const invoice = await createSentInvoice(manager, { ...fields, lines: LINES });
  await createPayment(manager, invoice, { amount: '12000' });
  await createCreditNote(manager, invoice, { kind: 'write_off' });
}

test('revenue equals the paid invoices less the credit notes', async () => {
  const { manager, dashboard } = await createDashboard(createPartlyCreditedInvoice);

  const filter = 'paidFrom=2027-01-01&paidTo=2027-01-31';
  const invoiced = await sumList(manager, `/invoices?status=paid&${filter}`, 'net');
  const credited = await sumList(manager, `/credit-notes?${filter}`, 'net');

  expect(dashboard.revenue.net).toBe(invoiced.minus(credited).toFixed(2));
});

test('revenue equals the paid amount of the monthly report', async () => {
  const { manager, dashboard } = await createDashboard(createPartlyCreditedInvoice);

  const { totals } = await getReport(manager, 'income-by-month', { barKey: '2027-01' });

  expect(dashboard.revenue.net).toBe(totals.paid);
});

test("expenditure equals the month's bills", async () => {
  const { manager, dashboard } = await createDashboard((client, fields) =>
    createBill(client, { ...fields, amount: '9973', vatPct: '25.5' }),
  );

  const sum = await sumList(manager, '/bills?from=2027-01-01&to=2027-01-31', 'net');

  expect(dashboard.expenditure.net).toBe(sum.toFixed(2));
});

test('the overdue amount equals the overdue invoices', async () => {
  const dates = { issueDate: '2026-12-01', dueDate: '2026-12-15' };
  const { manager, dashboard } = await createDashboard((client, fields) =>
    createSentInvoice(client, { ...fields, ...dates, lines: LINES }),
  );

  const sum = await sumList(manager, '/invoices?status=overdue', 'balance');

  expect(dashboard.receivables.overdue.balance).toBe(sum.toFixed(2));
});

test('the pipeline value equals the weighted deals', async () => {
  const { manager, dashboard } = await createDashboard((client, fields) =>
    createDeal(client, { ...fields, value: '9973' }),
  );

  const [{ probability }] = await listSalesStages(manager);
  const { items } = await getBody(manager.get('/deals?status=open'));
  const total = sumAmounts(items.map(deal => new Big(deal.value).times(deal.rateToBase)));

  expect(dashboard.pipeline.value).toBe(total.times(probability).div(100).toFixed(2));
});

test('each forecast month equals the rows of its bar', async () => {
  const { manager, dashboard } = await createDashboard(async (client, fields) => {
    const project = await createProject(client, { ...fields, billRate: '97', end: '2027-04-30' });
    await createTimeEntry(client, { projectId: project.id, minutes: 50 });
    await createRecurringInvoice(client, { ...fields, lines: LINES });
  });

  const reports = await Promise.all(
    dashboard.forecast.map(({ month }) => getReport(manager, 'forecast', { barKey: month })),
  );
  const sums = reports.map(report => sumAmounts(listCells(report).map(cells => cells.net)));

  expect(dashboard.forecast.map(month => month.total)).toEqual(sums.map(sum => sum.toFixed(2)));
});

test('the amount ready to invoice equals the accounts of its list', async () => {
  const { manager, dashboard } = await createDashboard(async (client, fields) => {
    const project = await createProject(client, { ...fields, billRate: '97' });
    await createTimeEntry(client, { projectId: project.id, minutes: 50 });
  });

  const { items } = await getBody(manager.get('/uninvoiced-work/accounts?until=2027-01-11'));

  expect(items).toHaveLength(CURRENCIES.length);
  expect(dashboard.readyToInvoice.net).toBe(sumAmounts(items.map(row => row.baseNet)).toFixed(2));
});

test('the open quotes equal their list, which omits an expired quote', async () => {
  const manager = await createWorkspace();
  await createSentQuote(manager, { validUntil: '2027-01-11' });
  const openQuote = await createSentQuote(manager, { validUntil: '2027-01-12' });
  setClock('2027-01-12T10:00:00Z');

  const { quotes } = await getBody(manager.get('/dashboard'));
  const { items } = await getBody(manager.get('/quotes?open=true'));

  expect(items).toMatchObject([{ id: openQuote.id, net: quotes.openNet }]);
});
