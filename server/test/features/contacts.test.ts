import { expect, test } from 'vitest';
import { createAccount, createContact } from '../factories/accounts.ts';
import { createWorkspace, getErrorFields } from '../support/clients.ts';

test('search finds a contact by e-mail address', async () => {
  const manager = await createWorkspace();
  const contact = await createContact(manager, { email: 'buyer@halden.example' });
  await createContact(manager, { name: 'Other Person' });

  const response = await manager.get('/contacts?search=BUYER@');

  expect(response.body.items).toEqual([contact]);
});

test('a contact can move to another account', async () => {
  const manager = await createWorkspace();
  const contact = await createContact(manager);
  const account = await createAccount(manager, { name: 'Orbit Marine' });

  const response = await manager.patch(`/contacts/${contact.id}`, { accountId: account.id });

  expect(response.body.accountName).toBe('Orbit Marine');
});

test("a contact cannot join another workspace's account", async () => {
  const manager = await createWorkspace();
  const foreignAccount = await createAccount(await createWorkspace());

  const response = await manager.post('/contacts', { name: 'A', accountId: foreignAccount.id });

  expect(response.status).toBe(404);
  expect(getErrorFields(response)).toEqual(['accountId']);
});
