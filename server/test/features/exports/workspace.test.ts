import { randomBytes } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { BATCH_SIZE } from '../../../src/database/cursor.ts';
import { hashToken } from '../../../src/secrets.ts';
import { createAccount } from '../../factories/accounts.ts';
import { getZipFiles, insertAccounts, parseCsv } from '../../factories/exports.ts';
import { uploadFile } from '../../factories/files.ts';
import { createLinkedDocument } from '../../factories/invoiceDocuments.ts';
import { createWorkspace } from '../../support/clients.ts';
import { dependencies, serverUrl } from '../../support/testServer.ts';

const ARCHIVE_PATH = '/exports/workspace';

async function countOpenTransactions() {
  const result = await dependencies.pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND state = 'idle in transaction'`,
  );
  return result.rowCount;
}

afterEach(() => {
  vi.restoreAllMocks();
});

test("the archive has the own workspace's records and no other's", async () => {
  const manager = await createWorkspace();
  await createAccount(manager, { name: 'Halden Foods' });
  await createAccount(await createWorkspace(), { name: 'Kivi Bank' });

  const files = await getZipFiles(manager, ARCHIVE_PATH);

  expect(parseCsv(files['data/accounts.csv'])).toMatchObject([{ name: 'Halden Foods' }]);
  expect(parseCsv(files['data/workspaces.csv'])).toMatchObject([{ id: manager.workspace.id }]);
});

test('a table longer than one batch is complete', async () => {
  const manager = await createWorkspace();
  await insertAccounts(manager, BATCH_SIZE + 1);

  const files = await getZipFiles(manager, ARCHIVE_PATH);

  expect(parseCsv(files['data/accounts.csv'])).toHaveLength(BATCH_SIZE + 1);
});

test('the archive has an uploaded file under its id and name', async () => {
  const manager = await createWorkspace();
  const file = await uploadFile(manager, { name: 'Meeting notes.txt', content: 'Agenda' });

  const files = await getZipFiles(manager, ARCHIVE_PATH);

  expect(files[`files/${file.id}-Meeting-notes.txt`]).toBe('Agenda');
});

test('the archive has no password hash, session token or link token', async () => {
  const { manager, pagePath } = await createLinkedDocument();
  const tokens = [manager.token, pagePath.split('/').at(-1)];
  const secrets = ['$argon2', ...tokens, ...tokens.map(hashToken)];

  const files = await getZipFiles(manager, ARCHIVE_PATH);

  const text = Object.values(files).join();
  expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
});

test('a file whose bytes are absent is listed instead of failing the archive', async () => {
  const manager = await createWorkspace();
  const file = await uploadFile(manager);
  const error = Object.assign(new Error('No such file.'), { code: 'ENOENT' });
  vi.spyOn(dependencies.fileStorage, 'read').mockRejectedValue(error);

  const files = await getZipFiles(manager, ARCHIVE_PATH);

  expect(parseCsv(files['missing-files.csv'])).toEqual([{ id: file.id, name: file.name }]);
});

test('a storage failure aborts the download', async () => {
  const manager = await createWorkspace();
  await uploadFile(manager);
  vi.spyOn(dependencies.fileStorage, 'read').mockRejectedValue(new Error('I/O error.'));

  const download = getZipFiles(manager, ARCHIVE_PATH);

  await expect(download).rejects.toThrow('aborted');
});

test('a cancelled download ends its transaction', async () => {
  const manager = await createWorkspace();
  await uploadFile(manager, { content: randomBytes(9_000_000) });
  const response = await fetch(`${serverUrl}${ARCHIVE_PATH}`, {
    headers: { Authorization: `Bearer ${manager.token}` },
  });
  await expect.poll(countOpenTransactions).toBe(1);

  await response.body.cancel();

  await expect.poll(countOpenTransactions, { timeout: 10_000 }).toBe(0);
});
