import { expect, test } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../src/domain/limits.ts';
import { createWorkspace, getErrorFields } from '../support/clients.ts';

test('malformed JSON answers 400', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/accounts', '{"name":').type('json');

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_input' });
});

test('a body over the limit answers 413 and names the limit', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/accounts', { name: 'a'.repeat(MAX_JSON_BODY_BYTES) });

  expect(response.status).toBe(413);
  expect(response.body.detail).toContain(String(MAX_JSON_BODY_BYTES));
});

test('a malformed page cursor is refused by name', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/accounts?cursor=abc');

  expect(getErrorFields(response)).toEqual(['cursor']);
});
