import { beforeAll, expect, test } from 'vitest';
import { createAccount } from '../factories/accounts.ts';
import { createDeal } from '../factories/deals.ts';
import { buildLine } from '../factories/invoices.ts';
import { createWorkspace } from '../support/clients.ts';
import { operations } from './generated/operations.ts';
import { createSampleSet } from './generated/samples.ts';
import { sendRequest } from './generated/transport.ts';
import { generateValidRequest, replaceField } from './generated/validRequests.ts';

// The JSON body, import and rate limits are tested with their features and in problems.test.ts.

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const BULK_PATHS = ['/sync', '/time-entries'];
const pagedOperations = operations.filter(
  ({ schema }) => 'cursor' in schema.properties.query.properties,
);

let manager;

beforeAll(async () => {
  manager = await createWorkspace();
});

function expectRefusal(response, field, limit) {
  expect(response.status).toBe(400);
  expect(response.body.errors).toContainEqual({
    field,
    message: expect.stringMatching(new RegExp(`\\b${limit}\\b`)),
  });
}

function uploadBytes(byteCount) {
  return manager.post('/files').attach('file', Buffer.alloc(byteCount), 'large.bin');
}

test('a file of exactly 25 MB is stored', async () => {
  const response = await uploadBytes(MAX_FILE_BYTES);

  expect(response.body).toMatchObject({ size: MAX_FILE_BYTES });
});

test('a file over 25 MB answers 413 and names the limit', async () => {
  const response = await uploadBytes(MAX_FILE_BYTES + 1);

  expect(response.status).toBe(413);
  expect(response.body.detail).toContain(String(MAX_FILE_BYTES));
});

test.each([
  ['/invoices', async () => ({ accountId: (await createAccount(manager)).id })],
  ['/quotes', async () => ({ dealId: (await createDeal(manager)).id })],
  ['/orders', async () => ({ dealId: (await createDeal(manager)).id })],
])('POST %s with 1,001 lines names the limit', async (path, createParent) => {
  const body = { ...(await createParent()), lines: Array(1001).fill(buildLine()) };

  const response = await manager.post(path, body);

  expectRefusal(response, 'lines', 1000);
});

test.each(pagedOperations.filter(({ path }) => !BULK_PATHS.includes(path)))(
  'a page of 201 rows from $path names the limit',
  async operation => {
    const request = await generateValidRequest(operation, createSampleSet(manager), []);

    const response = await sendRequest(
      manager,
      operation,
      replaceField(request, ['query', 'limit'], 201),
    );

    expectRefusal(response, 'limit', 200);
  },
);

test.each(BULK_PATHS)('a page of 5,001 rows from %s names the limit', async path => {
  const response = await manager.get(`${path}?limit=5001`);

  expectRefusal(response, 'limit', 5000);
});

test('a name of 201 characters names the limit', async () => {
  const response = await manager.post('/accounts', { name: 'a'.repeat(201) });

  expectRefusal(response, 'name', 200);
});

test('a note of 20,001 characters names the limit', async () => {
  const response = await manager.post('/activities', { type: 'call', note: 'a'.repeat(20_001) });

  expectRefusal(response, 'note', 20_000);
});
