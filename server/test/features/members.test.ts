import { expect, test } from 'vitest';
import { signIn } from '../factories/auth.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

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
