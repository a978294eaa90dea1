import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';

export function ExpenditureTile({ dashboard, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  if (!dashboard.expenditure) {
    return null;
  }
  const { month, net, gross, billCount } = dashboard.expenditure;
  return (
    <MetricCard
      label="Expenditure"
      value={formatWholeMoney(net, currency)}
      caption={
        billCount === 0 ? 'No bills this month' : `${formatWholeMoney(gross, currency)} with VAT`
      }
      icon={Wallet}
      tone="danger"
      onPress={() => navigator.navigate('Bills', { month })}
    />
  );
}
