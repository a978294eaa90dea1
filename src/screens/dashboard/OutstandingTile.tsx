import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatCount, formatWholeMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import type { CardProps } from './cardProps';

export function OutstandingTile({ dashboard, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  if (!dashboard.receivables) {
    return null;
  }
  const { outstanding, overdue } = dashboard.receivables;
  const hasOverdue = overdue.invoiceCount > 0;
  const counts = joinParts(
    [
      formatCount(outstanding.invoiceCount, 'invoice'),
      hasOverdue && `${overdue.invoiceCount} overdue`,
    ],
    ', ',
  );
  return (
    <MetricCard
      label="Outstanding"
      value={formatWholeMoney(outstanding.balance, currency)}
      caption={outstanding.invoiceCount === 0 ? 'No unpaid invoices' : counts}
      icon={ReceiptText}
      tone={hasOverdue ? 'danger' : 'neutral'}
      onPress={() => navigator.navigate('Invoices', { status: 'sent' })}
    />
  );
}
