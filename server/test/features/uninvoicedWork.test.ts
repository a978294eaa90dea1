import { expect, test } from 'vitest';
import { createWorkspaceWithTime, invoiceProject } from '../factories/invoices.ts';
import { createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

function getWork(client, project) {
  return getBody(client.get(`/uninvoiced-work?accountId=${project.accountId}`));
}

function markNonBillable(client, entry) {
  return client.post('/uninvoiced-work/mark-non-billable', { timeEntryIds: [entry.id] });
}

test('the offer has the entries and the lines that an invoice would get', async () => {
  const { manager, project } = await createWorkspaceWithTime([60, 120]);

  const response = await manager.get(`/uninvoiced-work?projectId=${project.id}`);

  expect(response.body.timeEntries).toHaveLength(2);
  expect(response.body).toMatchObject({ lines: [{ minutes: 180, net: '240.00' }], net: '240.00' });
});

test('an entry without a rate is reported and gets no line', async () => {
  const { manager, project, entries } = await createWorkspaceWithTime([60], { billRate: null });

  const work = await getWork(manager, project);

  expect(work).toMatchObject({ unratedTimeEntries: [{ id: entries[0].id }], lines: [] });
});

test("work in another currency than the account's is reported and gets no line", async () => {
  const usdProject = { currency: 'USD', rateToBase: '0.8' };
  const { manager, project } = await createWorkspaceWithTime([60], usdProject);

  const work = await getWork(manager, project);

  expect(work).toMatchObject({ currency: 'EUR', otherCurrencies: ['USD'], lines: [] });
});

test('a request without an account or a project is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/uninvoiced-work');

  expect(getErrorFields(response)).toEqual(['accountId']);
});

test('an entry that is marked non-billable is no longer offered', async () => {
  const { manager, project, entries } = await createWorkspaceWithTime([60, 30]);

  await markNonBillable(manager, entries[0]);

  expect((await getWork(manager, project)).timeEntries).toMatchObject([{ id: entries[1].id }]);
});

test('an invoiced entry cannot be marked non-billable', async () => {
  const { manager, project, entries } = await createWorkspaceWithTime([60]);
  await invoiceProject(manager, project);

  const response = await markNonBillable(manager, entries[0]);

  expect(response.body.code).toBe('record_locked');
});
