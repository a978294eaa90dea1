import { expect, test } from 'vitest';
import { createEInvoice } from '../../factories/eInvoices.ts';
import { createCreditNote } from '../../factories/invoices.ts';
import { generateEmail, getBody } from '../../support/clients.ts';
import { runJobs, smtp } from '../../support/testServer.ts';

function listAttachmentNames(recipientEmail) {
  const [mail] = smtp.getMailsTo(recipientEmail);
  return mail.attachments.map(attachment => attachment.filename);
}

test('the mail of an invoice with complete details has the PDF and the XML', async () => {
  const recipientEmail = generateEmail();
  await createEInvoice({ recipientEmails: [recipientEmail] });

  await runJobs();

  expect(listAttachmentNames(recipientEmail)).toEqual([
    'Invoice-INV-0001.pdf',
    'Invoice-INV-0001.xml',
  ]);
});

test('the mail of an invoice with missing details has only the PDF', async () => {
  const recipientEmail = generateEmail();
  await createEInvoice({ buyer: { country: null }, recipientEmails: [recipientEmail] });

  await runJobs();

  expect(listAttachmentNames(recipientEmail)).toEqual(['Invoice-INV-0001.pdf']);
});

test("a credit note's mail has the credit note's XML", async () => {
  const recipientEmail = generateEmail();
  const { manager, invoice } = await createEInvoice();
  await createCreditNote(manager, invoice, { recipientEmails: [recipientEmail] });

  await runJobs();

  expect(listAttachmentNames(recipientEmail)).toContain('Credit-note-INV-0002.xml');
});

test('a reminder has no XML', async () => {
  const recipientEmail = generateEmail();
  const { manager, invoicePath } = await createEInvoice({ issueDate: '2026-12-01' });
  await getBody(manager.post(`${invoicePath}/remind`, { recipientEmails: [recipientEmail] }));

  await runJobs();

  expect(listAttachmentNames(recipientEmail)).toEqual(['Invoice-INV-0001.pdf']);
});
