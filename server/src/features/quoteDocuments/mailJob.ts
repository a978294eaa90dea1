import { z } from 'zod';
import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
  type Transaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDocumentName } from '../../documents/salesDocument.ts';
import { OUTGOING_MAIL_LIMIT } from '../../http/rateLimiter.ts';
import { defineJob } from '../../jobs/job.ts';
import { attemptDelivery, type DeliveryOutcome } from '../../mail/deliveryAttempt.ts';
import { createDocumentAttachments } from '../../mail/documentAttachments.ts';
import { renderMailBody } from '../../mail/mailBody.ts';
import { findSentQuoteOwner, recordMailOutcome, recordWaitingMail } from './queries.ts';
import { describeQuoteState } from './quoteContent.ts';
import { createQuoteLink, loadQuote } from './service.ts';

const payloadSchema = z.object({
  workspaceId: z.string(),
  quoteId: z.string(),
  recipientEmails: z.array(z.string()),
});

async function deliverMail(
  dependencies: Dependencies,
  actor: Actor,
  { quoteId, recipientEmails }: z.infer<typeof payloadSchema>,
): Promise<DeliveryOutcome> {
  const owner = await runReadTransaction(dependencies, actor, transaction =>
    findSentQuoteOwner(transaction, quoteId),
  );
  if (!owner) {
    return 'failed';
  }

  await dependencies.rateLimiter.consume(OUTGOING_MAIL_LIMIT, actor.workspaceId);
  const { quote, state, document } = await loadQuote(dependencies, actor, quoteId);
  const attachments = await createDocumentAttachments(dependencies, document);
  const url = await createQuoteLink(dependencies, actor, quoteId);
  const subject = `${getDocumentName(document)} from ${quote.seller.name}`;
  const { heading, message } = describeQuoteState(quote, state);
  await dependencies.mailer.send({
    to: recipientEmails,
    senderName: quote.seller.name,
    replyTo: owner.email ?? quote.seller.billingEmail ?? undefined,
    subject,
    ...renderMailBody({
      heading: subject,
      paragraphs: [quote.coverLetter, `${heading}. ${message}`].filter(Boolean),
      link: { label: 'View quote', url },
    }),
    attachments,
  });
  return 'delivered';
}

export const quoteMailJob = defineJob({
  name: 'send_quote_mail',
  payload: payloadSchema,
  async run(payload, dependencies, helpers) {
    const actor = await getSystemActor(dependencies, payload.workspaceId);
    const outcome = await attemptDelivery(dependencies, helpers, () =>
      deliverMail(dependencies, actor, payload),
    );
    await runWriteTransaction(dependencies, actor, transaction =>
      recordMailOutcome(transaction, payload, outcome),
    );
  },
});

/** Records a waiting mail of a sent quote. Delivery starts when `transaction` commits. */
export async function enqueueQuoteMail(
  transaction: Transaction,
  quoteId: string,
  emails: string[],
): Promise<void> {
  const { workspaceId } = transaction;
  const recipientEmails = [...new Set(emails)];
  await recordWaitingMail(transaction, quoteId, recipientEmails);
  await quoteMailJob.enqueue(transaction, { workspaceId, quoteId, recipientEmails });
}
