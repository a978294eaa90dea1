import { expect, test } from 'vitest';
import { createAccount } from '../factories/accounts.ts';
import { createProject, createTask, getDefaultPipeline } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

async function listNames(client, query = '') {
  const { items } = await getBody(client.get(`/projects?${query}`));
  return items.map(project => project.name);
}

test('a project with only a name and an account is hourly and in the first stage', async () => {
  const manager = await createWorkspace();

  const project = await createProject(manager);

  expect(project).toMatchObject({
    accountName: 'Halden Foods',
    billingType: 'hourly',
    currency: 'EUR',
    stageName: 'Planning',
    status: 'active',
  });
});

test('a customer project without an account is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/projects', { name: 'Loyalty pilot' });

  expect(getErrorFields(response)).toEqual(['accountId']);
});

test('making a project internal removes its account', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);

  const response = await manager.patch(`/projects/${project.id}`, { billingType: 'internal' });

  expect(response.body.accountId).toBeNull();
});

test('an end before the start is refused', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager, { start: '2027-02-01' });

  const response = await manager.patch(`/projects/${project.id}`, { end: '2027-01-31' });

  expect(getErrorFields(response)).toEqual(['end']);
});

test("an account's foreign currency needs an exchange rate", async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { currency: 'USD' });

  const response = await manager.post('/projects', { name: 'Portal', accountId: account.id });

  expect(response.body.code).toBe('exchange_rate_required');
});

test('the currency cannot change once time is tracked', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  await createTimeEntry(manager, { projectId: project.id });

  const response = await manager.patch(`/projects/${project.id}`, {
    currency: 'USD',
    rateToBase: '0.8',
  });

  expect(getErrorFields(response)).toEqual(['currency']);
});

test('memberIds replaces the team', async () => {
  const manager = await createWorkspace();
  const { member } = await addMember(manager, 'member', 'Noor Haddad');
  const project = await createProject(manager, { memberIds: [manager.member.id] });

  const response = await manager.patch(`/projects/${project.id}`, { memberIds: [member.id] });

  expect(response.body.team).toMatchObject([{ id: member.id, name: 'Noor Haddad' }]);
});

test("another workspace's member cannot join the team", async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const { member } = await createWorkspace();

  const response = await manager.patch(`/projects/${project.id}`, { memberIds: [member.id] });

  expect(getErrorFields(response)).toEqual(['memberIds']);
});

test('a project member reads no rate, price or cost budget', async () => {
  const manager = await createWorkspace();
  const { id } = await createProject(manager, { billRate: '8', fixedPrice: '9', budgetCost: '7' });
  const member = await addMember(manager, 'member');

  const responses = await Promise.all(['/projects', `/projects/${id}`, '/sync'].map(member.get));

  for (const response of responses) {
    expect(response.text).toContain(id);
    expect(response.text).not.toMatch(/billRate|fixedPrice|budgetCost/);
  }
});

test('a salesperson cannot set the cost budget', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const salesperson = await addMember(manager, 'sales');

  const response = await salesperson.patch(`/projects/${project.id}`, { budgetCost: '1' });

  expect(response.status).toBe(403);
});

test("a salesperson's edit keeps the cost budget that they cannot read", async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager, { budgetCost: '5000' });
  const salesperson = await addMember(manager, 'sales');

  await salesperson.patch(`/projects/${project.id}`, { billRate: '90' });

  const response = await manager.get(`/projects/${project.id}`);
  expect(response.body).toMatchObject({ billRate: '90.00', budgetCost: '5000.00' });
});

test("entries without a rate take the project's first rate", async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const entry = await createTimeEntry(manager, { projectId: project.id });

  await manager.patch(`/projects/${project.id}`, { billRate: '80' });

  const response = await manager.get(`/time-entries/${entry.id}`);
  expect(response.body.billRate).toBe('80.00');
});

test('the list leaves out archived projects unless asked for them', async () => {
  const manager = await createWorkspace();
  await createProject(manager, { name: 'Finished', status: 'done' });
  await createProject(manager, { name: 'Old', status: 'archived' });

  const names = [await listNames(manager), await listNames(manager, 'status=archived')];

  expect(names).toEqual([['Finished'], ['Old']]);
});

test("search matches the account's name", async () => {
  const manager = await createWorkspace();
  await createProject(manager, { name: 'Loyalty pilot' });
  await createProject(manager, { name: 'Recruiting', billingType: 'internal' });

  const names = await listNames(manager, 'search=HALDEN');

  expect(names).toEqual(['Loyalty pilot']);
});

test('a project moved before another takes that index in the stage', async () => {
  const manager = await createWorkspace();
  const stageId = (await getDefaultPipeline(manager, 'project')).stages[1].id;
  await createProject(manager, { name: 'A', stageId });
  const projectB = await createProject(manager, { name: 'B', stageId });
  const projectC = await createProject(manager, { name: 'C' });

  await manager.post(`/projects/${projectC.id}/move`, { stageId, beforeId: projectB.id });

  expect(await listNames(manager, `stageId=${stageId}`)).toEqual(['A', 'C', 'B']);
});

test('a project cannot move to a sales stage', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const { stages } = await getDefaultPipeline(manager, 'sales');

  const response = await manager.post(`/projects/${project.id}/move`, { stageId: stages[0].id });

  expect(getErrorFields(response)).toEqual(['stageId']);
});

test('deleting a project deletes its tasks', async () => {
  const manager = await createWorkspace();
  const task = await createTask(manager);

  await manager.delete(`/projects/${task.projectId}`);

  const response = await manager.get(`/tasks/${task.id}`);
  expect(response.status).toBe(404);
});

test('a project with tracked time is not deleted', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  await createTimeEntry(manager, { projectId: project.id });

  const response = await manager.delete(`/projects/${project.id}`);

  expect(response.body.code).toBe('record_in_use');
});

test("another workspace's project answers 404 on every route", async () => {
  const project = await createProject(await createWorkspace());
  const outsider = await createWorkspace();
  const path = `/projects/${project.id}`;

  const responses = await Promise.all([
    outsider.get(path),
    outsider.get(`${path}/usage`),
    outsider.get(`${path}/board-columns`),
    outsider.patch(path, { name: 'Other' }),
    outsider.post(`${path}/move`, { stageId: project.stageId }),
    outsider.delete(path),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404, 404, 404]);
});

test('a project with a split is reported as not deletable', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const splits = [{ projectId: project.id, amount: '100' }];
  const bill = { kind: 'bill', supplier: 'Pixelbank', date: '2027-01-11', amount: '100', splits };
  await getBody(manager.post('/bills', bill));

  const response = await manager.get(`/projects/${project.id}/usage`);

  expect(response.body.isDeletable).toBe(false);
});
