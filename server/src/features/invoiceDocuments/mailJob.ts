import { z } from 'zod';
import { runReadTransaction, type Actor, type Transaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createDocumentAttachments } from '../../mail/documentAttachments.ts';
import type { Mail } from '../../mail/mailer.ts';
import { defineMailJob } from '../../mail/mailJob.ts';
import { createUblAttachments } from '../eInvoices/service.ts';
import { buildInvoiceMail } from './invoiceMail.ts';
import {
  findWaitingMail,
  insertInvoiceMail,
  recordMailOutcome,
  type WaitingMail,
} from './queries.ts';
import { createInvoiceLink, loadCreditNote, loadInvoice } from './service.ts';

/** Undefined when the mail is no longer waiting or its invoice is void. */
async function prepareMail(
  dependencies: Dependencies,
  actor: Actor,
  { mailId }: { mailId: string },
): Promise<Mail | undefined> {
  const mail = await runReadTransaction(dependencies, actor, transaction =>
    findWaitingMail(transaction, mailId),
  );
  if (!mail) {
    return undefined;
  }
  const { invoiceId, creditNoteId, isReminder } = mail;
  const loadedInvoice = creditNoteId
    ? await loadCreditNote(dependencies, actor, creditNoteId)
    : await loadInvoice(dependencies, actor, invoiceId);
  if (loadedInvoice.invoice.status === 'void') {
    return undefined;
  }

  const pdfAttachments = await createDocumentAttachments(dependencies, loadedInvoice.document);
  // A reminder has no XML, which the customer's system would book as a second invoice.
  const ublAttachments = isReminder ? [] : await createUblAttachments(dependencies, actor, mail);
  const url = await createInvoiceLink(dependencies, actor, invoiceId);
  return {
    ...buildInvoiceMail(loadedInvoice, url, isReminder),
    to: mail.recipientEmails,
    attachments: [...pdfAttachments, ...ublAttachments],
  };
}

export const invoiceMailJob = defineMailJob({
  name: 'send_invoice_mail',
  payload: z.object({ workspaceId: z.string(), mailId: z.string() }),
  prepareMail,
  recordOutcome: (transaction, { mailId }, outcome) =>
    recordMailOutcome(transaction, mailId, outcome),
});

/** Records a waiting mail, unless it has no recipient. Delivery starts when `transaction` commits. */
export async function enqueueInvoiceMail(
  transaction: Transaction,
  mail: WaitingMail,
): Promise<void> {
  if (mail.recipientEmails.length > 0) {
    const mailId = await insertInvoiceMail(transaction, mail);
    await invoiceMailJob.enqueue(transaction, { workspaceId: transaction.workspaceId, mailId });
  }
}
