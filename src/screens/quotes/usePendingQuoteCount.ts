import { getQuoteSummaryQuery } from '../../api/quotes';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';

/** The quotes that wait for this member's approval; 0 for a member who cannot approve. */
export function usePendingQuoteCount(): number {
  const canApprove = useSession().can('quotes:approve');
  const summary = useApiQuery(getQuoteSummaryQuery(), { enabled: canApprove }).data;
  return canApprove && summary ? summary.pendingCount : 0;
}
