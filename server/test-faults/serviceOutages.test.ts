import { rename, rm, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { getBody } from './support/client.ts';
import { createDeployment, startTemporarySmtpServer } from './support/deployment.ts';
import { expectIntactInvoices, startInvoiceLoad } from './support/invoiceLoad.ts';
import { countJobs, CUSTOMER_EMAIL } from './support/invoices.ts';

const FILE_CONTENT = 'receipt '.repeat(100_000);

/** Puts a regular file at the directory's path, since root ignores permission bits. */
async function makeUnwritable(directory) {
  await rename(directory, `${directory}.moved`);
  await writeFile(directory, '');
  return async function restoreDirectory() {
    await rm(directory);
    await rename(`${directory}.moved`, directory);
  };
}

test('invoices sent while SMTP is stopped are each mailed once after it starts', async () => {
  const { cluster, smtp, manager } = await createDeployment();
  await smtp.close();
  const load = await startInvoiceLoad([manager], [CUSTOMER_EMAIL]);
  await load.waitForInvoices(10);
  await load.stop();
  await expect.poll(() => countJobs(cluster, 'last_error IS NULL')).toBe(0);

  const restartedSmtp = await startTemporarySmtpServer(Number(new URL(smtp.url).port));

  await expect.poll(() => countJobs(cluster), { interval: 1000 }).toBe(0);
  expect(restartedSmtp.mails).toHaveLength(load.acknowledgedInvoices.length);
  expect([...load.failureStatuses]).toEqual([]);
  await expectIntactInvoices(cluster, load);
});

test('uploads to unwritable storage answer 503 and store no row', async () => {
  const { cluster, environment, manager } = await createDeployment();
  const earlierFile = await getBody(manager.upload(FILE_CONTENT));
  await makeUnwritable(environment.FILE_STORAGE_DIRECTORY);

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => manager.upload(FILE_CONTENT)),
  );

  expect(responses.map(response => response.status)).toEqual(Array(8).fill(503));
  expect(await cluster.queryRows('SELECT id FROM files')).toEqual([{ id: earlierFile.id }]);
});

test('uploads succeed again once storage is writable', async () => {
  const { environment, manager } = await createDeployment();
  await getBody(manager.upload('earlier'));
  const restoreDirectory = await makeUnwritable(environment.FILE_STORAGE_DIRECTORY);
  await manager.upload(FILE_CONTENT);

  await restoreDirectory();
  const file = await getBody(manager.upload(FILE_CONTENT));

  const download = await manager.get(`/files/${file.id}`);
  expect(await download.text()).toBe(FILE_CONTENT);
});
