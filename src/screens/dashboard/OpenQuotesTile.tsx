import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatCount, formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';

export function OpenQuotesTile({
  dashboard: { quotes },
  currency,
}: CardProps): ReactElement | null {
  const navigator = useNavigator();
  if (!quotes) {
    return null;
  }
  return (
    <MetricCard
      label="Open quotes"
      value={formatWholeMoney(quotes.openNet, currency)}
      caption={`${formatCount(quotes.openCount, 'quote')} awaiting a reply`}
      icon={FileText}
      tone="warning"
      onPress={() => navigator.navigate('Quotes', { view: 'open' })}
    />
  );
}
