import { isQuoteBillable, UNAPPROVED_STATUSES } from '../../domain/quotes.ts';
import { ApiError, createFieldError } from '../../errors.ts';
import type { QuoteHeader } from './schemas.ts';

export const NO_REVIEW = { approverId: null, reviewedAt: null, comment: null };

export function requireApproval({ id, status }: QuoteHeader): void {
  if (UNAPPROVED_STATUSES.includes(status)) {
    throw new ApiError('approval_required', `Quote ${id} has status "${status}"; needs approval.`);
  }
}

/** The precondition of an order or an invoice that starts from the quote. */
export function requireApprovedQuote(quote: QuoteHeader): void {
  requireApproval(quote);
  if (!isQuoteBillable(quote)) {
    throw new ApiError('invalid_status', `Quote ${quote.id} is withdrawn or declined.`);
  }
}

export function requireRevision({ id, revision }: QuoteHeader, reviewedRevision: number): void {
  if (revision !== reviewedRevision) {
    const message = `Quote ${id} is at revision ${revision}; received ${reviewedRevision}.`;
    throw createFieldError('revision_changed', 'revision', message);
  }
}

export function requireUnexpiredQuote({ validUntil }: QuoteHeader, today: string): void {
  if (validUntil < today) {
    const message = `Expected a date on or after ${today}; the quote has ${validUntil}.`;
    throw createFieldError('invalid_status', 'validUntil', message);
  }
}
