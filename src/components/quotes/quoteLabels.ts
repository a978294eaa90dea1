import Check from 'lucide-react-native/icons/check';
import { getQuoteState, type QuoteState } from '../../../server/src/domain/quotes.ts';
import type { QuoteListItem } from '../../api/quotes';
import type { BadgeProps } from '../ui/Badge';

const BADGES_BY_STATE: Record<QuoteState, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending: { label: 'Needs approval', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success', icon: Check },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function getQuoteBadge(quote: QuoteListItem, today: string): BadgeProps {
  return BADGES_BY_STATE[getQuoteState(quote, today)];
}

export function getQuoteTitle({ number }: QuoteListItem): string {
  return `Quote ${number}`;
}
