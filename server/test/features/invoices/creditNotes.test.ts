import { expect, test } from 'vitest';
import { getPageText } from '../../factories/documents.ts';
import {
  buildLine,
  createCreditNote,
  createPayment,
  createSentInvoice,
  createWorkspaceWithTime,
  getInvoice,
  invoiceProject,
  sendInvoice,
} from '../../factories/invoices.ts';
import { createWorkspace, generateEmail, getBody, getErrorFields } from '../../support/clients.ts';
import { runJobs, smtp } from '../../support/testServer.ts';

async function createWorkspaceWithInvoice(fields = {}) {
  const manager = await createWorkspace();
  return { manager, invoice: await createSentInvoice(manager, fields) };
}

async function getRevenue(manager, month) {
  const query = `status=paid&paidFrom=${month}-01&paidTo=${month}-28`;
  return (await getBody(manager.get(`/invoices/summary?${query}`))).net;
}

test('a full credit takes the next invoice number and settles the invoice', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();

  const creditNote = await createCreditNote(manager, invoice);

  expect(creditNote).toMatchObject({ number: 'INV-0002', net: '200.00', total: '248.00' });
  expect(await getInvoice(manager, invoice)).toMatchObject({ balance: '0.00', isCredited: true });
});

test.each([
  ['full', false],
  ['write_off', true],
])('after a credit note of kind %s, the time entry is locked: %s', async (kind, isLocked) => {
  const { manager, project, entries } = await createWorkspaceWithTime([60]);
  const invoice = await sendInvoice(manager, await invoiceProject(manager, project));

  await createCreditNote(manager, invoice, { kind });

  const entry = await getBody(manager.get(`/time-entries/${entries[0].id}`));
  expect(entry.invoiceId !== null).toBe(isLocked);
});

test('a partial credit is shared between the VAT rates in proportion', async () => {
  const lines = [buildLine(), buildLine({ vatPct: '10' })];
  const { manager, invoice } = await createWorkspaceWithInvoice({ lines });

  const creditNote = await createCreditNote(manager, invoice, { amount: '234' });

  expect(creditNote).toMatchObject({ net: '200.00', vat: '34.00', total: '234.00' });
});

test('a credit of chosen lines keeps their own VAT', async () => {
  const lines = [buildLine(), buildLine({ vatPct: '10' })];
  const { manager, invoice } = await createWorkspaceWithInvoice({ lines });

  const creditNote = await createCreditNote(manager, invoice, { lineIds: [invoice.lines[1].id] });

  expect(creditNote).toMatchObject({ kind: 'partial', net: '200.00', vat: '20.00' });
  expect(await getInvoice(manager, invoice)).toMatchObject({
    balance: '248.00',
    isCredited: false,
  });
});

test('an amount credited after a line takes the VAT of the remaining lines', async () => {
  const lines = [buildLine(), buildLine({ vatPct: '10' })];
  const { manager, invoice } = await createWorkspaceWithInvoice({ lines });
  await createCreditNote(manager, invoice, { lineIds: [invoice.lines[0].id] });

  const creditNote = await createCreditNote(manager, invoice, { amount: '110' });

  expect(creditNote).toMatchObject({ net: '100.00', vat: '10.00' });
});

test('a credit of every line marks the invoice as credited', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();

  await createCreditNote(manager, invoice, { lineIds: invoice.lines.map(line => line.id) });

  expect(await getInvoice(manager, invoice)).toMatchObject({ balance: '0.00', isCredited: true });
});

test('a line cannot be credited twice', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice({
    lines: [buildLine(), buildLine()],
  });
  const lineIds = [invoice.lines[0].id];
  await createCreditNote(manager, invoice, { lineIds });

  const response = await manager.post(`/invoices/${invoice.id}/credit-notes`, { lineIds });

  expect(getErrorFields(response)).toEqual(['lineIds']);
});

test.each([
  ['an id that is not a line', invoice => ({ lineIds: [invoice.id] })],
  ['a discount alone', invoice => ({ lineIds: [invoice.lines[1].id] })],
  ['a total above the invoice', invoice => ({ lineIds: [invoice.lines[0].id] })],
  ['an amount', invoice => ({ lineIds: invoice.lines.map(line => line.id), amount: '1' })],
])('a credit of lines with %s is refused', async (_case, buildBody) => {
  const lines = [buildLine(), buildLine({ unitPrice: '-10' })];
  const { manager, invoice } = await createWorkspaceWithInvoice({ lines });

  const response = await manager.post(`/invoices/${invoice.id}/credit-notes`, buildBody(invoice));

  expect(getErrorFields(response)).toEqual(['lineIds']);
});

test('a write-off clears a remainder that no rounded net amount gives', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createPayment(manager, invoice, { amount: '247.97' });

  await createCreditNote(manager, invoice, { kind: 'write_off' });

  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'paid', balance: '0.00' });
});

test('a full credit after a partial one credits the rest', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createCreditNote(manager, invoice, { amount: '62' });

  const creditNote = await createCreditNote(manager, invoice);

  expect(creditNote).toMatchObject({ net: '150.00', total: '186.00' });
});

test('a credit above the uncredited total is refused', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createCreditNote(manager, invoice, { amount: '200' });

  const response = await manager.post(`/invoices/${invoice.id}/credit-notes`, { amount: '48.01' });

  expect(getErrorFields(response)).toEqual(['amount']);
});

test('a refund settles what a credit on a paid invoice leaves owing', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createPayment(manager, invoice);
  await createCreditNote(manager, invoice, { amount: '62' });

  await createPayment(manager, invoice, { amount: '-62' });

  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'paid', balance: '0.00' });
});

test('an invoice with a credit note cannot be voided', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createCreditNote(manager, invoice, { amount: '62' });

  const response = await manager.post(`/invoices/${invoice.id}/void`);

  expect(response.body.code).toBe('invalid_status');
});

test('a credit before payment is deducted in the month of payment', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createCreditNote(manager, invoice, { amount: '62' });

  await createPayment(manager, invoice, { amount: '186', date: '2027-02-03' });

  expect(await getRevenue(manager, '2027-01')).toBe('0.00');
  expect(await getRevenue(manager, '2027-02')).toBe('150.00');
});

test('a credit after payment is deducted in its own month', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createPayment(manager, invoice);

  await createCreditNote(manager, invoice, { amount: '62', date: '2027-02-03' });

  expect(await getRevenue(manager, '2027-01')).toBe('200.00');
  expect(await getRevenue(manager, '2027-02')).toBe('-50.00');
});

test("the invoice's document shows credits apart from payments", async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createCreditNote(manager, invoice, { amount: '62' });
  await createPayment(manager, invoice, { amount: '100' });

  const response = await manager.get(`/invoices/${invoice.id}/document`);

  expect(getPageText(response.text)).toMatch(/Credited .€62.00 Paid .€100.00 Balance due €86.00/);
});

test('a credit note is mailed as its own PDF', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  const email = generateEmail();

  await createCreditNote(manager, invoice, { recipientEmails: [email] });
  await runJobs();

  const [mail] = smtp.getMailsTo(email);
  expect(mail.attachments).toMatchObject([{ filename: 'Credit-note-INV-0002.pdf' }]);
});

test('a credit note can be mailed again to another address', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  const { id } = await createCreditNote(manager, invoice, { recipientEmails: [generateEmail()] });
  const email = generateEmail();

  await getBody(manager.post(`/credit-notes/${id}/mail`, { recipientEmails: [email] }));
  await runJobs();

  const [mail] = smtp.getMailsTo(email);
  expect(mail.attachments).toMatchObject([{ filename: 'Credit-note-INV-0002.pdf' }]);
});

test('a credit note that is mailed again has the status of its latest mail', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  const recipients = { recipientEmails: [generateEmail()] };
  const { id } = await createCreditNote(manager, invoice, recipients);
  await runJobs();

  const creditNote = await getBody(manager.post(`/credit-notes/${id}/mail`, recipients));

  expect(creditNote.mailStatus).toBe('waiting');
});
