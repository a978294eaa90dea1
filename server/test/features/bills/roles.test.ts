import { expect, test } from 'vitest';
import { buildBill, createBill, createExpense } from '../../factories/bills.ts';
import { uploadFile } from '../../factories/files.ts';
import { addMember, createWorkspace } from '../../support/clients.ts';

async function createWorkspaceWithExpenses(role = 'member') {
  const manager = await createWorkspace();
  const submitter = await addMember(manager, role);
  const bill = await createBill(manager);
  const otherExpense = await createExpense(manager);
  const ownExpense = await createExpense(submitter);
  return { manager, submitter, bill, otherExpense, ownExpense };
}

test.each(['sales', 'member'])('role %s lists only own expenses', async role => {
  const { submitter, ownExpense } = await createWorkspaceWithExpenses(role);

  const response = await submitter.get('/bills');

  expect(response.body.items).toEqual([ownExpense]);
});

test('a member syncs only own expenses', async () => {
  const { submitter, ownExpense } = await createWorkspaceWithExpenses();

  const response = await submitter.get('/sync');

  expect(response.body.changedRows.bills).toEqual([ownExpense]);
});

test("a member's summary covers only own expenses", async () => {
  const { submitter } = await createWorkspaceWithExpenses();

  const response = await submitter.get('/bills/summary');

  expect(response.body).toMatchObject({ count: 1, total: '45.00' });
});

test("a member cannot change a colleague's expense", async () => {
  const { submitter, otherExpense } = await createWorkspaceWithExpenses();

  const response = await submitter.patch(`/bills/${otherExpense.id}`, { amount: '1' });

  expect(response.status).toBe(404);
});

test('a member cannot record a bill', async () => {
  const member = await addMember(await createWorkspace(), 'member');

  const response = await member.post('/bills', buildBill());

  expect(response.status).toBe(403);
});

test('a member cannot mark their own expense as reimbursed', async () => {
  const { submitter, ownExpense } = await createWorkspaceWithExpenses();

  const response = await submitter.patch(`/bills/${ownExpense.id}`, { paidDate: '2027-01-11' });

  expect(response.status).toBe(403);
});

test('a reimbursed expense is locked for its submitter', async () => {
  const { manager, submitter, ownExpense } = await createWorkspaceWithExpenses();
  await manager.patch(`/bills/${ownExpense.id}`, { paidDate: '2027-01-11' });

  const response = await submitter.patch(`/bills/${ownExpense.id}`, { amount: '99' });

  expect(response.body.code).toBe('record_locked');
});

test.each([
  ['finance', 200],
  ['sales', 404],
])("role %s gets %i for a colleague's receipt", async (role, expectedStatus) => {
  const manager = await createWorkspace();
  const reader = await addMember(manager, role);
  const expense = await createExpense(manager, { receiptFileId: (await uploadFile(manager)).id });

  const response = await reader.get(expense.receiptUrl);

  expect(response.status).toBe(expectedStatus);
});

test("a colleague's upload cannot be attached as a receipt", async () => {
  const { manager, submitter, ownExpense } = await createWorkspaceWithExpenses();
  const file = await uploadFile(manager);

  const response = await submitter.patch(`/bills/${ownExpense.id}`, { receiptFileId: file.id });

  expect(response.status).toBe(404);
});
