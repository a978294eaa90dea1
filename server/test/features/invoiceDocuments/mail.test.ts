import { afterEach, expect, test, vi } from 'vitest';
import { getPageText } from '../../factories/documents.ts';
import { createMailedDocument } from '../../factories/invoiceDocuments.ts';
import { anonymous, getBody } from '../../support/clients.ts';
import { extractPdfPages } from '../../support/pdf.ts';
import { dependencies, runJobs, smtp } from '../../support/testServer.ts';

async function getMailStatus({ manager, invoicePath }) {
  const invoice = await getBody(manager.get(invoicePath));
  return invoice.latestMail.status;
}

/** graphile-worker records a failed attempt asynchronously, so `runJobs` can return before it. */
function waitForRecordedFailure() {
  const countFailedJobs = async () => {
    const result = await dependencies.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    return result.rowCount;
  };
  return expect.poll(countFailedJobs, { timeout: 10_000 }).toBe(1);
}

afterEach(() => {
  vi.restoreAllMocks();
});

test("the mail links to the invoice's page", async () => {
  const { recipientEmail } = await createMailedDocument();

  await runJobs();

  const [mail] = smtp.getMailsTo(recipientEmail);
  const page = await anonymous.get(new URL(mail.text.match(/http\S+/)[0]).pathname);
  expect(mail.subject).toBe('Invoice INV-0001 from Test Studio');
  expect(getPageText(page.text)).toContain('Invoice INV-0001');
});

test('the mail carries the invoice as a PDF', async () => {
  const { recipientEmail } = await createMailedDocument();

  await runJobs();

  const [attachment] = smtp.getMailsTo(recipientEmail)[0].attachments;
  const [text] = await extractPdfPages(attachment.content);
  expect(attachment.filename).toBe('Invoice-INV-0001.pdf');
  expect(text).toContain('Total EUR €100.00');
});

test('the mail goes without a PDF when rendering fails', async () => {
  const { recipientEmail } = await createMailedDocument();
  vi.spyOn(dependencies.pdfRenderer, 'render').mockRejectedValue(new Error('Chromium exited.'));

  await runJobs();

  expect(smtp.getMailsTo(recipientEmail)).toMatchObject([{ attachments: [] }]);
});

test('the mail waits while SMTP is down', async () => {
  const mailedDocument = await createMailedDocument();
  smtp.isAvailable = false;

  await runJobs();

  expect(await getMailStatus(mailedDocument)).toBe('waiting');
});

test('a waiting mail is delivered once when SMTP returns', async () => {
  const mailedDocument = await createMailedDocument();
  smtp.isAvailable = false;
  await runJobs();
  await waitForRecordedFailure();

  smtp.isAvailable = true;
  await runJobs();

  expect(smtp.getMailsTo(mailedDocument.recipientEmail)).toHaveLength(1);
  expect(await getMailStatus(mailedDocument)).toBe('delivered');
});

test('the mail fails when SMTP is down at its last attempt', async () => {
  const mailedDocument = await createMailedDocument();
  await dependencies.pool.query('UPDATE graphile_worker._private_jobs SET max_attempts = 1');
  smtp.isAvailable = false;

  await runJobs();

  expect(await getMailStatus(mailedDocument)).toBe('failed');
});

test('the mail fails at once when SMTP rejects its recipient', async () => {
  const mailedDocument = await createMailedDocument();
  const rejection = Object.assign(new Error('Rejected'), { code: 'EENVELOPE', responseCode: 550 });
  vi.spyOn(dependencies.mailer, 'send').mockRejectedValue(rejection);

  await runJobs();

  expect(await getMailStatus(mailedDocument)).toBe('failed');
});

test('the waiting mail of a voided invoice is not sent', async () => {
  const { manager, invoicePath, recipientEmail } = await createMailedDocument();
  await getBody(manager.post(`${invoicePath}/void`));

  await runJobs();

  expect(smtp.getMailsTo(recipientEmail)).toEqual([]);
});

test('delivery reports the invoice as changed to sync', async () => {
  const { manager, invoice } = await createMailedDocument();
  const { cursor } = await getBody(manager.get('/sync'));

  await runJobs();

  const { changedRows } = await getBody(manager.get('/sync').query({ since: cursor }));
  expect(changedRows.invoices).toMatchObject([{ id: invoice.id }]);
});
