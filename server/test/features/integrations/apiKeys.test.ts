import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createExpense } from '../../factories/bills.ts';
import { createApiKeyClient } from '../../factories/integrations.ts';
import { listNotifications, notifyMember } from '../../factories/notifications.ts';
import { createProject } from '../../factories/projects.ts';
import { createTimeEntry } from '../../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody } from '../../support/clients.ts';
import { dependencies, START_TIME } from '../../support/testServer.ts';

test('a key writes to its workspace', async () => {
  const manager = await createWorkspace();
  const client = await createApiKeyClient(manager, 'sales');

  const account = await getBody(client.post('/accounts', { name: 'Halden Foods' }));

  expect((await manager.get(`/accounts/${account.id}`)).status).toBe(200);
});

test("a key has its own role's permissions, not its creator's", async () => {
  const client = await createApiKeyClient(await createWorkspace(), 'member');

  const response = await client.get('/invoices');

  expect(response.status).toBe(403);
});

test.each([
  ['get', '/auth/sessions'],
  ['post', '/auth/password'],
  ['patch', '/profile'],
  ['post', '/workspace/delete'],
  ['post', '/invitations'],
  ['patch', `/members/${randomUUID()}`],
  ['post', '/api-keys'],
  ['post', '/API-KEYS/'],
  ['post', '/integrations'],
])('a manager key is refused on %s %s', async (method, path) => {
  const client = await createApiKeyClient(await createWorkspace(), 'manager');

  const response = await client[method](path);

  expect(response.status).toBe(403);
});

test('a key reads the members', async () => {
  const client = await createApiKeyClient(await createWorkspace(), 'sales');

  const response = await client.get('/members');

  expect(response.status).toBe(200);
});

test("a member key cannot delete its creator's time entry", async () => {
  const manager = await createWorkspace();
  const entry = await createTimeEntry(manager, { projectId: (await createProject(manager)).id });
  const client = await createApiKeyClient(manager, 'member');

  const response = await client.delete(`/time-entries/${entry.id}`);

  expect(response.status).toBe(403);
});

test("a member key does not read its creator's expenses", async () => {
  const manager = await createWorkspace();
  await createExpense(manager);
  const client = await createApiKeyClient(manager, 'member');

  const page = await getBody(client.get('/bills'));

  expect(page.items).toEqual([]);
});

test("a key does not read its creator's notifications", async () => {
  const manager = await createWorkspace();
  await notifyMember(manager);
  const client = await createApiKeyClient(manager, 'manager');

  const notifications = await listNotifications(client);

  expect(notifications).toEqual([]);
});

test("a key's records stay in its name after it is revoked", async () => {
  const manager = await createWorkspace();
  const client = await createApiKeyClient(manager, 'member');
  const expense = await createExpense(client);

  await manager.delete(`/api-keys/${client.apiKeyId}`);

  expect((await getBody(manager.get(`/bills/${expense.id}`))).submitterId).toBe(client.apiKeyId);
});

test('the member list leaves out keys', async () => {
  const manager = await createWorkspace();
  await createApiKeyClient(manager, 'sales');

  const page = await getBody(manager.get('/members'));

  expect(page.items).toMatchObject([{ id: manager.member.id }]);
});

test('a revoked key is refused', async () => {
  const manager = await createWorkspace();
  const client = await createApiKeyClient(manager, 'sales');

  await manager.delete(`/api-keys/${client.apiKeyId}`);

  expect((await client.get('/accounts')).status).toBe(401);
});

test.each([{ active: false }, { role: 'sales' }])(
  'a key is refused after its creator is changed to %o',
  async changes => {
    const manager = await createWorkspace();
    const creator = await addMember(manager, 'manager');
    const client = await createApiKeyClient(creator, 'manager');

    await getBody(manager.patch(`/members/${creator.member.id}`, changes));

    expect((await client.get('/accounts')).status).toBe(401);
  },
);

test('the list shows when a key was last used', async () => {
  const manager = await createWorkspace();
  const client = await createApiKeyClient(manager, 'sales');

  await client.get('/accounts');

  expect((await getBody(manager.get('/api-keys'))).items).toMatchObject([
    { lastUsedAt: START_TIME },
  ]);
});

test('the token is not stored, even with an Idempotency-Key', async () => {
  const manager = await createWorkspace();

  const { token } = await getBody(
    manager.post('/api-keys', { name: 'Zapier', role: 'sales' }).set('Idempotency-Key', 'first'),
  );

  const { rows } = await dependencies.pool.query(
    'SELECT api_keys::text FROM api_keys UNION ALL SELECT response::text FROM idempotency_keys',
  );
  expect(JSON.stringify(rows)).not.toContain(token);
});
