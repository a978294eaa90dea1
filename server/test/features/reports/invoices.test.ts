import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import {
  buildLine,
  createCreditNote,
  createInvoice,
  createPayment,
  createSentInvoice,
} from '../../factories/invoices.ts';
import { getReport, listBarValues, listCells } from '../../factories/reports.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

const TWO_MONTHS = { from: '2027-01-01', to: '2027-02-28' };

async function createInvoicePaidInFebruary() {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  setClock('2027-02-03T10:00:00.000Z');
  await createPayment(manager, invoice);
  return manager;
}

test('receivables are grouped by the days since the due date', async () => {
  const manager = await createWorkspace();
  for (const dueDate of ['2027-01-11', '2026-12-12', '2026-12-11']) {
    await createSentInvoice(manager, { issueDate: '2026-12-01', dueDate });
  }

  const report = await getReport(manager, 'receivables');

  expect(listBarValues(report).flat()).toEqual(['248.00', '248.00', '248.00', '0.00', '0.00']);
});

test('receivables on a past day include an invoice that was paid later', async () => {
  const manager = await createInvoicePaidInFebruary();

  const report = await getReport(manager, 'receivables', { from: '2027-01-01', to: '2027-01-31' });

  expect(listCells(report)).toMatchObject([{ balance: '248.00', overdueDays: '6' }]);
});

test('an invoice counts as invoiced and as paid in different months', async () => {
  const manager = await createInvoicePaidInFebruary();

  const report = await getReport(manager, 'income-by-month', TWO_MONTHS);

  expect(listBarValues(report)).toEqual([
    ['200.00', '0.00'],
    ['0.00', '200.00'],
  ]);
});

test('a credit note lowers both amounts in its own month', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  await createPayment(manager, invoice);
  setClock('2027-02-03T10:00:00.000Z');
  await createCreditNote(manager, invoice);

  const report = await getReport(manager, 'income-by-month', TWO_MONTHS);

  expect(listBarValues(report)).toEqual([
    ['200.00', '200.00'],
    ['-200.00', '-200.00'],
  ]);
});

test('a draft is not invoiced', async () => {
  const manager = await createWorkspace();
  await createInvoice(manager);

  const report = await getReport(manager, 'income-by-month');

  expect(report.rowCount).toBe(0);
});

test('accounts are ranked by what they were invoiced', async () => {
  const manager = await createWorkspace();
  await createSentInvoice(manager);
  await createSentInvoice(manager, { lines: [buildLine({ qty: '6' })] });

  const report = await getReport(manager, 'income-by-account');

  expect(listCells(report)).toMatchObject([
    { invoiced: '600.00', share: '75.0' },
    { invoiced: '200.00', share: '25.0' },
  ]);
});

test('barKey limits the rows and totals to one bar', async () => {
  const manager = await createInvoicePaidInFebruary();

  const report = await getReport(manager, 'income-by-month', { barKey: '2027-02' });

  expect(report).toMatchObject({ rowCount: 1, totals: { invoiced: '0.00', paid: '200.00' } });
});

test('the totals cover every page', async () => {
  const manager = await createWorkspace();
  await createSentInvoice(manager);
  await createSentInvoice(manager);

  const report = await getReport(manager, 'receivables', { limit: 1, offset: 1 });

  expect(listCells(report)).toMatchObject([{ number: 'INV-0002' }]);
  expect(report.totals).toEqual({ balance: '496.00' });
});

test.each([
  ['ends before it starts', 'from=2027-02-01&to=2027-01-31'],
  ['exceeds 36 months', 'from=2024-01-01&to=2027-01-31'],
])('a period that %s is refused', async (_condition, query) => {
  const manager = await createWorkspace();

  const response = await manager.get(`/reports/income-by-month?${query}`);

  expect(getErrorFields(response)).toEqual(['to']);
});

test("the CSV export holds the report's rows, with a formula as text", async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { name: '=Kivi' });
  await createSentInvoice(manager, { accountId: account.id });

  const { text } = await manager.get('/reports/receivables/csv');

  expect(text.trim().split('\r\n')).toEqual([
    'Account,Invoice,Due,Days late,Balance (EUR)',
    "'=Kivi,INV-0001,2027-01-25,,248.00",
  ]);
});
