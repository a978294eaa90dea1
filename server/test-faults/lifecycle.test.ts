import { expect, test } from 'vitest';
import { getBody, signUp } from './support/client.ts';
import { runProgram } from './support/cluster.ts';
import { createDeployment, createInfrastructure } from './support/deployment.ts';
import { expectIntactInvoices, startInvoiceLoad } from './support/invoiceLoad.ts';
import { countJobs, createAccount, CUSTOMER_EMAIL } from './support/invoices.ts';
import { startServerProcess } from './support/serverProcess.ts';

const SOCKET_COUNT = 1000;
const MAX_RESIDENT_MEGABYTES = 200;

async function getResidentMegabytes(server) {
  const { stdout } = await runProgram('ps', ['-o', 'rss=', '-p', String(server.getPid())]);
  return Math.round(Number(stdout) / 1024);
}

test('npm start migrates an empty database and creates no login', async () => {
  const { cluster, environment } = await createInfrastructure();

  await startServerProcess({ ...environment, PATH: process.env.PATH }, [
    'npm',
    'start',
    '--no-update-notifier',
  ]);

  expect(await cluster.queryRows('SELECT FROM users')).toEqual([]);
});

test('workspaces are isolated under a database owner that is no superuser', async () => {
  const { server, manager } = await createDeployment();
  await createAccount(manager);
  const otherManager = await signUp(server);

  const { items } = await getBody(otherManager.get('/accounts'));

  expect(items).toEqual([]);
});

test('SIGTERM during writes finishes the running requests and jobs and exits with 0', async () => {
  const { cluster, server, manager } = await createDeployment();
  const load = await startInvoiceLoad([manager], [CUSTOMER_EMAIL]);
  await load.waitForInvoices(10);

  const exitCode = await server.stop('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await countJobs(cluster, 'locked_at IS NOT NULL')).toBe(0);
  await server.start();
  await load.stop();
  expect([...load.failureStatuses]).toEqual([0]);
  await expectIntactInvoices(cluster, load);
});

test('one process notifies 1,000 sockets and stays under 200 MB resident', async () => {
  const { server, manager } = await createDeployment();
  const sockets = [];
  for (let count = 0; count < SOCKET_COUNT; count += 1) {
    sockets.push(await manager.openSocket());
  }

  await createAccount(manager);

  await expect
    .poll(() => sockets.filter(socket => socket.changeCount > 0).length)
    .toBe(SOCKET_COUNT);
  const residentMegabytes = await getResidentMegabytes(server);
  console.info(`Resident size with ${SOCKET_COUNT} sockets: ${residentMegabytes} MB`);
  expect(residentMegabytes).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
