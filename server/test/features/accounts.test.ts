import { expect, test } from 'vitest';
import { createAccount, createContact } from '../factories/accounts.ts';
import { createDeal } from '../factories/deals.ts';
import { createWorkspace, getErrorFields } from '../support/clients.ts';

function getNames(response) {
  return response.body.items.map(account => account.name);
}

test('a new account takes the base currency', async () => {
  const manager = await createWorkspace({ baseCurrency: 'SEK' });

  const response = await manager.post('/accounts', { name: 'Halden Foods' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ name: 'Halden Foods', currency: 'SEK', archived: false });
});

test('pages list every account once, by name without case', async () => {
  const manager = await createWorkspace();
  for (const name of ['cedar', 'Birch', 'alder']) {
    await createAccount(manager, { name });
  }

  const firstPage = await manager.get('/accounts?limit=2');
  const secondPage = await manager.get(`/accounts?limit=2&cursor=${firstPage.body.nextCursor}`);

  expect([...getNames(firstPage), ...getNames(secondPage)]).toEqual(['alder', 'Birch', 'cedar']);
  expect(secondPage.body.nextCursor).toBeNull();
});

test('search takes a percent sign literally', async () => {
  const manager = await createWorkspace();
  await createAccount(manager, { name: '100% Wool' });
  await createAccount(manager, { name: '100 Lakes' });

  const response = await manager.get('/accounts').query({ search: '100%' });

  expect(getNames(response)).toEqual(['100% Wool']);
});

test('edits to different fields both survive', async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager);

  await Promise.all([
    manager.patch(`/accounts/${account.id}`, { city: 'Turku' }),
    manager.patch(`/accounts/${account.id}`, { vatId: 'FI12345678' }),
  ]);

  const response = await manager.get(`/accounts/${account.id}`);
  expect(response.body).toMatchObject({ city: 'Turku', vatId: 'FI12345678' });
});

test('an archived account leaves the default list', async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager);

  await manager.patch(`/accounts/${account.id}`, { archived: true });

  expect(getNames(await manager.get('/accounts'))).toEqual([]);
  expect(getNames(await manager.get('/accounts?archived=true'))).toEqual([account.name]);
});

test('deleting an account deletes its contacts', async () => {
  const manager = await createWorkspace();
  const contact = await createContact(manager);

  await manager.delete(`/accounts/${contact.accountId}`);

  const response = await manager.get(`/contacts/${contact.id}`);
  expect(response.status).toBe(404);
});

test.each([
  ['name', { name: ' ' }],
  ['name', { name: 'a\0b' }],
  ['billingEmail', { name: 'A', billingEmail: 'invalid' }],
  ['defaultVatPct', { name: 'A', defaultVatPct: '101' }],
  ['nickname', { name: 'A', nickname: 'B' }],
])('an invalid %s is refused by name', async (field, body) => {
  const manager = await createWorkspace();

  const response = await manager.post('/accounts', body);

  expect(response.status).toBe(400);
  expect(getErrorFields(response)).toEqual([field]);
});

test("an account's usage counts the deals that would be deleted with it", async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);

  const response = await manager.get(`/accounts/${deal.accountId}/usage`);

  expect(response.body).toMatchObject({ dealCount: 1, isDeletable: true });
});
