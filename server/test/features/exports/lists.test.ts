import { expect, test } from 'vitest';
import { BATCH_SIZE } from '../../../src/database/cursor.ts';
import { createAccount } from '../../factories/accounts.ts';
import { createBill, createExpense } from '../../factories/bills.ts';
import { getCsvRows, insertAccounts } from '../../factories/exports.ts';
import { buildLine, createInvoice, createWorkspaceWithTime } from '../../factories/invoices.ts';
import { addMember, createWorkspace } from '../../support/clients.ts';
import { createSampleSet } from '../../http/generated/samples.ts';

test.each([
  ['accounts', 'account'],
  ['contacts', 'contact'],
  ['deals', 'deal'],
  ['activities', 'activity'],
  ['quotes', 'quote'],
  ['products', 'product'],
  ['orders', 'order'],
  ['projects', 'project'],
  ['tasks', 'task'],
  ['time-entries', 'timeEntry'],
  ['invoices', 'invoice'],
  ['bills', 'bill'],
])('the export of %s has a row for a created %s', async (resourceName, sampleName) => {
  const manager = await createWorkspace();
  const id = await createSampleSet(manager).getId(sampleName);

  const rows = await getCsvRows(manager, `/exports/${resourceName}`);

  expect(rows).toMatchObject([{ ID: id }]);
});

test("an export applies the list's filters", async () => {
  const manager = await createWorkspace();
  await createAccount(manager, { name: 'Halden Foods' });
  await createAccount(manager, { name: 'Kivi Bank' });

  const rows = await getCsvRows(manager, '/exports/accounts?search=kivi');

  expect(rows).toMatchObject([{ Name: 'Kivi Bank' }]);
});

test('a list longer than one batch has each row once', async () => {
  const manager = await createWorkspace();
  await insertAccounts(manager, BATCH_SIZE + 1);

  const rows = await getCsvRows(manager, '/exports/accounts');

  expect(rows).toHaveLength(BATCH_SIZE + 1);
  expect(new Set(rows.map(row => row.ID)).size).toBe(BATCH_SIZE + 1);
});

test('text that starts like a formula stays text', async () => {
  const manager = await createWorkspace();
  await createAccount(manager, { name: '=SUM(A1,"B")' });

  const rows = await getCsvRows(manager, '/exports/accounts');

  expect(rows).toMatchObject([{ Name: `'=SUM(A1,"B")` }]);
});

test('a negative amount stays a number', async () => {
  const manager = await createWorkspace();
  await createInvoice(manager, { lines: [buildLine({ qty: '1', unitPrice: '-5' })] });

  const rows = await getCsvRows(manager, '/exports/invoices');

  expect(rows).toMatchObject([{ Net: '-5.00' }]);
});

test("a manager's time export has hours and the bill rate", async () => {
  const { manager } = await createWorkspaceWithTime([20]);

  const rows = await getCsvRows(manager, '/exports/time-entries');

  expect(rows).toMatchObject([{ Hours: '0.333333', 'Bill rate': '80.00' }]);
});

test.each(['Bill rate', 'Fixed price', 'Budget cost'])(
  "a member's project export has no column %s",
  async header => {
    const { manager } = await createWorkspaceWithTime([]);
    const member = await addMember(manager, 'member');

    const [row] = await getCsvRows(member, '/exports/projects');

    expect(Object.keys(row)).not.toContain(header);
  },
);

test("a member's bill export has only their own expenses", async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');
  await createBill(manager);
  const expense = await createExpense(member);

  const rows = await getCsvRows(member, '/exports/bills');

  expect(rows).toMatchObject([{ ID: expense.id }]);
});
