import { addMember, createWorkspace, getBody } from '../support/clients.ts';
import { createDeal } from './deals.ts';
import { buildLine } from './documents.ts';

export async function createSalesTeam() {
  const manager = await createWorkspace();
  return { manager, salesperson: await addMember(manager, 'sales', 'Sam Sales') };
}

export function createQuoteTemplate(manager, fields = {}) {
  return getBody(manager.post('/quote-templates', { name: 'Workshop', ...fields }));
}

/** A draft of 100.00, for a new deal unless `dealId` is given. */
export async function createQuote(client, fields = {}) {
  const dealId = fields.dealId ?? (await createDeal(client)).id;
  return getBody(client.post('/quotes', { lines: [buildLine()], ...fields, dealId }));
}

export async function createPendingQuote(client, fields) {
  const { id } = await createQuote(client, fields);
  return getBody(client.post(`/quotes/${id}/submit`));
}

export async function createApprovedQuote(manager, fields) {
  const { id, revision } = await createPendingQuote(manager, fields);
  return getBody(manager.post(`/quotes/${id}/approve`, { revision }));
}

export async function createRejectedQuote(manager, fields) {
  const { id, revision } = await createPendingQuote(manager, fields);
  return getBody(manager.post(`/quotes/${id}/reject`, { revision, comment: 'Too cheap' }));
}

export async function createSentQuote(manager, { recipientEmails = [], ...fields } = {}) {
  const { id } = await createApprovedQuote(manager, fields);
  return getBody(manager.post(`/quotes/${id}/send`, { recipientEmails }));
}

/** The path of a sent quote's page for the customer. */
export async function createQuotePagePath(client, quote) {
  const { url } = await getBody(client.post(`/quotes/${quote.id}/link`));
  return new URL(url).pathname;
}

export function getQuote(client, quote) {
  return getBody(client.get(`/quotes/${quote.id}`));
}
