import { z } from 'zod';
import { runReadTransaction, type Actor, type Transaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDocumentName } from '../../documents/salesDocument.ts';
import { createDocumentAttachments } from '../../mail/documentAttachments.ts';
import { renderMailBody } from '../../mail/mailBody.ts';
import type { Mail } from '../../mail/mailer.ts';
import { defineMailJob } from '../../mail/mailJob.ts';
import { findSentQuoteOwner, recordMailOutcome, recordWaitingMail } from './queries.ts';
import { describeQuoteState } from './quoteContent.ts';
import { createQuoteLink, loadQuote } from './service.ts';

const payloadSchema = z.object({
  workspaceId: z.string(),
  quoteId: z.string(),
  recipientEmails: z.array(z.string()),
});

/** Undefined when the quote is deleted or withdrawn. */
async function prepareMail(
  dependencies: Dependencies,
  actor: Actor,
  { quoteId, recipientEmails }: z.infer<typeof payloadSchema>,
): Promise<Mail | undefined> {
  const owner = await runReadTransaction(dependencies, actor, transaction =>
    findSentQuoteOwner(transaction, quoteId),
  );
  if (!owner) {
    return undefined;
  }

  const { quote, state, document } = await loadQuote(dependencies, actor, quoteId);
  const attachments = await createDocumentAttachments(dependencies, document);
  const url = await createQuoteLink(dependencies, actor, quoteId);
  const subject = `${getDocumentName(document)} from ${quote.seller.name}`;
  const { heading, message } = describeQuoteState(quote, state);
  return {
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
  };
}

export const quoteMailJob = defineMailJob({
  name: 'send_quote_mail',
  payload: payloadSchema,
  prepareMail,
  recordOutcome: recordMailOutcome,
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
