import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { getSystemActor, runWriteTransaction } from '../../../src/database/transaction.ts';
import { EVENT_TYPES } from '../../../src/features/integrations/eventTypes.ts';
import { createAccount, createContact } from '../../factories/accounts.ts';
import { createBill } from '../../factories/bills.ts';
import { createLostDeal, createWonDeal } from '../../factories/deals.ts';
import { createConnectedWorkspace, listDeliveries } from '../../factories/integrations.ts';
import { createCreditNote, createPayment, createSentInvoice } from '../../factories/invoices.ts';
import { createConfirmedOrder } from '../../factories/orders.ts';
import { createProject, createTask } from '../../factories/projects.ts';
import { createApprovedQuote, createSentQuote } from '../../factories/quotes.ts';
import { createTimeEntry, startTimer, stopTimer } from '../../factories/timeEntries.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';
import { dependencies, START_TIME } from '../../support/testServer.ts';

async function createPaidInvoice(manager) {
  const invoice = await createSentInvoice(manager);
  await createPayment(manager, invoice, { amount: invoice.total });
  return invoice;
}

async function createVoidInvoice(manager) {
  const invoice = await createSentInvoice(manager);
  return getBody(manager.post(`/invoices/${invoice.id}/void`));
}

async function createCompletedProject(manager) {
  const project = await createProject(manager);
  return getBody(manager.patch(`/projects/${project.id}`, { status: 'done' }));
}

async function createCompletedTask(manager) {
  const task = await createTask(manager);
  return getBody(manager.patch(`/tasks/${task.id}`, { done: true }));
}

async function createProjectTimeEntry(manager) {
  return createTimeEntry(manager, { projectId: (await createProject(manager)).id });
}

test.each([
  ['account.created', createAccount],
  ['contact.created', createContact],
  ['deal.won', createWonDeal],
  ['deal.lost', createLostDeal],
  ['quote.approved', createApprovedQuote],
  ['quote.sent', createSentQuote],
  ['order.confirmed', createConfirmedOrder],
  ['project.created', createProject],
  ['project.completed', createCompletedProject],
  ['task.created', createTask],
  ['task.completed', createCompletedTask],
  ['time_entry.created', createProjectTimeEntry],
  ['bill.created', createBill],
  ['invoice.sent', createSentInvoice],
  ['invoice.paid', createPaidInvoice],
  ['invoice.voided', createVoidInvoice],
])('a filter of %s yields one delivery of that event', async (eventType, createRecord) => {
  const { manager, integration } = await createConnectedWorkspace({ eventTypes: [eventType] });

  const record = await createRecord(manager);

  expect(await listDeliveries(manager, integration)).toMatchObject([
    { eventType, data: { id: record.id } },
  ]);
});

test('the event types are exactly those with a trigger', async () => {
  const { rows } = await dependencies.pool.query(
    `SELECT DISTINCT split_part(tgname, ' ', 2) AS type FROM pg_trigger WHERE tgname LIKE 'raise %'`,
  );

  expect(rows.map(row => row.type).sort()).toEqual([...EVENT_TYPES].sort());
});

test("an event carries the record's values as committed", async () => {
  const { manager, integration } = await createConnectedWorkspace({ eventTypes: ['invoice.sent'] });

  const { number, total, balance, accountName } = await createSentInvoice(manager);

  const [delivery] = await listDeliveries(manager, integration);
  expect(delivery.data).toMatchObject({ number, total, balance, accountName });
});

test('a timer raises one event, with the minutes at which it stopped', async () => {
  const { manager, integration } = await createConnectedWorkspace({
    eventTypes: ['time_entry.created'],
  });
  const project = await createProject(manager);
  const entry = await startTimer(manager, { projectId: project.id, start: '2027-01-11T09:30:00Z' });

  await stopTimer(manager, entry, START_TIME);

  expect(await listDeliveries(manager, integration)).toMatchObject([{ data: { minutes: 30 } }]);
});

test('a fully credited invoice raises no invoice.paid', async () => {
  const { manager, integration } = await createConnectedWorkspace({ eventTypes: ['invoice.paid'] });
  const invoice = await createSentInvoice(manager);

  await createCreditNote(manager, invoice, { kind: 'full' });

  expect(await listDeliveries(manager, integration)).toEqual([]);
});

test("another workspace's record raises no event", async () => {
  const { manager, integration } = await createConnectedWorkspace();

  await createAccount(await createWorkspace());

  expect(await listDeliveries(manager, integration)).toEqual([]);
});

test('an imported record raises no event', async () => {
  const { manager, integration } = await createConnectedWorkspace();
  const actor = await getSystemActor(dependencies, manager.workspace.id);

  await runWriteTransaction(dependencies, actor, async transaction => {
    await transaction.execute(sql`SELECT set_config('app.is_importing', 'on', true)`);
    await transaction.execute(sql`
      INSERT INTO accounts (id, name, currency, created_at)
      VALUES (${randomUUID()}, 'Halden Foods', 'EUR', ${transaction.now})`);
  });

  expect(await listDeliveries(manager, integration)).toEqual([]);
});
