import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createProject, createTask } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

const PERIOD = { start: '2027-01-11T08:00:00Z', end: '2027-01-11T09:00:00Z' };

async function createWorkspaceWithProject(workspaceFields) {
  const manager = await createWorkspace(workspaceFields);
  const { id: projectId, accountId } = await createProject(manager, { billRate: '80' });
  return { manager, projectId, accountId };
}

test.each([
  ['hourly', true],
  ['retainer', false],
])('time on a project of type %s defaults to billable %s', async (billingType, expected) => {
  const manager = await createWorkspace();
  const project = await createProject(manager, { billingType });

  const entry = await createTimeEntry(manager, { projectId: project.id });

  expect(entry.billable).toBe(expected);
});

test("an entry belongs to the date of its start in the workspace's time zone", async () => {
  const { manager, projectId } = await createWorkspaceWithProject({ timeZone: 'Europe/Helsinki' });

  await createTimeEntry(manager, { projectId, start: '2027-01-31T22:30:00Z' });

  const january = await manager.get('/time-entries?to=2027-01-31');
  const february = await manager.get('/time-entries?from=2027-02-01');
  expect(january.body.items).toEqual([]);
  expect(february.body.items).toMatchObject([{ workDate: '2027-02-01' }]);
});

test('minutes are elapsed time across a daylight saving change', async () => {
  const { manager, projectId } = await createWorkspaceWithProject({ timeZone: 'Europe/Helsinki' });

  const response = await manager.post('/time-entries', {
    projectId,
    start: '2027-03-28T02:30:00+02:00',
    end: '2027-03-28T04:30:00+03:00',
  });

  expect(response.body.minutes).toBe(60);
});

test('a create repeated after a lost response leaves one entry', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const request = { id: randomUUID(), projectId };
  const entry = await createTimeEntry(manager, request);

  await createTimeEntry(manager, request);

  const response = await manager.get('/time-entries');
  expect(response.body.items).toEqual([entry]);
});

test('a task of another project is refused by field', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const task = await createTask(manager, { projectId: (await createProject(manager)).id });

  const response = await manager.post('/time-entries', { ...PERIOD, projectId, taskId: task.id });

  expect(getErrorFields(response)).toEqual(['taskId']);
});

test("another workspace's project is not found", async () => {
  const { projectId } = await createWorkspaceWithProject();
  const outsider = await createWorkspace();

  const response = await outsider.post('/time-entries', { ...PERIOD, projectId });

  expect(response.status).toBe(404);
});

test.each(['get', 'patch', 'delete'])("%s of another workspace's entry is 404", async method => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const entry = await createTimeEntry(manager, { projectId });
  const outsider = await createWorkspace();

  const response = await outsider[method](`/time-entries/${entry.id}`);

  expect(response.status).toBe(404);
});

test('an archived project takes no new time', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  await getBody(manager.patch(`/projects/${projectId}`, { status: 'archived' }));

  const response = await manager.post('/time-entries', { ...PERIOD, projectId });

  expect(response.body.code).toBe('invalid_status');
});

test('changing the end recalculates the minutes', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const entry = await createTimeEntry(manager, { projectId });

  const response = await manager.patch(`/time-entries/${entry.id}`, {
    end: '2027-01-11T09:45:00Z',
  });

  expect(response.body.minutes).toBe(105);
});

test('changing the note of a long entry needs no confirmation', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const entry = await createTimeEntry(manager, { projectId, minutes: 800 });

  const response = await manager.patch(`/time-entries/${entry.id}`, { note: 'Launch night' });

  expect(response.body.note).toBe('Launch night');
});

test("an entry moved to another project takes that project's rate and loses its task", async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const task = await createTask(manager, { projectId });
  const entry = await createTimeEntry(manager, { projectId, taskId: task.id });
  const otherProject = await createProject(manager, { billRate: '120' });

  const response = await manager.patch(`/time-entries/${entry.id}`, { projectId: otherProject.id });

  expect(response.body).toMatchObject({ billRate: '120.00', taskId: null });
});

test.each(['patch', 'delete'])("a member cannot %s another member's entry", async method => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const entry = await createTimeEntry(manager, { projectId });
  const member = await addMember(manager, 'member');

  const response = await member[method](`/time-entries/${entry.id}`);

  expect(response.status).toBe(403);
});

test('a manager can add time for a member', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  const { member } = await addMember(manager, 'member', 'Elias Varga');

  const entry = await createTimeEntry(manager, { projectId, memberId: member.id });

  expect(entry.memberName).toBe('Elias Varga');
});

test.each(['patch', 'delete'])('%s of an invoiced entry is refused as locked', async method => {
  const { manager, projectId, accountId } = await createWorkspaceWithProject();
  const entry = await createTimeEntry(manager, { projectId });
  await getBody(manager.post('/invoices', { accountId, includeUninvoiced: true }));

  const response = await manager[method](`/time-entries/${entry.id}`);

  expect(response.body.code).toBe('record_locked');
});

test('pages list every entry once, newest first', async () => {
  const { manager, projectId } = await createWorkspaceWithProject();
  for (const day of ['05', '07', '06']) {
    await createTimeEntry(manager, { projectId, start: `2027-01-${day}T08:00:00Z` });
  }

  const firstPage = await getBody(manager.get('/time-entries?limit=2'));
  const secondPage = await getBody(manager.get(`/time-entries?cursor=${firstPage.nextCursor}`));

  const dates = [...firstPage.items, ...secondPage.items].map(entry => entry.workDate);
  expect(dates).toEqual(['2027-01-07', '2027-01-06', '2027-01-05']);
});

test('filters combine', async () => {
  const { manager, projectId, accountId } = await createWorkspaceWithProject();
  const entry = await createTimeEntry(manager, { projectId, note: 'Checkout' });
  await createTimeEntry(manager, { projectId, note: 'Checkout', billable: false });
  await createTimeEntry(manager, { projectId, note: 'Planning' });

  const response = await manager.get(
    `/time-entries?accountId=${accountId}&billable=true&uninvoiced=true&search=check`,
  );

  expect(response.body.items).toEqual([entry]);
});
