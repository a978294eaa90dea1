import { createWorkspace, getBody } from '../support/clients.ts';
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
