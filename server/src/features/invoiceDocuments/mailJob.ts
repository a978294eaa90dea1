import { z } from 'zod';
import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
  type Transaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { OUTGOING_MAIL_LIMIT } from '../../http/rateLimiter.ts';
import { defineJob } from '../../jobs/job.ts';
import { attemptDelivery } from '../../mail/deliveryAttempt.ts';
import { createDocumentAttachments } from '../../mail/documentAttachments.ts';
import { createUblAttachments } from '../eInvoices/service.ts';
import { buildInvoiceMail } from './invoiceMail.ts';
import {
  findWaitingMail,
  insertInvoiceMail,
  updateMailStatus,
  type FinalMailStatus,
  type WaitingMail,
} from './queries.ts';
import { createInvoiceLink, loadCreditNote, loadInvoice } from './service.ts';

async function deliverMail(
  dependencies: Dependencies,
  actor: Actor,
  { invoiceId, recipientEmails, isReminder, creditNoteId }: WaitingMail,
): Promise<FinalMailStatus> {
  const loadedInvoice = creditNoteId
    ? await loadCreditNote(dependencies, actor, creditNoteId)
    : await loadInvoice(dependencies, actor, invoiceId);
  // The invoice was voided while its mail was waiting.
  if (loadedInvoice.invoice.status === 'void') {
    return 'failed';
  }

  await dependencies.rateLimiter.consume(OUTGOING_MAIL_LIMIT, actor.workspaceId);
  const pdfAttachments = await createDocumentAttachments(dependencies, loadedInvoice.document);
  // A reminder has no XML, which the customer's system would book as a second invoice.
  const ublAttachments = isReminder
    ? []
    : await createUblAttachments(dependencies, actor, { invoiceId, creditNoteId });
  const url = await createInvoiceLink(dependencies, actor, invoiceId);
  await dependencies.mailer.send({
    ...buildInvoiceMail(loadedInvoice, url, isReminder),
    to: recipientEmails,
    attachments: [...(pdfAttachments ?? []), ...ublAttachments],
  });
  return 'delivered';
}

export const invoiceMailJob = defineJob({
  name: 'send_invoice_mail',
  payload: z.object({ workspaceId: z.string(), mailId: z.string() }),
  async run({ workspaceId, mailId }, dependencies, helpers) {
    const actor = await getSystemActor(dependencies, workspaceId);
    const mail = await runReadTransaction(dependencies, actor, transaction =>
      findWaitingMail(transaction, mailId),
    );
    if (!mail) {
      return;
    }

    const status = await attemptDelivery(dependencies, helpers, () =>
      deliverMail(dependencies, actor, mail),
    );
    await runWriteTransaction(dependencies, actor, transaction =>
      updateMailStatus(transaction, mailId, status),
    );
  },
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
