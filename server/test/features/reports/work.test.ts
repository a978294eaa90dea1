import { expect, test } from 'vitest';
import { createExpense, createProjectBill } from '../../factories/bills.ts';
import { createWorkspaceWithTime } from '../../factories/invoices.ts';
import { createProject } from '../../factories/projects.ts';
import { getReport, listCells } from '../../factories/reports.ts';
import { createTimeOff } from '../../factories/schedule.ts';
import { createTimeEntry } from '../../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

const FIRST_WEEK = { start: '2027-01-11', end: '2027-01-15' };

async function getMemberCells(client, name, memberId) {
  const { rows } = await getReport(client, name);
  return rows.find(row => row.link.id === memberId).cells;
}

test('a fixed price of 30,000 and a cost of 15,000 give a margin of 50%', async () => {
  const { manager, project } = await createWorkspaceWithTime([], {
    billingType: 'fixed',
    fixedPrice: '30000',
  });
  await createProjectBill(manager, project, { amount: '15000' });

  const report = await getReport(manager, 'profitability');

  expect(listCells(report)).toMatchObject([{ margin: '15000.00', marginPct: '50.0' }]);
});

test('profitability leaves out a project that starts after the period', async () => {
  const { manager } = await createWorkspaceWithTime([], { start: '2027-02-01' });

  const report = await getReport(manager, 'profitability');

  expect(report.rowCount).toBe(0);
});

test('utilization leaves out time on internal projects', async () => {
  const { manager } = await createWorkspaceWithTime([240]);
  const project = await createProject(manager, { billingType: 'internal' });
  await createTimeEntry(manager, { projectId: project.id });

  const report = await getReport(manager, 'utilization');

  expect(listCells(report)).toMatchObject([{ tracked: '5.00', utilization: '50.0' }]);
});

test('capacity runs from joining until today, less time off', async () => {
  const manager = await createWorkspace();
  await createTimeOff(manager, { type: 'vacation', ...FIRST_WEEK });
  setClock('2027-01-19T10:00:00.000Z');

  const report = await getReport(manager, 'utilization');

  expect(listCells(report)).toMatchObject([{ capacity: '16.00' }]);
});

test('capacity ends with deactivation', async () => {
  const manager = await createWorkspace();
  const { member } = await addMember(manager, 'member');
  await getBody(manager.patch(`/members/${member.id}`, { active: false }));
  setClock('2027-01-19T10:00:00.000Z');

  const cells = await getMemberCells(manager, 'utilization', member.id);

  expect(cells.capacity).toBe('8.00');
});

test('payroll has the hours, their cost and the expenses to reimburse', async () => {
  const { manager, project } = await createWorkspaceWithTime([]);
  await getBody(manager.patch(`/members/${manager.member.id}`, { hourlyCost: '40' }));
  await createTimeEntry(manager, { projectId: project.id, minutes: 90 });
  await createExpense(manager);

  const report = await getReport(manager, 'payroll');

  expect(listCells(report)).toMatchObject([
    { hours: '1.50', cost: '60.00', unreimbursed: '45.00' },
  ]);
});

test('payroll counts an entry in the month of the time zone of the workspace', async () => {
  const manager = await createWorkspace({ timeZone: 'Europe/Helsinki' });
  const { id: projectId } = await createProject(manager);
  setClock('2027-02-01T08:00:00.000Z');
  await createTimeEntry(manager, { projectId, start: '2027-01-31T22:30:00Z' });

  const report = await getReport(manager, 'payroll');

  expect(listCells(report)).toMatchObject([{ hours: '1.00' }]);
});

test('a holiday within a vacation is not a vacation day', async () => {
  const manager = await createWorkspace();
  await createTimeOff(manager, { type: 'vacation', ...FIRST_WEEK });
  await createTimeOff(manager, { memberId: null, start: '2027-01-13', end: '2027-01-13' });

  const report = await getReport(manager, 'payroll');

  expect(listCells(report)).toMatchObject([{ daysOff: '4', vacationDays: '4', sickDays: '0' }]);
});

test('a finance user reads the days off without their type', async () => {
  const manager = await createWorkspace();
  await createTimeOff(manager, { type: 'sick', ...FIRST_WEEK });
  const finance = await addMember(manager, 'finance');

  const cells = await getMemberCells(finance, 'payroll', manager.member.id);

  expect(cells.daysOff).toBe('5');
  expect(cells).not.toHaveProperty('sickDays');
});
