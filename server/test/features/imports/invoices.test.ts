import { expect, test } from 'vitest';
import { importFile, listItems } from '../../factories/imports.ts';
import { createSentInvoice } from '../../factories/invoices.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

const HEADER = 'Number,Client,Issue Date,Subtotal,Tax,Invoice Amount,Paid Amount,Last Payment Date';

async function importInvoice(manager, row) {
  await importFile(manager, 'invoices', [HEADER, row]);
  const [{ id }] = await listItems(manager, '/invoices');
  return getBody(manager.get(`/invoices/${id}`));
}

async function getNextCounterValue(manager) {
  return (await getBody(manager.get('/workspace'))).nextInvoiceNumber;
}

test('a fully paid invoice is paid on its payment date', async () => {
  const invoice = await importInvoice(
    await createWorkspace(),
    'A-1,Aalto,2026-05-04,100,24,124,124,2026-05-20',
  );

  expect(invoice).toMatchObject({
    number: 'A-1',
    status: 'paid',
    issueDate: '2026-05-04',
    paidDate: '2026-05-20',
  });
});

test('a partly paid invoice keeps its balance', async () => {
  const invoice = await importInvoice(
    await createWorkspace(),
    'A-1,Aalto,2026-05-04,100,24,124,50,',
  );

  expect(invoice).toMatchObject({ status: 'sent', balance: '74.00', dueDate: '2026-05-18' });
});

test("the line of an invoice with mixed VAT rates adds up to the file's VAT", async () => {
  const invoice = await importInvoice(
    await createWorkspace(),
    'A-1,Aalto,2026-05-04,333.33,61.07,,,',
  );

  expect(invoice).toMatchObject({ total: '394.40', lines: [{ net: '333.33', vat: '61.07' }] });
});

test('a number outside the prefix leaves the counter alone', async () => {
  const manager = await createWorkspace();

  await importInvoice(manager, '2026-17,Aalto,2026-05-04,100,,,,');

  expect(await getNextCounterValue(manager)).toBe(1);
});

test('a number that the counter would issue later raises the counter past it', async () => {
  const manager = await createWorkspace();

  await importInvoice(manager, 'INV-0042,Aalto,2026-05-04,100,,,,');

  expect(await getNextCounterValue(manager)).toBe(43);
});

test.each([
  ['number_taken', ['A-1,Aalto,2026-05-04,100,,,,', 'A-1,Birch,2026-05-04,200,,,,']],
  ['total_mismatch', ['A-1,Aalto,2026-05-04,100,24,130,,']],
])('inconsistent rows are refused with %s', async (code, rows) => {
  const result = await importFile(await createWorkspace(), 'invoices', [HEADER, ...rows]);

  expect(result).toMatchObject({ createdCount: 0, errors: [{ code }] });
});

test('adopting the prefix of imported invoices continues their numbering', async () => {
  const manager = await createWorkspace();
  await importInvoice(manager, 'A-0001,Aalto,2026-05-04,100,24,124,,');
  await getBody(manager.patch('/workspace', { invoicePrefix: 'A-' }));

  const invoice = await createSentInvoice(manager);

  expect(invoice.number).toBe('A-0002');
});
