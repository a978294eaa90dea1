import { expect, test } from 'vitest';
import { createWorkspace } from '../support/clients.ts';

function postAccount(client, name) {
  return client.post('/accounts', { name }).set('Idempotency-Key', 'key-1');
}

test('concurrent requests with one key create one row', async () => {
  const manager = await createWorkspace();

  const [first, second] = await Promise.all([postAccount(manager, 'A'), postAccount(manager, 'A')]);

  expect(second.body).toEqual(first.body);
  expect((await manager.get('/accounts')).body.items).toHaveLength(1);
});

test('a refused request leaves its key unused', async () => {
  const manager = await createWorkspace();
  await postAccount(manager, '');

  const response = await postAccount(manager, 'A');

  expect(response.status).toBe(201);
});

test('a repeated delete succeeds', async () => {
  const manager = await createWorkspace();
  const { body: account } = await postAccount(manager, 'A');
  await manager.delete(`/accounts/${account.id}`).set('Idempotency-Key', 'key-2');

  const response = await manager.delete(`/accounts/${account.id}`).set('Idempotency-Key', 'key-2');

  expect(response.status).toBe(204);
});

test('a key cannot be reused on another route', async () => {
  const manager = await createWorkspace();
  const { body: account } = await postAccount(manager, 'A');

  const response = await manager.delete(`/accounts/${account.id}`).set('Idempotency-Key', 'key-1');

  expect(response.body.code).toBe('idempotency_key_reused');
});
