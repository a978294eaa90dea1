import { beforeAll, expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import { createInvoice, createPayment, createSentInvoice } from '../../factories/invoices.ts';
import { createWorkspace } from '../../support/clients.ts';

let manager;

function getNumbers(response) {
  return response.body.items.map(invoice => invoice.number ?? 'draft').sort();
}

// Each invoice is 248.00. INV-0001 is overdue, INV-0002 is due today, the other two are paid.
beforeAll(async () => {
  manager = await createWorkspace();
  const account = await createAccount(manager, { name: 'Kivi Lifts' });
  await createInvoice(manager);
  await createSentInvoice(manager, { issueDate: '2026-12-22', accountId: account.id });
  await createSentInvoice(manager, { issueDate: '2026-12-28' });
  await createPayment(manager, await createSentInvoice(manager), { date: '2026-12-31' });
  const usdInvoice = await createSentInvoice(manager, { currency: 'USD', rateToBase: '0.8' });
  await createPayment(manager, usdInvoice, { date: '2027-01-01' });
});

test.each([
  { query: 'status=draft', numbers: ['draft'] },
  { query: 'status=sent', numbers: ['INV-0001', 'INV-0002'] },
  { query: 'status=overdue', numbers: ['INV-0001'] },
  { query: 'search=kivi', numbers: ['INV-0001'] },
  { query: 'search=inv-0003', numbers: ['INV-0003'] },
  { query: 'paidFrom=2027-01-01&paidTo=2027-01-31', numbers: ['INV-0004'] },
  { query: 'issuedFrom=2026-12-23&issuedTo=2026-12-31', numbers: ['INV-0002'] },
])('$query lists $numbers', async ({ query, numbers }) => {
  const response = await manager.get(`/invoices?${query}`);

  expect(getNumbers(response)).toEqual(numbers);
});

test('an overdue invoice counts the days since its due date', async () => {
  const response = await manager.get('/invoices?status=overdue');

  expect(response.body.items).toMatchObject([{ dueDate: '2027-01-05', overdueDayCount: 6 }]);
});

test('pages list every invoice once', async () => {
  const firstPage = await manager.get('/invoices?limit=3');
  const secondPage = await manager.get(`/invoices?limit=3&cursor=${firstPage.body.nextCursor}`);

  expect(new Set([...getNumbers(firstPage), ...getNumbers(secondPage)]).size).toBe(5);
  expect(secondPage.body.nextCursor).toBeNull();
});

test('the summary sums the filtered invoices in the base currency', async () => {
  const response = await manager.get('/invoices/summary?status=paid');

  expect(response.body).toMatchObject({ count: 2, net: '360.00', total: '446.40' });
});

test('the summary by status ignores the status filter', async () => {
  const response = await manager.get('/invoices/summary?status=paid');

  expect(response.body.byStatus).toMatchObject({
    draft: { count: 1 },
    sent: { count: 2, balance: '496.00' },
    overdue: { count: 1, balance: '248.00' },
    void: { count: 0, total: '0.00' },
  });
});
