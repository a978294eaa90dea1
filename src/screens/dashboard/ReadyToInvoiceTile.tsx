import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatCount, formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';
import { formatHours } from './hoursText';

export function ReadyToInvoiceTile({ dashboard, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  if (!dashboard.readyToInvoice) {
    return null;
  }
  const { net, minutes, projectCount } = dashboard.readyToInvoice;
  return (
    <MetricCard
      label="Ready to invoice"
      value={formatWholeMoney(net, currency)}
      caption={
        minutes === 0
          ? 'No uninvoiced time'
          : `${formatHours(minutes)} on ${formatCount(projectCount, 'project')}`
      }
      icon={FilePlus}
      onPress={() => navigator.navigate('Time', { billable: 'true', uninvoiced: 'true' })}
    />
  );
}
