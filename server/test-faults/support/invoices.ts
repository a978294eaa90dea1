import { getBody } from './client.ts';

export const CUSTOMER_EMAIL = 'billing@customer.example';

const LINE = { description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24' };
export const LINES = [LINE, LINE, LINE];

export function createAccount(client) {
  return getBody(client.post('/accounts', { name: 'Halden Foods' }));
}

export async function createSentInvoice(client, { recipientEmails = [], ...fields } = {}) {
  const { id: accountId } = await createAccount(client);
  const draft = await getBody(client.post('/invoices', { accountId, lines: LINES, ...fields }));
  return getBody(client.post(`/invoices/${draft.id}/send`, { recipientEmails }));
}

export function createMailedInvoice(client) {
  return createSentInvoice(client, { recipientEmails: [CUSTOMER_EMAIL] });
}

export async function countJobs(cluster, condition = 'true') {
  const rows = await cluster.queryRows(
    `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_invoice_mail' AND ${condition}`,
  );
  return rows.length;
}
