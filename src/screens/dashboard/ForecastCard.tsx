import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ChartSeries } from '../../components/charts/chartTypes';
import { StackedBarChart } from '../../components/charts/StackedBarChart';
import { StateMessage } from '../../components/states/StateMessage';
import { Card, CardHeader } from '../../components/ui/Card';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';

const SERIES: ChartSeries[] = [
  { label: 'Scheduled', color: 'chart-1' },
  { label: 'Uninvoiced work', color: 'chart-2' },
];

export function ForecastCard({ dashboard, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const { can } = useSession();
  const { forecast, firstUse } = dashboard;
  if (!forecast) {
    return null;
  }
  const bars = forecast.map(({ month, scheduled, uninvoiced }) => ({
    key: month,
    label: formatDate(month, 'MMM'),
    title: formatDate(month, 'MMMM yyyy'),
    values: [Number(scheduled), Number(uninvoiced)],
  }));

  return (
    <Card>
      <CardHeader
        title="Invoicing forecast"
        subtitle={`Next six months, before VAT, in ${currency}`}
      />
      {forecast.some(({ total }) => Number(total) !== 0) ? (
        <StackedBarChart
          label="Invoicing forecast by month"
          series={SERIES}
          bars={bars}
          formatValue={value => formatMoney(String(value), currency)}
          openAction={{
            label: 'Show details',
            onPress: bar => navigator.navigate('Report', { name: 'forecast', barKey: bar.key }),
          }}
        />
      ) : (
        <StateMessage
          icon={CalendarClock}
          title="Nothing to invoice yet"
          message="Project work and scheduled invoices show here, month by month."
          action={
            !firstUse.hasProject &&
            can('projects:edit') && {
              label: 'Add first project',
              icon: Plus,
              onPress: () => navigator.navigate('ProjectForm'),
            }
          }
        />
      )}
    </Card>
  );
}
