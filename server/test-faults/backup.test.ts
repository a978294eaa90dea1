import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createClient, getBody } from './support/client.ts';
import { POSTGRES_BIN_DIRECTORY, runProgram } from './support/cluster.ts';
import {
  createDeployment,
  createInfrastructure,
  createTemporaryDirectory,
} from './support/deployment.ts';
import { createAccount, createMailedInvoice, createSentInvoice } from './support/invoices.ts';
import { startServerProcess } from './support/serverProcess.ts';

const manual = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');

/** Runs the first shell block under `heading` in docs/operations.md. */
function runDocumentedSteps(heading, environment) {
  const script = manual.split(`\n${heading}\n`)[1].match(/```sh\n(.*?)```/s)[1];
  const PATH = [POSTGRES_BIN_DIRECTORY, process.env.PATH].join(path.delimiter);
  return runProgram('sh', ['-euc', script], { env: { ...environment, PATH } });
}

/** Backs up the running `deployment` and starts a server on its restore in a new cluster. */
async function restoreIntoNewCluster({ environment, manager }) {
  const BACKUP_DIRECTORY = path.join(await createTemporaryDirectory(), 'backup');
  await runDocumentedSteps('### Back up', { ...environment, BACKUP_DIRECTORY });
  const target = await createInfrastructure();
  await runDocumentedSteps('### Restore', { ...target.environment, BACKUP_DIRECTORY });
  const server = await startServerProcess(target.environment);
  return { ...target, manager: createClient(server, manager.session) };
}

/** Every row that `client` may read, ordered by id. */
async function listRows(client) {
  const { changedRows } = await getBody(client.get('/sync'));
  return Object.values(changedRows)
    .flat()
    .sort((first, second) => first.id.localeCompare(second.id));
}

async function createDeploymentWithData() {
  const deployment = await createDeployment();
  const invoice = await createSentInvoice(deployment.manager);
  const file = await getBody(deployment.manager.upload('receipt'));
  return { ...deployment, invoice, file };
}

test('a restore has every record, document and file of the original', async () => {
  const original = await createDeploymentWithData();
  const originalRows = await listRows(original.manager);

  const { manager } = await restoreIntoNewCluster(original);

  expect(await listRows(manager)).toEqual(originalRows);
  const document = await manager.get(`/invoices/${original.invoice.id}/document`);
  expect(await document.text()).toContain(original.invoice.number);
  const download = await manager.get(`/files/${original.file.id}`);
  expect(await download.text()).toBe('receipt');
});

test('a restore numbers and mails the next invoice', async () => {
  const { manager, smtp } = await restoreIntoNewCluster(await createDeploymentWithData());

  const invoice = await createMailedInvoice(manager);

  expect(invoice.number).toMatch(/^INV-0*2$/);
  await expect.poll(() => smtp.mails).toHaveLength(1);
});

test('a cursor from before a restore answers cursor_expired', async () => {
  const original = await createDeploymentWithData();
  const { cursor } = await getBody(original.manager.get('/sync'));
  const { manager } = await restoreIntoNewCluster(original);
  await createAccount(manager);

  const response = await manager.get(`/sync?since=${cursor}`);

  expect(await response.json()).toMatchObject({ status: 409, code: 'cursor_expired' });
});
