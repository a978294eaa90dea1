import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import { createConfirmedOrder } from '../../factories/orders.ts';
import {
  createApprovedQuote,
  createPendingQuote,
  createSentQuote,
  getQuote,
} from '../../factories/quotes.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

async function changeDealAccount(client, dealId) {
  const account = await createAccount(client, { name: 'Orbit Marine' });
  return client.patch(`/deals/${dealId}`, { accountId: account.id });
}

test('a deal with a sent quote cannot be deleted', async () => {
  const manager = await createWorkspace();
  const { dealId } = await createSentQuote(manager);

  const response = await manager.delete(`/deals/${dealId}`);

  expect(response.body.code).toBe('record_in_use');
});

test('a deal whose quote was withdrawn can be deleted', async () => {
  const manager = await createWorkspace();
  const { id, dealId } = await createSentQuote(manager);
  await getBody(manager.post(`/quotes/${id}/withdraw`));

  const response = await manager.delete(`/deals/${dealId}`);

  expect(response.status).toBe(204);
});

test('an account with a sent quote cannot be deleted', async () => {
  const manager = await createWorkspace();
  const { accountId } = await createSentQuote(manager);

  const response = await manager.delete(`/accounts/${accountId}`);

  expect(response.body.code).toBe('record_in_use');
});

test.each([
  ['pending', createPendingQuote],
  ['approved', createApprovedQuote],
])("changing a deal's account returns its %s quote to draft", async (_status, createQuote) => {
  const manager = await createWorkspace();
  const quote = await createQuote(manager);

  await changeDealAccount(manager, quote.dealId);

  expect(await getQuote(manager, quote)).toMatchObject({
    status: 'draft',
    approverId: null,
    revision: quote.revision + 1,
  });
});

test("changing a deal's title keeps its quote approved", async () => {
  const manager = await createWorkspace();
  const quote = await createApprovedQuote(manager);

  await getBody(manager.patch(`/deals/${quote.dealId}`, { title: 'Phase 2' }));

  expect((await getQuote(manager, quote)).status).toBe('approved');
});

test.each([
  ['sent quote', createSentQuote],
  ['confirmed order', createConfirmedOrder],
])('the account of a deal with a %s cannot change', async (_name, createDocument) => {
  const manager = await createWorkspace();
  const { dealId } = await createDocument(manager);

  const response = await changeDealAccount(manager, dealId);

  expect(response.body.code).toBe('deal_account_locked');
});
