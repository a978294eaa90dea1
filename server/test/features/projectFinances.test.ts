import { expect, test } from 'vitest';
import { createProjectBill } from '../factories/bills.ts';
import {
  buildLine,
  createSentInvoice,
  createWorkspaceWithTime,
  invoiceProject,
} from '../factories/invoices.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, getBody } from '../support/clients.ts';

function getFinances(client, project) {
  return getBody(client.get(`/projects/${project.id}/finances`));
}

/** Two hours at rate 80 and hourly cost 50. */
async function createProjectWithCost() {
  const { manager, project } = await createWorkspaceWithTime([]);
  await getBody(manager.patch(`/members/${manager.member.id}`, { hourlyCost: '50' }));
  await createTimeEntry(manager, { projectId: project.id, minutes: 120 });
  return { manager, project };
}

test('cost is time at its hourly cost plus splits before VAT in the base currency', async () => {
  const { manager, project } = await createProjectWithCost();
  await createProjectBill(manager, project, { amount: '124', vatPct: '24' });
  const foreignExpense = { kind: 'expense', amount: '50', currency: 'USD', rateToBase: '0.8' };
  await createProjectBill(manager, project, foreignExpense);

  const finances = await getFinances(manager, project);

  expect(finances).toMatchObject({
    timeCost: '100.00',
    billCost: '100.00',
    expenseCost: '40.00',
    cost: '240.00',
    days: [{ date: '2027-01-11', minutes: 120, cost: '240.00' }],
  });
});

test('time without an hourly cost is reported beside the cost', async () => {
  const { manager, project } = await createWorkspaceWithTime([120]);

  const finances = await getFinances(manager, project);

  expect(finances).toMatchObject({ timeCost: '0.00', uncostedMinutes: 120 });
});

test('a rate change leaves earlier hours at their stored rate', async () => {
  const { manager, project } = await createWorkspaceWithTime([120]);
  await manager.patch(`/projects/${project.id}`, { billRate: '100' });
  await createTimeEntry(manager, { projectId: project.id, minutes: 60 });

  const finances = await getFinances(manager, project);

  expect(finances.uninvoiced).toBe('260.00');
});

test('time on a draft still counts as uninvoiced', async () => {
  const { manager, project } = await createWorkspaceWithTime([120]);
  await invoiceProject(manager, project);

  const finances = await getFinances(manager, project);

  expect(finances).toMatchObject({ invoiced: '0.00', uninvoiced: '160.00' });
});

test('the margin of a fixed price counts the remainder after a deposit', async () => {
  const fixedPrice = { billingType: 'fixed', fixedPrice: '30000' };
  const { manager, project } = await createWorkspaceWithTime([], fixedPrice);
  await createProjectBill(manager, project, { amount: '15000' });
  await createSentInvoice(manager, {
    accountId: project.accountId,
    projectId: project.id,
    lines: [buildLine({ qty: '1', unitPrice: '9000', vatPct: '0' })],
  });

  const finances = await getFinances(manager, project);

  expect(finances).toMatchObject({
    invoiced: '9000.00',
    uninvoiced: '21000.00',
    margin: '15000.00',
  });
});

test('a project member reads the hours and no amount', async () => {
  const { manager, project } = await createProjectWithCost();
  await createProjectBill(manager, project, { date: '2027-01-04' });

  const finances = await getFinances(await addMember(manager, 'member'), project);

  expect(finances).toEqual({
    currency: 'EUR',
    minutes: 120,
    days: [{ date: '2027-01-11', minutes: 120 }],
  });
});

test('a salesperson reads the invoicing and no cost or margin', async () => {
  const { manager, project } = await createProjectWithCost();

  const finances = await getFinances(await addMember(manager, 'sales'), project);

  expect(finances).toEqual({
    currency: 'EUR',
    minutes: 120,
    invoiced: '0.00',
    uninvoiced: '160.00',
    days: [{ date: '2027-01-11', minutes: 120 }],
  });
});
