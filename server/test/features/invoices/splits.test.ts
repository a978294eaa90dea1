import { expect, test } from 'vitest';
import {
  createProjectExpense,
  createWorkspaceWithTime,
  invoiceProject,
} from '../../factories/invoices.ts';
import { createProject } from '../../factories/projects.ts';
import { getBody } from '../../support/clients.ts';

async function createWorkspaceWithExpense(expenseFields = {}) {
  const { manager, project } = await createWorkspaceWithTime([60]);
  const expense = await createProjectExpense(manager, project, expenseFields);
  return { manager, project, splitId: expense.splits[0].id };
}

function getUninvoicedWork(manager, project) {
  return getBody(manager.get(`/uninvoiced-work?projectId=${project.id}`));
}

test('a split is invoiced before VAT, after the time', async () => {
  const { manager, project } = await createWorkspaceWithExpense({ amount: '124', vatPct: '24' });

  const invoice = await invoiceProject(manager, project);

  expect(invoice.lines).toMatchObject([
    { net: '80.00' },
    { net: '100.00', bill: { supplier: 'City Taxi' } },
  ]);
});

test("a split in another currency is converted to the invoice's", async () => {
  const { manager, project } = await createWorkspaceWithExpense({
    currency: 'USD',
    rateToBase: '0.8',
  });

  const invoice = await invoiceProject(manager, project);

  expect(invoice.lines[1].net).toBe('36.00');
});

test('deleting a draft lets its expense be invoiced again', async () => {
  const { manager, project } = await createWorkspaceWithExpense();
  const draft = await invoiceProject(manager, project);

  await getBody(manager.delete(`/invoices/${draft.id}`));

  expect((await invoiceProject(manager, project)).lines[1].net).toBe('45.00');
});

test('a split on a draft is not offered again', async () => {
  const { manager, project } = await createWorkspaceWithExpense();

  await invoiceProject(manager, project);

  expect((await getUninvoicedWork(manager, project)).splits).toEqual([]);
});

test('a split that is left for later stays uninvoiced', async () => {
  const { manager, project, splitId } = await createWorkspaceWithExpense();

  await invoiceProject(manager, project, { excludedSplitIds: [splitId] });

  expect((await getUninvoicedWork(manager, project)).net).toBe('45.00');
});

test('a split marked "do not bill" is no longer offered', async () => {
  const { manager, project, splitId } = await createWorkspaceWithExpense();

  await getBody(manager.post('/uninvoiced-work/mark-non-billable', { splitIds: [splitId] }));

  expect((await getUninvoicedWork(manager, project)).splits).toEqual([]);
});

test("the ready list sums an account's time and splits", async () => {
  const { manager } = await createWorkspaceWithExpense();

  const response = await manager.get('/uninvoiced-work/accounts');

  expect(response.body.items).toMatchObject([
    { minutes: 60, splitCount: 1, net: '125.00', oldestDate: '2027-01-08' },
  ]);
});

test("the ready list converts a foreign project's work at the project's rate", async () => {
  const { manager } = await createWorkspaceWithTime([60], { currency: 'USD', rateToBase: '0.8' });

  const response = await manager.get('/uninvoiced-work/accounts');

  expect(response.body.items).toMatchObject([{ currency: 'USD', net: '80.00', baseNet: '64.00' }]);
});

test('a batch creates a draft for each account that has work', async () => {
  const { manager, project } = await createWorkspaceWithExpense();
  const emptyProject = await createProject(manager);
  const otherProject = await createProject(manager);
  await createProjectExpense(manager, otherProject);
  const targets = [project, emptyProject, otherProject].map(({ accountId }) => ({
    accountId,
    currency: 'EUR',
  }));

  const response = await manager.post('/invoice-batches', { targets });

  expect(response.body.items).toMatchObject([{ net: '125.00' }, { net: '45.00' }]);
});
