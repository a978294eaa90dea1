import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, getBody, signUp } from './support/client.ts';
import { runProgram } from './support/cluster.ts';
import { createInfrastructure } from './support/deployment.ts';
import { expectIntactInvoices, startInvoiceLoad } from './support/invoiceLoad.ts';
import { countJobs, createSentInvoice, CUSTOMER_EMAIL } from './support/invoices.ts';
import { SERVER_DIRECTORY, startServerProcess } from './support/serverProcess.ts';

/** Two processes that start together on an empty database, and one manager's client for each. */
async function createTwoProcesses() {
  const infrastructure = await createInfrastructure();
  const servers = await Promise.all([
    startServerProcess(infrastructure.environment),
    startServerProcess(infrastructure.environment),
  ]);
  const { session } = await signUp(servers[0]);
  return {
    ...infrastructure,
    servers,
    clients: servers.map(server => createClient(server, session)),
  };
}

/** Holds the workspace's write lock until the returned function is called. */
async function lockWorkspace(cluster, workspaceId) {
  const client = new pg.Client(cluster.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [workspaceId]);
  return () => client.query('SELECT pg_advisory_unlock_all()');
}

test('invoices sent through two processes get distinct numbers and one mail each', async () => {
  const { cluster, smtp, clients } = await createTwoProcesses();

  const load = await startInvoiceLoad(clients, [CUSTOMER_EMAIL]);
  await load.waitForInvoices(50);
  await load.stop();

  await expectIntactInvoices(cluster, load);
  await expect.poll(() => countJobs(cluster), { interval: 1000 }).toBe(0);
  expect(smtp.mails).toHaveLength(load.acknowledgedInvoices.length);
});

test('concurrent scheduler passes create each recurring draft once', async () => {
  const { cluster, environment, clients } = await createTwoProcesses();
  const today = new Date().toISOString().slice(0, 10);
  const sources = await Promise.all(
    Array.from({ length: 20 }, () =>
      createSentInvoice(clients[0], { recurrence: 'monthly', nextRun: today }),
    ),
  );
  const options = { cwd: SERVER_DIRECTORY, env: { ...environment, PATH: process.env.PATH } };

  await Promise.all([
    runProgram('npm', ['run', '--no-update-notifier', 'scheduler:run'], options),
    runProgram('npm', ['run', '--no-update-notifier', 'scheduler:run'], options),
  ]);

  const drafts = await cluster.queryRows(
    "SELECT recurrence_source_id AS id FROM invoices WHERE status = 'draft'",
  );
  expect(drafts.map(({ id }) => id).sort()).toEqual(sources.map(({ id }) => id).sort());
});

test('a chat message posted to one process reaches a device on the other', async () => {
  const {
    clients: [sender, receiver],
  } = await createTwoProcesses();
  const {
    items: [channel],
  } = await getBody(sender.get('/channels'));
  const socket = await receiver.openSocket();

  await getBody(sender.post(`/channels/${channel.id}/messages`, { body: 'Hello' }));

  await expect.poll(() => socket.changeCount).toBeGreaterThan(0);
  const { items } = await getBody(receiver.get(`/channels/${channel.id}/messages`));
  expect(items).toMatchObject([{ body: 'Hello' }]);
});

test('200 blocked writes of one workspace do not stall another workspace', async () => {
  const { cluster, servers, clients } = await createTwoProcesses();
  const otherManager = await signUp(servers[0]);
  const unlockWorkspace = await lockWorkspace(cluster, clients[0].session.workspace.id);
  const blockedWrites = clients.flatMap(client =>
    Array.from({ length: 100 }, () => getBody(client.post('/accounts', { name: 'Blocked' }))),
  );
  await expect
    .poll(() => cluster.queryRows('SELECT FROM pg_locks WHERE NOT granted'))
    .toHaveLength(2);

  const invoice = await createSentInvoice(otherManager);

  expect(invoice.status).toBe('sent');
  await unlockWorkspace();
  expect(await Promise.all(blockedWrites)).toHaveLength(200);
});
