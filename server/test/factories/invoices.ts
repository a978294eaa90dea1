import { runScheduler } from '../../src/features/scheduler/service.ts';
import { createWorkspace, getBody } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';
import { createAccount } from './accounts.ts';
import { createTimeEntry } from './timeEntries.ts';

/** By default 248.00 with VAT. */
export function buildLine(fields = {}) {
  return { description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24', ...fields };
}

export async function createInvoice(client, fields = {}) {
  const accountId = fields.accountId ?? (await createAccount(client)).id;
  return getBody(client.post('/invoices', { accountId, lines: [buildLine()], ...fields }));
}

export function getInvoice(client, invoice) {
  return getBody(client.get(`/invoices/${invoice.id}`));
}

export function sendInvoice(client, invoice, recipientEmails = []) {
  return getBody(client.post(`/invoices/${invoice.id}/send`, { recipientEmails }));
}

export async function createSentInvoice(client, { recipientEmails, ...fields } = {}) {
  return sendInvoice(client, await createInvoice(client, fields), recipientEmails);
}

export function createPayment(client, invoice, fields = {}) {
  return getBody(
    client.post(`/invoices/${invoice.id}/payments`, { amount: invoice.total, ...fields }),
  );
}

export function createCreditNote(client, invoice, fields = {}) {
  return getBody(client.post(`/invoices/${invoice.id}/credit-notes`, fields));
}

export function scheduleInvoice(client, invoice, issueDate, recipientEmails = []) {
  return getBody(client.post(`/invoices/${invoice.id}/schedule`, { issueDate, recipientEmails }));
}

/** A sent invoice that repeats monthly, by default from 1 February. */
export function createRecurringInvoice(client, fields = {}) {
  return createSentInvoice(client, { recurrence: 'monthly', nextRun: '2027-02-01', ...fields });
}

/** Newest first. */
export async function listDrafts(client) {
  const { items } = await getBody(client.get('/invoices?status=draft'));
  return items;
}

/** The draft that a new recurrence creates on the day of `START_TIME`. */
export async function createRecurringDraft(client, fields = {}) {
  const { accountId } = await createRecurringInvoice(client, { nextRun: '2027-01-11', ...fields });
  await runScheduler(dependencies);
  const drafts = await listDrafts(client);
  return getInvoice(
    client,
    drafts.find(draft => draft.accountId === accountId),
  );
}

/** A draft of the project's uninvoiced time. */
export function invoiceProject(client, project, fields = {}) {
  return getBody(
    client.post('/invoices', {
      accountId: project.accountId,
      projectId: project.id,
      includeUninvoiced: true,
      ...fields,
    }),
  );
}

/** A new workspace with one hourly project, at rate 80 by default, and an entry per duration. */
export async function createWorkspaceWithTime(entryMinutes, projectFields = {}) {
  const manager = await createWorkspace();
  const account = await createAccount(manager);
  const project = await getBody(
    manager.post('/projects', {
      name: 'Webshop',
      accountId: account.id,
      billRate: '80',
      ...projectFields,
    }),
  );
  const entries = [];
  for (const minutes of entryMinutes) {
    entries.push(await createTimeEntry(manager, { projectId: project.id, minutes }));
  }
  return { manager, project, entries };
}

/** An expense, by default of 45.00 without VAT, that is billable to `project` in full. */
export function createProjectExpense(client, project, { amount = '45', ...fields } = {}) {
  const splits = [{ projectId: project.id, amount, billable: true }];
  return getBody(
    client.post('/bills', {
      kind: 'expense',
      supplier: 'City Taxi',
      date: '2027-01-08',
      amount,
      vatPct: '0',
      splits,
      ...fields,
    }),
  );
}
