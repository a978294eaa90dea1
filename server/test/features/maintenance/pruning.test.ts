import { readdir } from 'node:fs/promises';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { pruneExpiredData } from '../../../src/features/maintenance/service.ts';
import { createInvitation, requestResetCode } from '../../factories/auth.ts';
import { createExpense } from '../../factories/bills.ts';
import { uploadFile } from '../../factories/files.ts';
import { createConnectedWorkspace } from '../../factories/integrations.ts';
import { createSentInvoice } from '../../factories/invoices.ts';
import { notifyMember } from '../../factories/notifications.ts';
import { createSentQuote } from '../../factories/quotes.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';
import { dependencies, setClock, START_TIME, storageDirectory } from '../../support/testServer.ts';

function pruneAfterDays(dayCount) {
  setClock(addDays(START_TIME, dayCount).toISOString());
  return pruneExpiredData(dependencies);
}

async function listRows({ workspace }, table) {
  const statement = `SELECT * FROM ${table} WHERE workspace_id = $1`;
  return (await dependencies.pool.query(statement, [workspace.id])).rows;
}

async function createIdempotencyKey(manager) {
  await getBody(
    manager.post('/accounts', { name: 'Halden Foods' }).set('Idempotency-Key', 'first'),
  );
}

async function createReadNotification(manager) {
  const notification = await notifyMember(manager);
  await dependencies.pool.query('UPDATE notifications SET read = true WHERE id = $1', [
    notification.id,
  ]);
}

async function createDelivery(manager, integration) {
  await getBody(manager.post(`/integrations/${integration.id}/test`));
}

const RETENTION_CASES = [
  { table: 'idempotency_keys', keptDays: 89, prunedDays: 91, createRow: createIdempotencyKey },
  { table: 'notifications', keptDays: 89, prunedDays: 91, createRow: createReadNotification },
  { table: 'deliveries', keptDays: 29, prunedDays: 31, createRow: createDelivery },
  { table: 'files', keptDays: 89, prunedDays: 91, createRow: manager => uploadFile(manager) },
  {
    table: 'invitations',
    keptDays: 30,
    prunedDays: 60,
    createRow: manager => createInvitation(manager),
  },
];

test.each(RETENTION_CASES)(
  'a row of $table is kept after $keptDays days',
  async ({ table, keptDays, createRow }) => {
    const { manager, integration } = await createConnectedWorkspace({ eventTypes: ['deal.won'] });
    await createRow(manager, integration);

    await pruneAfterDays(keptDays);

    expect(await listRows(manager, table)).toHaveLength(1);
  },
);

test.each(RETENTION_CASES)(
  'a row of $table is deleted after $prunedDays days',
  async ({ table, prunedDays, createRow }) => {
    const { manager, integration } = await createConnectedWorkspace({ eventTypes: ['deal.won'] });
    await createRow(manager, integration);

    await pruneAfterDays(prunedDays);

    expect(await listRows(manager, table)).toEqual([]);
  },
);

test('an unexpired session is kept', async () => {
  const manager = await createWorkspace();

  await pruneAfterDays(1);

  expect((await manager.get('/accounts')).status).toBe(200);
});

test('an expired session is deleted', async () => {
  const manager = await createWorkspace();

  await pruneAfterDays(400);

  expect(await listRows(manager, 'sessions')).toEqual([]);
});

test('an expired reset code is cleared', async () => {
  const manager = await createWorkspace();
  await requestResetCode(manager);

  await pruneAfterDays(1);

  expect(await listRows(manager, 'users')).toMatchObject([{ reset_code_hash: null }]);
});

test('an unread notification is kept', async () => {
  const manager = await createWorkspace();
  await notifyMember(manager);

  await pruneAfterDays(400);

  expect(await listRows(manager, 'notifications')).toHaveLength(1);
});

test('only expired rate limit counters are deleted', async () => {
  await dependencies.pool.query(
    `INSERT INTO rate_limits (key, expire) VALUES ('expired', $1), ('current', $2)`,
    [Date.parse(START_TIME) - 1000, Date.parse(START_TIME) + 1000],
  );

  await pruneAfterDays(0);

  expect((await dependencies.pool.query('SELECT key FROM rate_limits')).rows).toEqual([
    { key: 'current' },
  ]);
});

test("an unattached file's bytes are removed from storage", async () => {
  const manager = await createWorkspace();
  await uploadFile(manager);
  const [file] = await listRows(manager, 'files');

  await pruneAfterDays(91);

  expect(await readdir(storageDirectory)).not.toContain(file.storage_key);
});

test('attached files are kept while an unattached one is deleted', async () => {
  const manager = await createWorkspace();
  const receipt = await uploadFile(manager, { name: 'receipt.png', contentType: 'image/png' });
  const logo = await uploadFile(manager, { name: 'logo.png', contentType: 'image/png' });
  await uploadFile(manager, { name: 'unattached.txt' });
  await createExpense(manager, { receiptFileId: receipt.id });
  await getBody(manager.patch('/workspace', { logoFileId: logo.id }));

  await pruneAfterDays(400);

  const files = await listRows(manager, 'files');
  expect(files.map(file => file.name).sort()).toEqual(['logo.png', 'receipt.png']);
});

test.each([
  { name: 'invoice', createDocument: createSentInvoice },
  { name: 'quote', createDocument: createSentQuote },
])('a removed logo is kept while a sent $name shows it', async ({ createDocument }) => {
  const manager = await createWorkspace();
  const logo = await uploadFile(manager, { name: 'logo.png', contentType: 'image/png' });
  await getBody(manager.patch('/workspace', { logoFileId: logo.id }));
  await createDocument(manager);
  await getBody(manager.patch('/workspace', { logoFileId: null }));

  await pruneAfterDays(91);

  expect(await listRows(manager, 'files')).toMatchObject([{ id: logo.id }]);
});
