import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { expectIntactInvoices, startInvoiceLoad } from './support/invoiceLoad.ts';
import { countJobs, createAccount, CUSTOMER_EMAIL } from './support/invoices.ts';

const OUTAGE_MS = 3000;

async function restartCluster(cluster, mode) {
  await cluster.stop(mode);
  await sleep(OUTAGE_MS);
  await cluster.start();
}

test.each(['fast', 'immediate'])(
  'a restart of PostgreSQL in mode %s during writes answers 503 and loses no invoice or mail',
  async mode => {
    const { cluster, smtp, manager } = await createDeployment();
    const load = await startInvoiceLoad([manager], [CUSTOMER_EMAIL]);
    await load.waitForInvoices(10);

    await restartCluster(cluster, mode);
    await load.waitForInvoices(10);
    await load.stop();

    expect([...load.failureStatuses]).toEqual([503]);
    await expectIntactInvoices(cluster, load);
    await expect.poll(() => countJobs(cluster), { interval: 1000 }).toBe(0);
    expect(new Set(smtp.mails.map(mail => mail.subject)).size).toBe(
      load.acknowledgedInvoices.length,
    );
  },
);

test('a socket that was open during a restart of PostgreSQL is notified of later commits', async () => {
  const { cluster, manager } = await createDeployment();
  const socket = await manager.openSocket();
  await restartCluster(cluster, 'immediate');
  await expect.poll(() => socket.changeCount).toBeGreaterThan(0);
  const previousCount = socket.changeCount;

  await createAccount(manager);

  await expect.poll(() => socket.changeCount).toBeGreaterThan(previousCount);
});

test('SIGTERM exits with 0 after a restart of PostgreSQL has interrupted jobs', async () => {
  const { cluster, server, manager } = await createDeployment();
  const load = await startInvoiceLoad([manager], [CUSTOMER_EMAIL]);
  await load.waitForInvoices(10);
  await restartCluster(cluster, 'immediate');
  await load.stop();

  const exitCode = await server.stop('SIGTERM');

  expect(exitCode).toBe(0);
});
