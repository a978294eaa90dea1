import { expect, test } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { expectIntactInvoices, startInvoiceLoad } from './support/invoiceLoad.ts';
import { countJobs, createMailedInvoice } from './support/invoices.ts';

const KILL_COUNT = 3;

test('killing the server during writes loses no acknowledged invoice and leaves no partial one', async () => {
  const { cluster, server, manager } = await createDeployment();
  const load = await startInvoiceLoad([manager]);

  for (let count = 0; count < KILL_COUNT; count += 1) {
    await load.waitForInvoices(10);
    await server.stop('SIGKILL');
    await server.start();
  }
  await load.stop();

  expect([...load.failureStatuses]).toEqual([0]);
  await expectIntactInvoices(cluster, load);
});

test('a job that was running in a killed process runs again within two minutes', async () => {
  const { cluster, smtp, server, manager } = await createDeployment();
  smtp.isResponding = false;
  await createMailedInvoice(manager);
  await expect.poll(() => smtp.unansweredCount).toBe(1);

  await server.stop('SIGKILL');
  smtp.isResponding = true;
  await server.start();

  await expect.poll(() => countJobs(cluster), { timeout: 120_000, interval: 1000 }).toBe(0);
  expect(smtp.mails).toHaveLength(1);
});
