import { beforeAll, expect, test } from 'vitest';
import {
  createPayment,
  createSentInvoice,
  createWorkspaceWithTime,
} from '../../factories/invoices.ts';
import { addMember, createWorkspace } from '../../support/clients.ts';

let manager, outsider, ids;

beforeAll(async () => {
  const workspace = await createWorkspaceWithTime([60]);
  manager = workspace.manager;
  outsider = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  ids = {
    invoice: invoice.id,
    account: invoice.accountId,
    payment: (await createPayment(manager, invoice)).id,
    project: workspace.project.id,
    entry: workspace.entries[0].id,
  };
});

test.each([
  ['get', '/invoices/{invoice}'],
  ['patch', '/invoices/{invoice}', { note: '' }],
  ['delete', '/invoices/{invoice}'],
  ['get', '/invoices/{invoice}/events'],
  ['post', '/invoices/{invoice}/send', { recipientEmails: [] }],
  ['post', '/invoices/{invoice}/mail', { recipientEmails: ['billing@halden.example'] }],
  ['post', '/invoices/{invoice}/void'],
  ['get', '/invoices/{invoice}/payments'],
  ['post', '/invoices/{invoice}/payments', { amount: '1' }],
  ['get', '/invoices/{invoice}/payments/{payment}'],
  ['patch', '/invoices/{invoice}/payments/{payment}', { amount: '1' }],
  ['delete', '/invoices/{invoice}/payments/{payment}'],
  ['get', '/uninvoiced-work?accountId={account}'],
  ['get', '/uninvoiced-work?projectId={project}'],
])('%s %s answers 404 in another workspace', async (method, template, body = undefined) => {
  const path = template.replace(/\{(\w+)\}/g, (_match, name) => ids[name]);

  const response = await outsider[method](path, body);

  expect(response.status).toBe(404);
});

test("another workspace's account cannot be invoiced", async () => {
  const response = await outsider.post('/invoices', { accountId: ids.account });

  expect(response.status).toBe(404);
});

test("another workspace's entry cannot be marked non-billable", async () => {
  const response = await outsider.post('/uninvoiced-work/mark-non-billable', {
    timeEntryIds: [ids.entry],
  });

  expect(response.status).toBe(404);
});

test('a project member receives no invoice or payment from /sync', async () => {
  const member = await addMember(manager, 'member');

  const response = await member.get('/sync');

  expect(response.status).toBe(200);
  expect(response.text).not.toContain('248.00');
});
