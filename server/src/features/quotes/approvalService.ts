import type { MemberTransaction } from '../../database/transaction.ts';
import { formatMoney } from '../../documents/formatting.ts';
import { createFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { createNotifications } from '../notifications/queries.ts';
import { notifyQuoteOwners } from './notifications.ts';
import { getQuote, getQuoteHeader, listApproverIds, updateQuote } from './queries.ts';
import { NO_REVIEW, requireRevision, requireUnexpiredQuote } from './rules.ts';
import type { Quote, QuoteReview } from './schemas.ts';

export async function submitQuote(transaction: MemberTransaction, quoteId: string): Promise<Quote> {
  const stored = await getQuote(transaction, quoteId);
  requireStatus('Quote', stored, ['draft', 'rejected']);
  requireUnexpiredQuote(stored, transaction.today);
  if (stored.lines.length === 0) {
    throw createFieldError('details_incomplete', 'lines', 'Expected at least 1 line.');
  }

  await updateQuote(transaction, {
    ...stored,
    ...NO_REVIEW,
    status: 'pending',
    submitterId: transaction.memberId,
    submittedAt: transaction.now,
  });
  const quote = await getQuote(transaction, quoteId);
  await createNotifications(transaction, await listApproverIds(transaction), {
    kind: 'quoteSubmitted',
    title: `${quote.submitterName} asks you to approve quote ${quote.number}`,
    body: `${quote.accountName} · ${quote.dealTitle} · ${formatMoney(quote.total, quote.currency)}`,
    targetType: 'quote',
    targetId: quoteId,
  });
  return quote;
}

export async function reviewQuote(
  transaction: MemberTransaction,
  quoteId: string,
  status: 'approved' | 'rejected',
  { revision, comment }: QuoteReview,
): Promise<Quote> {
  const stored = await getQuoteHeader(transaction, quoteId);
  // Checked first: an edit also changes the status, and the revision explains why.
  requireRevision(stored, revision);
  requireStatus('Quote', stored, ['pending']);

  await updateQuote(transaction, {
    ...stored,
    status,
    approverId: transaction.memberId,
    reviewedAt: transaction.now,
    comment: comment || null,
  });
  const quote = await getQuote(transaction, quoteId);
  await notifyQuoteOwners(transaction, quote, {
    kind: status === 'approved' ? 'quoteApproved' : 'quoteRejected',
    title: `${quote.approverName} ${status} quote ${quote.number} for ${quote.accountName}`,
    body: quote.comment ?? quote.dealTitle,
  });
  return quote;
}
