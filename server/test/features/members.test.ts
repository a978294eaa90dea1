import { expect, test } from 'vitest';
import { signIn } from '../factories/auth.ts';
import { createActivity } from '../factories/activities.ts';
import { createDeal } from '../factories/deals.ts';
import { createProject, createTask } from '../factories/projects.ts';
import { createTimeEntry, startTimer } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';
import { START_TIME } from '../support/testServer.ts';

async function createTeam(role = 'member') {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, role);
  return { manager, colleague, colleaguePath: `/members/${colleague.member.id}` };
}

test('a new role applies to the existing session', async () => {
  const { manager, colleague, colleaguePath } = await createTeam();

  await manager.patch(colleaguePath, { role: 'sales' });

  expect((await colleague.post('/accounts', { name: 'Halden Foods' })).status).toBe(201);
});

test.each([
  ['member', []],
  ['sales', ['billRate']],
  ['finance', ['billRate', 'hourlyCost']],
])('role %s reads the rates %j', async (role, expectedFields) => {
  const { manager, colleague, colleaguePath } = await createTeam(role);
  await getBody(manager.patch(colleaguePath, { billRate: '80', hourlyCost: '40' }));

  const { body } = await colleague.get(colleaguePath);

  expect(['billRate', 'hourlyCost'].filter(field => field in body)).toEqual(expectedFields);
});

test("changing one's profile keeps the rates that the role cannot read", async () => {
  const { manager, colleague, colleaguePath } = await createTeam();
  await getBody(manager.patch(colleaguePath, { hourlyCost: '40' }));

  await colleague.patch('/profile', { name: 'Elias Varga' });

  const { body } = await manager.get(colleaguePath);
  expect(body).toMatchObject({ name: 'Elias Varga', hourlyCost: '40.00' });
});

test('the profile refuses a role', async () => {
  const { colleague } = await createTeam();

  const response = await colleague.patch('/profile', { role: 'manager' });

  expect(getErrorFields(response)).toEqual(['role']);
});

test('more than 24 hours a day is refused by field name', async () => {
  const { manager, colleaguePath } = await createTeam();

  const response = await manager.patch(colleaguePath, { hoursPerDay: '24.5' });

  expect(getErrorFields(response)).toEqual(['hoursPerDay']);
});

test.each([{ role: 'sales' }, { active: false }])(
  '%j is refused for the last manager',
  async changes => {
    const manager = await createWorkspace();

    const response = await manager.patch(`/members/${manager.member.id}`, changes);

    expect(response.body).toMatchObject({ status: 409, code: 'last_manager' });
  },
);

test('two managers who demote each other at once leave one manager', async () => {
  const { manager, colleague, colleaguePath } = await createTeam('manager');

  await Promise.all([
    manager.patch(colleaguePath, { role: 'member' }),
    colleague.patch(`/members/${manager.member.id}`, { role: 'member' }),
  ]);

  expect((await manager.get('/members?role=manager')).body.items).toHaveLength(1);
});

test('a deactivated member cannot sign in', async () => {
  const { manager, colleague, colleaguePath } = await createTeam();

  await manager.patch(colleaguePath, { active: false });

  expect((await signIn(colleague)).status).toBe(401);
});

test('a reactivated member signs in again, and the old session stays ended', async () => {
  const { manager, colleague, colleaguePath } = await createTeam();
  await getBody(manager.patch(colleaguePath, { active: false }));

  await manager.patch(colleaguePath, { active: true });

  expect((await colleague.get('/auth/session')).status).toBe(401);
  expect((await signIn(colleague)).status).toBe(200);
});

test('time without a rate takes the first rate that is set, and keeps it', async () => {
  const { manager, colleague, colleaguePath } = await createTeam();
  const entry = await createTimeEntry(colleague, { projectId: (await createProject(manager)).id });

  await manager.patch(colleaguePath, { billRate: '80' });
  await manager.patch(colleaguePath, { billRate: '100' });

  expect((await manager.get(`/time-entries/${entry.id}`)).body.billRate).toBe('80.00');
});

test("deactivation stops the member's timer", async () => {
  const { manager, colleague, colleaguePath } = await createTeam();
  const entry = await startTimer(colleague, { projectId: (await createProject(manager)).id });

  await manager.patch(colleaguePath, { active: false });

  expect((await manager.get(`/time-entries/${entry.id}`)).body.end).toBe(START_TIME);
});

test.each([
  ['an open task moves to the successor', false, 'manager'],
  ['a done task keeps its assignee', true, 'colleague'],
])('on deactivation %s', async (_outcome, done, expectedAssignee) => {
  const team = await createTeam();
  const { manager, colleague, colleaguePath } = team;
  const task = await createTask(manager, { assigneeId: colleague.member.id, done });

  await manager.patch(colleaguePath, { active: false, reassignToId: manager.member.id });

  const { body } = await manager.get(`/tasks/${task.id}`);
  expect(body.assigneeId).toBe(team[expectedAssignee].member.id);
});

test('on deactivation an open deal moves to the successor', async () => {
  const { manager, colleague, colleaguePath } = await createTeam('sales');
  const deal = await createDeal(colleague);

  await manager.patch(colleaguePath, { active: false, reassignToId: manager.member.id });

  expect((await manager.get(`/deals/${deal.id}`)).body.ownerId).toBe(manager.member.id);
});

test("on deactivation a deal's planned activity follows the deal", async () => {
  const { manager, colleague, colleaguePath } = await createTeam('sales');
  const activity = await createActivity(colleague, { dealId: (await createDeal(colleague)).id });

  await manager.patch(colleaguePath, { active: false, reassignToId: manager.member.id });

  expect((await manager.get(`/activities/${activity.id}`)).body.ownerId).toBe(manager.member.id);
});

test('reassigning deals to a project member is refused by field name', async () => {
  const { manager, colleague, colleaguePath } = await createTeam('sales');
  const { member } = await addMember(manager, 'member');
  await createDeal(colleague);

  const response = await manager.patch(colleaguePath, { active: false, reassignToId: member.id });

  expect(getErrorFields(response)).toEqual(['reassignToId']);
});

test('reassigning work to the deactivated member is refused and changes nothing', async () => {
  const { manager, colleague, colleaguePath } = await createTeam();

  const response = await manager.patch(colleaguePath, {
    active: false,
    reassignToId: colleague.member.id,
  });

  expect(getErrorFields(response)).toEqual(['reassignToId']);
  expect((await colleague.get('/auth/session')).status).toBe(200);
});

test.each([
  ['get', ''],
  ['get', '/open-work'],
  ['patch', ''],
])("%s /members/{id}%s answers 404 for another workspace's member", async (method, suffix) => {
  const { colleaguePath } = await createTeam();
  const otherManager = await createWorkspace();

  const response = await otherManager[method](colleaguePath + suffix);

  expect(response.status).toBe(404);
});
