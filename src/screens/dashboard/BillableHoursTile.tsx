import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { getMonth, getMonthRange } from '../../../server/src/domain/periods.ts';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatNumber } from '../../utils/numbers';
import type { CardProps } from './cardProps';

export function BillableHoursTile({ dashboard: { teamHours, today } }: CardProps): ReactElement {
  const navigator = useNavigator();
  const { minutes, billableMinutes } = teamHours;
  const fractionDigits = minutes < 6000 ? 1 : 0;
  const billableText = formatNumber(billableMinutes / 60, fractionDigits);
  const trackedText = formatNumber(minutes / 60, fractionDigits);
  return (
    <MetricCard
      label="Billable hours"
      value={`${minutes === 0 ? 0 : Math.round((billableMinutes / minutes) * 100)}%`}
      caption={
        minutes === 0 ? 'No time tracked yet' : `${billableText} of ${trackedText} h this month`
      }
      icon={Timer}
      tone="info"
      onPress={() => navigator.navigate('Time', getMonthRange(getMonth(today)))}
    />
  );
}
