import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { MetricCard } from '../../components/ui/MetricCard';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import { formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';

export function RevenueTile({ dashboard: { revenue }, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const { isWide } = useLayout();
  if (!revenue) {
    return null;
  }
  return (
    <MetricCard
      label={isWide ? 'Revenue this month' : `${formatDate(revenue.month, 'MMM')} revenue`}
      value={formatWholeMoney(revenue.net, currency)}
      caption={
        revenue.invoiceCount === 0
          ? 'No paid invoices yet'
          : `${formatWholeMoney(revenue.gross, currency)} with VAT`
      }
      icon={TrendingUp}
      tone="success"
      onPress={() => navigator.navigate('Invoices', { status: 'paid', paidMonth: revenue.month })}
    />
  );
}
