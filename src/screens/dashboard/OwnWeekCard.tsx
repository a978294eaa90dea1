import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { ChartSeries } from '../../components/charts/chartTypes';
import { StackedBarChart } from '../../components/charts/StackedBarChart';
import { StateMessage } from '../../components/states/StateMessage';
import { Card, CardHeader } from '../../components/ui/Card';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import type { CardProps } from './cardProps';

const SERIES: ChartSeries[] = [
  { label: 'Billable', color: 'chart-1' },
  { label: 'Not billable', color: 'chart-2' },
];

function formatDecimalHours(hours: number): string {
  return formatMinutes(Math.round(hours * 60));
}

export function OwnWeekCard({ dashboard: { ownWeek, today } }: CardProps): ReactElement {
  const navigator = useNavigator();
  const { member } = useSession();
  const bars = ownWeek.map(({ date, minutes, billableMinutes }) => ({
    key: date,
    label: formatDate(date, 'EEE'),
    title: formatDate(date, 'EEEE d MMMM'),
    values: [billableMinutes / 60, (minutes - billableMinutes) / 60],
  }));

  return (
    <Card>
      <CardHeader title="Your week" subtitle="Hours a day" />
      {ownWeek.some(day => day.minutes > 0) ? (
        <StackedBarChart
          label="Your hours by day"
          series={SERIES}
          bars={bars}
          initialKey={today}
          formatValue={formatDecimalHours}
          formatTotal={formatDecimalHours}
          openAction={{
            label: 'Show time',
            onPress: ({ key }) =>
              navigator.navigate('Time', { from: key, to: key, memberId: member.id }),
          }}
        />
      ) : (
        <StateMessage
          icon={Timer}
          tone="neutral"
          title="No time this week"
          message="Start the timer below, or add time from the New menu."
        />
      )}
    </Card>
  );
}
