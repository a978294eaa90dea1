import { expect, test } from 'vitest';
import { createProject } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';

async function createTimeBeforeRateChange() {
  const manager = await createWorkspace();
  const { id: projectId } = await createProject(manager, { billRate: '80' });
  await createTimeEntry(manager, { projectId, start: '2027-01-04T08:00:00Z' });
  await createTimeEntry(manager, { projectId, start: '2027-01-08T08:00:00Z' });
  await getBody(manager.patch(`/projects/${projectId}`, { billRate: '100' }));
  return { manager, projectId };
}

test('a rate change leaves earlier entries alone', async () => {
  const { manager, projectId } = await createTimeBeforeRateChange();

  await createTimeEntry(manager, { projectId });

  const response = await manager.get('/time-entries/summary?uninvoiced=true');
  expect(response.body.billableValue).toBe('260.00');
});

test('repricing changes only entries from the given date', async () => {
  const { manager, projectId } = await createTimeBeforeRateChange();

  await getBody(manager.post('/time-entries/reprice', { projectId, from: '2027-01-08' }));

  const response = await manager.get('/time-entries');
  expect(response.body.items.map(entry => entry.billRate)).toEqual(['100.00', '80.00']);
});

test("sales cannot reprice a member's time", async () => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales');

  const response = await sales.post('/time-entries/reprice', {
    memberId: manager.member.id,
    from: '2027-01-01',
  });

  expect(response.status).toBe(403);
});

test("without a project rate the member's rate is converted to the project's currency", async () => {
  const manager = await createWorkspace();
  await getBody(manager.patch(`/members/${manager.member.id}`, { billRate: '120' }));
  const project = await createProject(manager, { currency: 'USD', rateToBase: '0.80' });

  const entry = await createTimeEntry(manager, { projectId: project.id });

  expect(entry).toMatchObject({ billRate: '150.00', currency: 'USD' });
});

test('an entry without a rate takes the first one that is set', async () => {
  const manager = await createWorkspace();
  const { id: projectId } = await createProject(manager, { billRate: null });
  const entry = await createTimeEntry(manager, { projectId });

  await getBody(manager.patch(`/projects/${projectId}`, { billRate: '90' }));
  await getBody(manager.patch(`/projects/${projectId}`, { billRate: '95' }));

  const response = await manager.get(`/time-entries/${entry.id}`);
  expect(response.body.billRate).toBe('90.00');
});

test.each([
  ['finance', ['billRate', 'hourlyCost']],
  ['sales', ['billRate']],
  ['member', []],
])('role %s reads the rates %j', async (role, expectedFields) => {
  const { manager } = await createTimeBeforeRateChange();
  const client = await addMember(manager, role);

  const { items } = await getBody(client.get('/time-entries'));

  expect(['billRate', 'hourlyCost'].filter(field => field in items[0])).toEqual(expectedFields);
});
