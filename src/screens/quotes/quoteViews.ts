import type { QuoteFilter, QuoteSummary } from '../../api/quotes';
import type { QuoteView } from '../../types/routes/quotes';
import { formatCount, formatNumber, formatWholeMoney } from '../../utils/numbers';

interface ViewDefinition {
  filter: QuoteFilter;
  empty: { title: string; message: string };
}

export const QUOTE_VIEWS: Record<QuoteView, ViewDefinition> = {
  all: {
    filter: {},
    empty: {
      title: 'No quotes yet',
      message: 'Write a quote for a deal, get it approved and send it.',
    },
  },
  pending: {
    filter: { status: 'pending' },
    empty: { title: 'Nothing to approve', message: 'A submitted quote waits here for a manager.' },
  },
  draft: {
    filter: { status: 'draft' },
    empty: { title: 'No drafts', message: 'A new quote stays here until it is submitted.' },
  },
  rejected: {
    filter: { status: 'rejected' },
    empty: { title: 'No rejected quotes', message: 'A quote that needs changes comes back here.' },
  },
  approved: {
    filter: { status: 'approved' },
    empty: { title: 'Nothing to send', message: 'An approved quote stays here until it is sent.' },
  },
  sent: {
    filter: { status: 'sent' },
    empty: { title: 'No sent quotes', message: 'Quotes that customers have received show here.' },
  },
  open: {
    filter: { open: 'true' },
    empty: {
      title: 'No open quotes',
      message: 'A sent quote stays here until it is answered or expires.',
    },
  },
  accepted: {
    filter: { status: 'sent', customerResponse: 'accepted' },
    empty: { title: 'No accepted quotes', message: 'Customers accept a quote through its link.' },
  },
};

function appendCount(label: string, count = 0): string {
  return count > 0 ? `${label} ${formatNumber(count)}` : label;
}

export function listViewOptions(summary?: QuoteSummary): { value: QuoteView; label: string }[] {
  return [
    { value: 'all', label: 'All' },
    { value: 'pending', label: appendCount('Needs approval', summary?.pendingCount) },
    { value: 'draft', label: 'Draft' },
    { value: 'rejected', label: appendCount('Rejected', summary?.rejectedCount) },
    { value: 'approved', label: appendCount('Approved', summary?.approvedCount) },
    { value: 'sent', label: 'Sent' },
    { value: 'open', label: 'Open' },
    { value: 'accepted', label: 'Accepted' },
  ];
}

export function describeOpenQuotes({ openCount, openNet }: QuoteSummary, currency: string): string {
  return openCount === 0
    ? 'No quotes awaiting a customer'
    : `${formatCount(openCount, 'quote')} awaiting a customer · ${formatWholeMoney(openNet, currency)} before VAT`;
}
