import { expect, test } from 'vitest';
import { createBill } from '../../factories/bills.ts';
import { invoiceProject } from '../../factories/invoices.ts';
import { createProject } from '../../factories/projects.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

/** A bill of 300 whose split of 100 is on a draft invoice; the other 200 are overhead. */
async function createInvoicedBill() {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const invoicedSplit = { projectId: project.id, amount: '100' };
  const bill = await createBill(manager, { splits: [invoicedSplit, { amount: '200' }] });
  const { cursor } = await getBody(manager.get('/sync'));
  const invoice = await invoiceProject(manager, project);
  return { manager, billPath: `/bills/${bill.id}`, invoicedSplit, invoice, cursor };
}

test.each([
  { amount: '400' },
  { vatPct: '24' },
  { currency: 'USD', rateToBase: '0.9' },
  { splits: [] },
])('an invoiced split refuses the change %j', async changes => {
  const { manager, billPath } = await createInvoicedBill();

  const response = await manager.patch(billPath, changes);

  expect(response.body.code).toBe('record_locked');
});

test('a bill with an invoiced split cannot be deleted', async () => {
  const { manager, billPath } = await createInvoicedBill();

  const response = await manager.delete(billPath);

  expect(response.body.code).toBe('record_locked');
});

test('a bill with an invoiced split can be marked as paid', async () => {
  const { manager, billPath } = await createInvoicedBill();

  const response = await manager.patch(billPath, { paidDate: '2027-01-11' });

  expect(response.body.paidDate).toBe('2027-01-11');
});

test('replacing the other splits keeps the invoiced one linked', async () => {
  const { manager, billPath, invoicedSplit, invoice } = await createInvoicedBill();
  const splits = [{ amount: '50' }, invoicedSplit, { amount: '150' }];

  const response = await manager.patch(billPath, { splits });

  expect(response.body.splits.map(split => split.invoiceId)).toEqual([null, invoice.id, null]);
});

test('invoicing a split syncs its bill', async () => {
  const { manager, invoice, cursor } = await createInvoicedBill();

  const response = await manager.get(`/sync?since=${cursor}`);

  expect(response.body.changedRows.bills[0].splits[0].invoiceId).toBe(invoice.id);
});

test('deleting the draft unlocks the bill', async () => {
  const { manager, billPath, invoice } = await createInvoicedBill();
  await manager.delete(`/invoices/${invoice.id}`);

  const response = await manager.patch(billPath, { splits: [] });

  expect(response.status).toBe(200);
});
