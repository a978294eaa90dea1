import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import {
  createInvoice,
  createPayment,
  createSentInvoice,
  createWorkspaceWithTime,
  getInvoice,
  invoiceProject,
  sendInvoice,
} from '../../factories/invoices.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';

test('sending assigns the number, the issue date and the due date', async () => {
  const manager = await createWorkspace();
  const draft = await createInvoice(manager);

  const invoice = await sendInvoice(manager, draft);

  expect(invoice).toMatchObject({
    status: 'sent',
    number: 'INV-0001',
    issueDate: '2027-01-11',
    dueDate: '2027-01-25',
    latestMail: null,
  });
});

test("the account's payment terms count from a chosen issue date", async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { paymentTermDays: 30 });
  const draft = await createInvoice(manager, { accountId: account.id, issueDate: '2026-12-31' });

  const invoice = await sendInvoice(manager, draft);

  expect(invoice).toMatchObject({ issueDate: '2026-12-31', dueDate: '2027-01-30' });
});

test('20 concurrent sends after number 7 get the numbers 8 to 27', async () => {
  const manager = await createWorkspace();
  await Promise.all(Array.from({ length: 7 }, () => createSentInvoice(manager)));
  const drafts = await Promise.all(Array.from({ length: 20 }, () => createInvoice(manager)));

  const invoices = await Promise.all(drafts.map(draft => sendInvoice(manager, draft)));

  const counters = invoices.map(invoice => Number(invoice.number.slice('INV-'.length)));
  expect(counters.sort((a, b) => a - b)).toEqual(drafts.map((_draft, index) => index + 8));
});

test('a draft without lines is refused and takes no number', async () => {
  const manager = await createWorkspace();
  const draft = await createInvoice(manager, { lines: [] });

  const response = await manager.post(`/invoices/${draft.id}/send`, { recipientEmails: [] });

  expect(response.body.code).toBe('nothing_to_invoice');
  expect((await createSentInvoice(manager)).number).toBe('INV-0001');
});

test('a draft whose due date precedes the day of sending is refused', async () => {
  const manager = await createWorkspace();
  const draft = await createInvoice(manager, { dueDate: '2027-01-10' });

  const response = await manager.post(`/invoices/${draft.id}/send`, { recipientEmails: [] });

  expect(getErrorFields(response)).toEqual(['dueDate']);
});

test("a sent invoice keeps the buyer's details when the account changes", async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);

  await manager.patch(`/accounts/${invoice.accountId}`, { name: 'Renamed', city: 'Oulu' });

  const { buyer } = await getInvoice(manager, invoice);
  expect(buyer).toMatchObject({ name: 'Halden Foods', city: null });
});

test.each([
  { method: 'patch', suffix: '', body: { note: 'Late change' } },
  { method: 'delete', suffix: '' },
  { method: 'post', suffix: '/send', body: { recipientEmails: [] } },
])('$method /invoices/{id}$suffix refuses a sent invoice', async ({ method, suffix, body }) => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);

  const response = await manager[method](`/invoices/${invoice.id}${suffix}`, body);

  expect(response.body.code).toBe('invalid_status');
});

test("without recipients the mail goes to the account's billing address", async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { billingEmail: 'billing@halden.example' });
  const draft = await createInvoice(manager, { accountId: account.id });

  const response = await manager.post(`/invoices/${draft.id}/send`);

  expect(response.body.latestMail).toEqual({
    status: 'waiting',
    recipientEmails: ['billing@halden.example'],
  });
});

test('mailing an invoice again keeps its number and shows the new recipients', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager, { recipientEmails: ['old@halden.example'] });
  const recipientEmails = ['new@halden.example'];

  const response = await manager.post(`/invoices/${invoice.id}/mail`, { recipientEmails });

  expect(response.body).toMatchObject({ number: invoice.number, latestMail: { recipientEmails } });
});

test('a void invoice keeps its number, and the next invoice gets a new one', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);

  const response = await manager.post(`/invoices/${invoice.id}/void`);

  expect(response.body).toMatchObject({ status: 'void', number: 'INV-0001', balance: '0.00' });
  expect((await createSentInvoice(manager)).number).toBe('INV-0002');
});

test('an invoice with a payment cannot be voided', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  await createPayment(manager, invoice, { amount: '100' });

  const response = await manager.post(`/invoices/${invoice.id}/void`);

  expect(response.body.code).toBe('invoice_has_payments');
});

test('the history lists who did what, newest first', async () => {
  const { manager, project } = await createWorkspaceWithTime([60, 60]);
  const invoice = await sendInvoice(manager, await invoiceProject(manager, project));
  await createPayment(manager, invoice);

  const response = await manager.get(`/invoices/${invoice.id}/events`);

  expect(response.body.items).toMatchObject([
    { type: 'payment_recorded', amount: '160.00' },
    { type: 'sent', memberName: 'Maria Manager' },
    { type: 'time_linked', timeEntryCount: 2 },
    { type: 'created' },
  ]);
});
