import { expect, test } from 'vitest';
import {
  createInvoice,
  createPayment,
  createSentInvoice,
  getInvoice,
} from '../factories/invoices.ts';
import { createWorkspace, getErrorFields } from '../support/clients.ts';

async function createWorkspaceWithInvoice(workspaceFields = {}) {
  const manager = await createWorkspace(workspaceFields);
  const invoice = await createSentInvoice(manager);
  return { manager, invoice, paymentsPath: `/invoices/${invoice.id}/payments` };
}

test('a payment of 100.00 on 248.00 leaves the invoice sent with a balance of 148.00', async () => {
  const { manager, invoice, paymentsPath } = await createWorkspaceWithInvoice();

  const response = await manager.post(paymentsPath, { amount: '100' });

  expect(response.body).toMatchObject({ date: '2027-01-11', amount: '100.00' });
  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'sent', balance: '148.00' });
});

test('raising a payment to the total makes the invoice paid as of its date', async () => {
  const { manager, invoice, paymentsPath } = await createWorkspaceWithInvoice();
  const payment = await createPayment(manager, invoice, { amount: '100', date: '2027-01-08' });

  await manager.patch(`${paymentsPath}/${payment.id}`, { amount: '248.00' });

  expect(await getInvoice(manager, invoice)).toMatchObject({
    status: 'paid',
    balance: '0.00',
    paidDate: '2027-01-08',
  });
});

test('deleting the only payment returns the invoice to sent', async () => {
  const { manager, invoice, paymentsPath } = await createWorkspaceWithInvoice();
  const payment = await createPayment(manager, invoice);

  await manager.delete(`${paymentsPath}/${payment.id}`);

  expect(await getInvoice(manager, invoice)).toMatchObject({
    status: 'sent',
    balance: '248.00',
    paidDate: null,
  });
});

test('an overpayment leaves the invoice paid with a negative balance', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();

  await createPayment(manager, invoice, { amount: '250' });

  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'paid', balance: '-2.00' });
});

test('a refund reopens a paid invoice', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  await createPayment(manager, invoice);

  await createPayment(manager, invoice, { amount: '-48' });

  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'sent', balance: '48.00' });
});

test.each([
  { name: 'an amount of 0', amount: '0.00', baseCurrency: 'EUR' },
  { name: 'a refund of more than was received', amount: '-1', baseCurrency: 'EUR' },
  { name: 'a fraction of a yen', amount: '10.50', baseCurrency: 'JPY' },
])('$name is refused', async ({ amount, baseCurrency }) => {
  const { manager, paymentsPath } = await createWorkspaceWithInvoice({ baseCurrency });

  const response = await manager.post(paymentsPath, { amount });

  expect(getErrorFields(response)).toEqual(['amount']);
});

test('a refunded payment cannot be deleted', async () => {
  const { manager, invoice, paymentsPath } = await createWorkspaceWithInvoice();
  const payment = await createPayment(manager, invoice);
  await createPayment(manager, invoice, { amount: '-48' });

  const response = await manager.delete(`${paymentsPath}/${payment.id}`);

  expect(response.body.code).toBe('record_in_use');
});

test('a payment cannot be reduced below its refund', async () => {
  const { manager, invoice, paymentsPath } = await createWorkspaceWithInvoice();
  const payment = await createPayment(manager, invoice);
  await createPayment(manager, invoice, { amount: '-48' });

  const response = await manager.patch(`${paymentsPath}/${payment.id}`, { amount: '47' });

  expect(getErrorFields(response)).toEqual(['amount']);
});

test('a draft takes no payment', async () => {
  const manager = await createWorkspace();
  const draft = await createInvoice(manager);

  const response = await manager.post(`/invoices/${draft.id}/payments`, { amount: '100' });

  expect(response.body.code).toBe('invalid_status');
});

test('payments are listed by date', async () => {
  const { manager, invoice, paymentsPath } = await createWorkspaceWithInvoice();
  await createPayment(manager, invoice, { amount: '20', date: '2027-01-11' });
  await createPayment(manager, invoice, { amount: '10', date: '2027-01-08' });

  const response = await manager.get(paymentsPath);

  expect(response.body.items.map(payment => payment.amount)).toEqual(['10.00', '20.00']);
});

test('a payment cannot be deleted through another invoice', async () => {
  const { manager, invoice } = await createWorkspaceWithInvoice();
  const payment = await createPayment(manager, invoice);
  const otherInvoice = await createSentInvoice(manager);

  const response = await manager.delete(`/invoices/${otherInvoice.id}/payments/${payment.id}`);

  expect(response.status).toBe(404);
});
