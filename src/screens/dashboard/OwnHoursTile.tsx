import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { MetricCard } from '../../components/ui/MetricCard';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import type { Schemas } from '../../types/api';
import { describeBillableShare, formatHours } from './hoursText';

interface OwnHoursTileProps {
  label: string;
  /** Consecutive days, oldest first. */
  days: Schemas['DayHours'][];
}

export function OwnHoursTile({ label, days }: OwnHoursTileProps): ReactElement {
  const navigator = useNavigator();
  const { member } = useSession();
  const minutes = days.reduce((sum, day) => sum + day.minutes, 0);
  const billableMinutes = days.reduce((sum, day) => sum + day.billableMinutes, 0);
  const filter = { from: days[0]?.date, to: days.at(-1)?.date, memberId: member.id };
  return (
    <MetricCard
      label={label}
      value={formatHours(minutes)}
      caption={describeBillableShare(minutes, billableMinutes)}
      icon={CalendarClock}
      onPress={() => navigator.navigate('Time', filter)}
    />
  );
}
