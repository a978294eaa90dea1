import { expect, test } from 'vitest';
import { createBill } from '../../factories/bills.ts';
import { getZipFiles, parseCsv } from '../../factories/exports.ts';
import {
  buildLine,
  createCreditNote,
  createInvoice,
  createPayment,
  createSentInvoice,
} from '../../factories/invoices.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

async function getJanuaryRows(client, fileName) {
  const files = await getZipFiles(client, '/exports/accounting?from=2027-01-01&to=2027-01-31');
  return parseCsv(files[fileName]);
}

test('a credit note follows its invoice with negative amounts', async () => {
  const manager = await createWorkspace();
  await createCreditNote(manager, await createSentInvoice(manager), { amount: '124.00' });

  const rows = await getJanuaryRows(manager, 'invoices.csv');

  expect(rows).toMatchObject([
    { Number: 'INV-0001', Net: '200.00', VAT: '48.00', Total: '248.00' },
    { Number: 'INV-0002', Net: '-100.00', VAT: '-24.00', 'Credits invoice': 'INV-0001' },
  ]);
});

test('drafts and invoices of other periods are left out', async () => {
  const manager = await createWorkspace();
  await createInvoice(manager, { issueDate: '2027-01-05' });
  await createSentInvoice(manager, { issueDate: '2026-12-31' });

  const rows = await getJanuaryRows(manager, 'invoices.csv');

  expect(rows).toEqual([]);
});

test('a void invoice keeps its number and has zero amounts', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  await getBody(manager.post(`/invoices/${invoice.id}/void`));

  const rows = await getJanuaryRows(manager, 'invoices.csv');

  expect(rows).toMatchObject([{ Number: 'INV-0001', Status: 'void', Total: '0.00' }]);
});

test('VAT by rate has sales less credit notes, and purchases', async () => {
  const manager = await createWorkspace();
  await createCreditNote(manager, await createSentInvoice(manager), { amount: '124.00' });
  await createSentInvoice(manager, {
    lines: [buildLine({ vatPct: '0', vatExemptionReason: 'reverse_charge' })],
  });
  await createBill(manager, { amount: '114.00', vatPct: '14' });

  const rows = await getJanuaryRows(manager, 'vat-by-rate.csv');

  expect(rows.map(Object.values)).toEqual([
    ['sales', '24', '', '100.00', '24.00'],
    ['sales', '0', 'reverse_charge', '200.00', '0.00'],
    ['purchases', '14', '', '100.00', '14.00'],
  ]);
});

test("VAT by rate rounds per line in the invoice's currency before it converts", async () => {
  const manager = await createWorkspace();
  const line = buildLine({ qty: '1', unitPrice: '105', vatPct: '10' });
  await createSentInvoice(manager, { currency: 'JPY', rateToBase: '0.01', lines: [line, line] });

  const rows = await getJanuaryRows(manager, 'vat-by-rate.csv');

  expect(rows).toMatchObject([{ 'Net in EUR': '2.10', 'VAT in EUR': '0.22' }]);
});

test("a payment belongs to the period of its own date, not its invoice's", async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager, { issueDate: '2026-12-20' });
  await createPayment(manager, invoice, { date: '2026-12-31', amount: '48.00' });
  await createPayment(manager, invoice, { date: '2027-01-01', amount: '200.00' });

  const rows = await getJanuaryRows(manager, 'payments.csv');

  expect(rows).toMatchObject([{ Invoice: 'INV-0001', Amount: '200.00' }]);
});

test("the period's bills have their VAT", async () => {
  const manager = await createWorkspace();
  await createBill(manager, { amount: '124.00', vatPct: '24' });
  await createBill(manager, { date: '2026-12-31' });

  const rows = await getJanuaryRows(manager, 'bills.csv');

  expect(rows).toMatchObject([{ Net: '100.00', VAT: '24.00', Total: '124.00' }]);
});

test('a period that ends before it starts is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/exports/accounting?from=2027-02-01&to=2027-01-31');

  expect(getErrorFields(response)).toEqual(['to']);
});
