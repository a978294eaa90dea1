import type { ReactElement } from 'react';
import { getQuoteListQuery } from '../../api/quotes';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { SectionCard } from '../../components/states/SectionCard';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function QuotesSection({ deal }: { deal: { id: string } }): ReactElement {
  const navigator = useNavigator();
  const { can } = useSession();
  const quotes = usePagedQuery(getQuoteListQuery({ dealId: deal.id }));
  return (
    <SectionCard
      title="Quotes"
      query={quotes}
      emptyMessage="No quotes yet."
      addAction={
        can('sales:edit') && {
          label: 'Create quote',
          onPress: () => navigator.navigate('QuoteEditor', { dealId: deal.id }),
        }
      }
      renderItem={quote => (
        <QuoteRow
          quote={quote}
          isDealHidden
          onPress={() => navigator.navigate('QuoteDetail', { quoteId: quote.id })}
        />
      )}
    />
  );
}
