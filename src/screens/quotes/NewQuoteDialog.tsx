import type { ReactElement } from 'react';
import { DEAL_SOURCE } from '../../components/deals/DealField';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { useNavigator } from '../../hooks/useNavigator';

/** Asks for the deal, then opens the editor. */
export function NewQuoteDialog({ onClose }: { onClose(): void }): ReactElement {
  const navigator = useNavigator();
  return (
    <RecordPicker
      title="Quote for which deal?"
      source={DEAL_SOURCE}
      onSelect={deal => deal && navigator.navigate('QuoteEditor', { dealId: deal.id })}
      onClose={onClose}
    />
  );
}
