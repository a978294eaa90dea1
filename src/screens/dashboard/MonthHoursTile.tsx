import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { getMonth, getMonthRange } from '../../../server/src/domain/periods.ts';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import type { CardProps } from './cardProps';
import { describeBillableShare, formatHours } from './hoursText';

interface MonthHoursTileProps extends CardProps {
  label: string;
  /** The signed-in member's id for their own hours; absent for the whole team's. */
  memberId?: string;
}

export function MonthHoursTile({ dashboard, label, memberId }: MonthHoursTileProps): ReactElement {
  const navigator = useNavigator();
  const { minutes, billableMinutes } = memberId ? dashboard.ownHours : dashboard.teamHours;
  const range = getMonthRange(getMonth(dashboard.today));
  return (
    <MetricCard
      label={label}
      value={formatHours(minutes)}
      caption={describeBillableShare(minutes, billableMinutes)}
      icon={Timer}
      tone="info"
      onPress={() => navigator.navigate('Time', { ...range, memberId })}
    />
  );
}
