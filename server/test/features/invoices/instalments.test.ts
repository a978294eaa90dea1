import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import {
  buildLine,
  createCreditNote,
  createInvoice,
  sendInvoice,
} from '../../factories/invoices.ts';
import { createProject } from '../../factories/projects.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';

async function createFixedPriceProject() {
  const manager = await createWorkspace();
  const project = await createProject(manager, { billingType: 'fixed', fixedPrice: '30000' });
  const buildRequest = (amount?) => ({
    accountId: project.accountId,
    lines: [],
    instalments: [{ projectId: project.id, amount }],
  });
  return { manager, project, buildRequest };
}

test('an instalment states its share of the fixed price', async () => {
  const { manager, buildRequest } = await createFixedPriceProject();

  const invoice = await createInvoice(manager, buildRequest('9000'));

  expect(invoice.lines).toMatchObject([
    { description: 'Loyalty pilot · Instalment, 30%', net: '9000.00' },
  ]);
});

test('an instalment without an amount takes what an entered deposit leaves', async () => {
  const { manager, project, buildRequest } = await createFixedPriceProject();
  const lines = [buildLine({ qty: '1', unitPrice: '9000' })];
  await createInvoice(manager, { accountId: project.accountId, projectId: project.id, lines });

  const invoice = await createInvoice(manager, buildRequest());

  expect(invoice.net).toBe('21000.00');
});

test('an instalment above the remainder is refused', async () => {
  const { manager, buildRequest } = await createFixedPriceProject();
  await createInvoice(manager, buildRequest('9000'));

  const response = await manager.post('/invoices', buildRequest('21000.01'));

  expect(getErrorFields(response)).toEqual(['instalments.0.amount']);
});

test('a fully credited instalment can be invoiced again', async () => {
  const { manager, buildRequest } = await createFixedPriceProject();
  const deposit = await sendInvoice(manager, await createInvoice(manager, buildRequest('9000')));
  await createCreditNote(manager, deposit);

  const invoice = await createInvoice(manager, buildRequest());

  expect(invoice.net).toBe('30000.00');
});

test('a project with an invoiced instalment cannot move to another account', async () => {
  const { manager, project, buildRequest } = await createFixedPriceProject();
  await sendInvoice(manager, await createInvoice(manager, buildRequest('9000')));
  const otherAccount = await createAccount(manager);

  const response = await manager.patch(`/projects/${project.id}`, { accountId: otherAccount.id });

  expect(response.body.code).toBe('record_in_use');
});

test('a project with an invoiced instalment is reported as not deletable', async () => {
  const { manager, project, buildRequest } = await createFixedPriceProject();
  await sendInvoice(manager, await createInvoice(manager, buildRequest('9000')));

  const response = await manager.get(`/projects/${project.id}/usage`);

  expect(response.body.isDeletable).toBe(false);
});
