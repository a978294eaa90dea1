import type { Transaction } from '../../database/transaction.ts';
import { InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { enqueueQuoteMail } from '../quoteDocuments/mailJob.ts';
import { getQuote, getQuoteHeader, updateQuote } from './queries.ts';
import { requireApproval, requireUnexpiredQuote } from './rules.ts';
import type { Quote, QuoteHeader } from './schemas.ts';

function getDefaultRecipients({ buyer, accountId }: QuoteHeader): string[] {
  if (!buyer.billingEmail) {
    throw new InvalidFieldError(
      'recipientEmails',
      `Expected a list, because account ${accountId} has no billingEmail.`,
    );
  }
  return [buyer.billingEmail];
}

/** Freezes an approved quote with both parties' details, and mails its link. */
export async function sendQuote(
  transaction: Transaction,
  quoteId: string,
  recipientEmails: string[] | undefined,
): Promise<Quote> {
  const stored = await getQuoteHeader(transaction, quoteId);
  requireApproval(stored);
  requireStatus('Quote', stored, ['approved']);
  requireUnexpiredQuote(stored, transaction.today);
  const recipients = recipientEmails ?? getDefaultRecipients(stored);

  await updateQuote(transaction, { ...stored, status: 'sent', sentDate: transaction.today });
  if (recipients.length > 0) {
    await enqueueQuoteMail(transaction, quoteId, recipients);
  }
  return getQuote(transaction, quoteId);
}

export async function mailQuote(
  transaction: Transaction,
  quoteId: string,
  recipientEmails: string[],
): Promise<Quote> {
  const stored = await getQuoteHeader(transaction, quoteId);
  requireApproval(stored);
  requireStatus('Quote', stored, ['sent']);
  await enqueueQuoteMail(transaction, quoteId, recipientEmails);
  return getQuote(transaction, quoteId);
}

export async function withdrawQuote(transaction: Transaction, quoteId: string): Promise<Quote> {
  const stored = await getQuoteHeader(transaction, quoteId);
  requireStatus('Quote', stored, ['sent']);
  await updateQuote(transaction, { ...stored, status: 'withdrawn' });
  return getQuote(transaction, quoteId);
}
