import { expect, test } from 'vitest';
import { createProjectBill } from '../factories/bills.ts';
import {
  createInvoice,
  createPayment,
  createSentInvoice,
  createWorkspaceWithTime,
  invoiceProject,
} from '../factories/invoices.ts';
import { createProject } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';
import { setClock } from '../support/testServer.ts';

function getDashboard(client) {
  return getBody(client.get('/dashboard'));
}

test('a new workspace has zero figures and no first-use flag', async () => {
  const manager = await createWorkspace();

  const dashboard = await getDashboard(manager);

  expect(dashboard).toMatchObject({
    revenue: { net: '0.00', gross: '0.00' },
    receivables: { outstanding: { balance: '0.00' }, overdue: { balance: '0.00' } },
    expenditure: { net: '0.00', gross: '0.00' },
    pipeline: { value: '0.00' },
    goals: [],
    forecast: Array(6).fill({ total: '0.00' }),
    readyToInvoice: { net: '0.00' },
    teamHours: { minutes: 0 },
  });
  expect(Object.values(dashboard.firstUse)).not.toContain(true);
});

test('tracking time sets the first-use flags up to the invoice', async () => {
  const { manager } = await createWorkspaceWithTime([60]);

  const { firstUse } = await getDashboard(manager);

  expect(firstUse).toMatchObject({
    hasAccount: true,
    hasProject: true,
    hasTimeEntry: true,
    hasSentInvoice: false,
  });
});

test('a paid invoice is revenue, before and with VAT', async () => {
  const manager = await createWorkspace();
  await createPayment(manager, await createSentInvoice(manager));

  const { revenue } = await getDashboard(manager);

  expect(revenue).toEqual({ month: '2027-01', net: '200.00', gross: '248.00', invoiceCount: 1 });
});

test('a partly paid invoice is outstanding by its balance and is not revenue', async () => {
  const manager = await createWorkspace();
  await createPayment(manager, await createSentInvoice(manager), { amount: '100' });

  const { revenue, receivables } = await getDashboard(manager);

  expect(revenue.net).toBe('0.00');
  expect(receivables.outstanding).toEqual({ balance: '148.00', invoiceCount: 1 });
});

test('revenue stays in the month of payment', async () => {
  const manager = await createWorkspace();
  await createPayment(manager, await createSentInvoice(manager));
  setClock('2027-02-01T00:00:00.000Z');

  const { revenue } = await getDashboard(manager);

  expect(revenue).toMatchObject({ month: '2027-02', net: '0.00' });
});

test('revenue in a foreign currency is converted at the stored rate', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager, { currency: 'USD', rateToBase: '0.80' });
  await createPayment(manager, invoice);

  const { revenue } = await getDashboard(manager);

  expect(revenue.net).toBe('160.00');
});

test('only an invoice past its due date is overdue', async () => {
  const manager = await createWorkspace();
  await createSentInvoice(manager, { dueDate: '2027-01-19' });
  await createSentInvoice(manager, { dueDate: '2027-01-20' });
  setClock('2027-01-20T10:00:00.000Z');

  const { receivables } = await getDashboard(manager);

  expect(receivables.overdue).toEqual({ balance: '248.00', invoiceCount: 1 });
});

test('a draft is counted but is not outstanding', async () => {
  const manager = await createWorkspace();
  await createInvoice(manager);

  const { receivables } = await getDashboard(manager);

  expect(receivables).toMatchObject({ draftCount: 1, outstanding: { balance: '0.00' } });
});

test('only billable time is ready to invoice', async () => {
  const { manager, project } = await createWorkspaceWithTime([60, 120]);
  await createTimeEntry(manager, { projectId: project.id, billable: false });

  const { readyToInvoice } = await getDashboard(manager);

  expect(readyToInvoice).toMatchObject({ net: '240.00', accountCount: 1 });
});

test('time on an invoice is no longer ready to invoice', async () => {
  const { manager, project } = await createWorkspaceWithTime([60]);
  await invoiceProject(manager, project);

  const { readyToInvoice } = await getDashboard(manager);

  expect(readyToInvoice.net).toBe('0.00');
});

test("hours count in the month of the workspace's time zone", async () => {
  const manager = await createWorkspace({ timeZone: 'Europe/Helsinki' });
  const { id: projectId } = await createProject(manager);
  setClock('2027-02-01T08:00:00.000Z');
  await createTimeEntry(manager, { projectId, start: '2027-01-31T21:00:00Z', minutes: 45 });
  await createTimeEntry(manager, { projectId, start: '2027-01-31T22:30:00Z', minutes: 30 });

  const { teamHours } = await getDashboard(manager);

  expect(teamHours.minutes).toBe(30);
});

test("own hours leave out colleagues' time", async () => {
  const { manager, project } = await createWorkspaceWithTime([60]);
  const member = await addMember(manager, 'member');
  await createTimeEntry(member, { projectId: project.id, minutes: 30 });

  const { ownHours, ownWeek } = await getDashboard(member);

  expect(ownHours.minutes).toBe(30);
  expect(ownWeek.map(day => day.minutes)).toEqual([30, 0, 0, 0, 0, 0, 0]);
});

test('a project member receives no amount', async () => {
  const { manager } = await createWorkspaceWithTime([60]);
  await createPayment(manager, await createSentInvoice(manager));
  const member = await addMember(manager, 'member');

  const dashboard = await getDashboard(member);

  expect(JSON.stringify(dashboard)).not.toMatch(/"\d+\.\d\d"/);
});

test('a salesperson receives the pipeline but no expenditure or forecast', async () => {
  const sales = await addMember(await createWorkspace(), 'sales');

  const dashboard = await getDashboard(sales);

  expect(dashboard).toHaveProperty('pipeline');
  expect(dashboard).not.toHaveProperty('expenditure');
  expect(dashboard).not.toHaveProperty('forecast');
});

test.each([
  [500, []],
  [510, [{ usedPct: 85, isOverBudget: false }]],
  [601, [{ usedPct: 100, isOverBudget: true }]],
])('%i minutes on a budget of 10 h give the warnings %j', async (minutes, expectedWarnings) => {
  const { manager } = await createWorkspaceWithTime([minutes], { budgetHours: '10' });

  const { budgetWarnings } = await getDashboard(manager);

  expect(budgetWarnings).toMatchObject(expectedWarnings);
});

test('a bill above the cost budget gives a warning', async () => {
  const { manager, project } = await createWorkspaceWithTime([], { budgetCost: '80' });
  await createProjectBill(manager, project, { amount: '124.00', vatPct: '24' });

  const { budgetWarnings } = await getDashboard(manager);

  expect(budgetWarnings).toMatchObject([{ projectId: project.id, usedPct: 125 }]);
});
