import { expect, test } from 'vitest';
import { createProject } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { createWorkspace, getBody } from '../support/clients.ts';

test('a timesheet sums the entries of each day that match the filter', async () => {
  const manager = await createWorkspace();
  const { id: projectId } = await createProject(manager);
  const entry = { projectId, start: '2027-01-05T09:00:00Z', end: '2027-01-05T10:00:00Z' };
  await createTimeEntry(manager, entry);
  await createTimeEntry(manager, entry);
  await createTimeEntry(manager, { ...entry, billable: false });

  const { items } = await getBody(manager.get('/timesheets?week=2027-01-07&billable=true'));

  expect(items[0].days).toEqual([{ date: '2027-01-05', minutes: 120 }]);
});
