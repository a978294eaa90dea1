import { expect, test } from 'vitest';
import { createProject } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';

async function createTrackedProject() {
  const manager = await createWorkspace();
  const { id: projectId } = await createProject(manager, { name: 'Webshop', billRate: '80' });
  const entry = await createTimeEntry(manager, { projectId, minutes: 90 });
  await createTimeEntry(manager, { projectId, start: '2027-01-08T08:00:00Z', billable: false });
  return { manager, projectId, entry };
}

test.each([
  ['project', [{ name: 'Webshop', minutes: 150 }]],
  ['member', [{ name: 'Maria Manager', minutes: 150 }]],
  ['task', [{ key: null, minutes: 150 }]],
  ['day', [{ key: '2027-01-08' }, { key: '2027-01-11', minutes: 90 }]],
])('a summary by %s has the same totals and its own groups', async (groupBy, groups) => {
  const { manager } = await createTrackedProject();

  const response = await manager.get(`/time-entries/summary?groupBy=${groupBy}`);

  expect(response.body).toMatchObject({
    minutes: 150,
    billableMinutes: 90,
    billableValue: '120.00',
    groups,
  });
});

test('stored project totals equal the entries after a move, an edit and a deletion', async () => {
  const { manager, projectId, entry } = await createTrackedProject();
  const otherProject = await createProject(manager, { billRate: '50' });
  const deletedEntry = await createTimeEntry(manager, { projectId });

  await getBody(manager.patch(`/time-entries/${entry.id}`, { projectId: otherProject.id }));
  await getBody(manager.patch(`/time-entries/${entry.id}`, { end: '2027-01-11T10:00:00Z' }));
  await getBody(manager.delete(`/time-entries/${deletedEntry.id}`));

  const storedSummary = await getBody(manager.get('/time-entries/summary'));
  const scannedSummary = await getBody(manager.get('/time-entries/summary?from=2000-01-01'));
  expect(storedSummary).toEqual(scannedSummary);
});

test('the value of time in a foreign currency is in the base currency', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager, {
    currency: 'USD',
    rateToBase: '0.80',
    billRate: '150',
  });
  await createTimeEntry(manager, { projectId: project.id, minutes: 100 * 60 });

  const response = await manager.get('/time-entries/summary');

  expect(response.body.billableValue).toBe('12000.00');
});

test('a project member reads the hours without their value', async () => {
  const { manager } = await createTrackedProject();
  const member = await addMember(manager, 'member');

  const response = await member.get('/time-entries/summary');

  expect(response.body.minutes).toBe(150);
  expect(response.text).not.toContain('billableValue');
});
