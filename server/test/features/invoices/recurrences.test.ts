import { expect, test } from 'vitest';
import { runScheduler } from '../../../src/features/scheduler/service.ts';
import {
  buildLine,
  createInvoice,
  createRecurringDraft,
  createRecurringInvoice,
  createWorkspaceWithTime,
  getInvoice,
  invoiceProject,
  listDrafts,
  sendInvoice,
} from '../../factories/invoices.ts';
import { listNotifications } from '../../factories/notifications.ts';
import { createExchangeRate } from '../../factories/rates.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';
import { dependencies, setClock } from '../../support/testServer.ts';

function runSchedulerAt(instant) {
  setClock(instant);
  return runScheduler(dependencies);
}

test('two concurrent late passes create one draft and advance nextRun once', async () => {
  const manager = await createWorkspace();
  const source = await createRecurringInvoice(manager);

  await Promise.all([runSchedulerAt('2027-02-04T08:00Z'), runSchedulerAt('2027-02-04T08:00Z')]);

  expect(await listDrafts(manager)).toMatchObject([{ issueDate: '2027-02-01', total: '248.00' }]);
  expect((await getInvoice(manager, source)).nextRun).toBe('2027-03-01');
});

test('a pass after three missed runs creates a draft for each', async () => {
  const manager = await createWorkspace();
  await createRecurringInvoice(manager, { nextRun: '2027-01-31' });

  await runSchedulerAt('2027-04-02T08:00Z');

  const issueDates = (await listDrafts(manager)).map(draft => draft.issueDate);
  expect(issueDates.sort()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test.each([
  ['2027-02-28T12:55Z', []],
  ['2027-02-28T13:05Z', [{ issueDate: '2027-03-01' }]],
])(
  "a pass at %s follows the date in the workspace's time zone",
  async (instant, expectedDrafts) => {
    const manager = await createWorkspace({ timeZone: 'Australia/Sydney' });
    await createRecurringInvoice(manager, { nextRun: '2027-03-01' });

    await runSchedulerAt(instant);

    expect(await listDrafts(manager)).toMatchObject(expectedDrafts);
  },
);

test('a recurrence ends with the last run before its end date', async () => {
  const manager = await createWorkspace();
  const source = await createRecurringInvoice(manager, { recurrenceEndDate: '2027-02-15' });

  await runSchedulerAt('2027-04-02T08:00Z');

  expect(await listDrafts(manager)).toHaveLength(1);
  expect(await getInvoice(manager, source)).toMatchObject({ recurrence: 'none', nextRun: null });
});

test("a run leaves out the source's time lines", async () => {
  const { manager, project } = await createWorkspaceWithTime([60]);
  const fields = { lines: [buildLine()], recurrence: 'monthly' };
  await sendInvoice(manager, await invoiceProject(manager, project, fields));

  await runSchedulerAt('2027-02-11T08:00Z');

  const [draft] = await listDrafts(manager);
  expect((await getInvoice(manager, draft)).lines).toMatchObject([{ description: 'Workshop' }]);
});

test('a run shifts the service period by whole months', async () => {
  const manager = await createWorkspace();
  await createRecurringInvoice(manager, { periodStart: '2027-02-01', periodEnd: '2027-02-28' });

  await runSchedulerAt('2027-02-01T08:00Z');

  const draft = await getInvoice(manager, (await listDrafts(manager))[0]);
  expect(draft).toMatchObject({ periodStart: '2027-03-01', periodEnd: '2027-03-31' });
});

test('a run notifies the members who send invoices', async () => {
  const manager = await createWorkspace();

  const draft = await createRecurringDraft(manager);

  expect(await listNotifications(manager)).toMatchObject([{ targetId: draft.id }]);
});

test('a nextRun in the past is refused', async () => {
  const manager = await createWorkspace();
  const invoice = await createInvoice(manager);

  const response = await manager.patch(`/invoices/${invoice.id}`, {
    recurrence: 'monthly',
    nextRun: '2027-01-10',
  });

  expect(getErrorFields(response)).toEqual(['nextRun']);
});

test('a stopped recurrence creates no draft', async () => {
  const manager = await createWorkspace();
  const source = await createRecurringInvoice(manager);

  await getBody(manager.patch(`/invoices/${source.id}`, { recurrence: 'none' }));
  await runSchedulerAt('2027-02-04T08:00Z');

  expect(await listDrafts(manager)).toEqual([]);
});

test('voiding the source stops its recurrence', async () => {
  const manager = await createWorkspace();
  const source = await createRecurringInvoice(manager);

  const response = await manager.post(`/invoices/${source.id}/void`);

  expect(response.body).toMatchObject({ recurrence: 'none', nextRun: null });
});

test('an edited draft that replaces the source is what later runs copy', async () => {
  const manager = await createWorkspace();
  const draft = await createRecurringDraft(manager);
  await getBody(manager.patch(`/invoices/${draft.id}`, { lines: [buildLine({ qty: '3' })] }));
  await sendInvoice(manager, draft);

  await getBody(manager.post(`/invoices/${draft.id}/replace-source`));
  await runSchedulerAt('2027-02-11T08:00Z');

  expect(await listDrafts(manager)).toMatchObject([{ issueDate: '2027-02-11', net: '300.00' }]);
});

async function createDraftWithoutRate(manager) {
  await createRecurringInvoice(manager, { currency: 'USD', rateToBase: '0.80' });
  await runSchedulerAt('2027-02-01T08:00Z');
  return (await listDrafts(manager))[0];
}

test('a foreign-currency draft without a current rate cannot be sent', async () => {
  const manager = await createWorkspace();
  const draft = await createDraftWithoutRate(manager);

  const response = await manager.post(`/invoices/${draft.id}/send`, { recipientEmails: [] });

  expect(response.body.code).toBe('exchange_rate_required');
});

test("entering the source's rate manually lets the draft be sent", async () => {
  const manager = await createWorkspace();
  const draft = await createDraftWithoutRate(manager);

  await getBody(manager.patch(`/invoices/${draft.id}`, { rateToBase: '0.80' }));

  expect((await sendInvoice(manager, draft)).status).toBe('sent');
});

test('a draft without a rate takes one that the table gets before sending', async () => {
  const manager = await createWorkspace();
  const draft = await createDraftWithoutRate(manager);

  await createExchangeRate(manager, { date: '2027-02-01', rateToBase: '0.85' });

  expect((await sendInvoice(manager, draft)).rateToBase).toBe('0.85');
});
