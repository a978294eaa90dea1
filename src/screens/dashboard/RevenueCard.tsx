import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StackedBarChart } from '../../components/charts/StackedBarChart';
import { StateMessage } from '../../components/states/StateMessage';
import { Card, CardHeader } from '../../components/ui/Card';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';

export function RevenueCard({ dashboard, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const { revenueByMonth, revenue } = dashboard;
  if (!revenueByMonth) {
    return null;
  }
  const bars = revenueByMonth.map(({ month, net }) => ({
    key: month,
    label: formatDate(month, 'MMM'),
    title: formatDate(month, 'MMMM yyyy'),
    values: [Number(net)],
  }));

  return (
    <Card>
      <CardHeader title="Revenue" subtitle={`Last six months, before VAT, in ${currency}`} />
      {revenueByMonth.some(month => month.invoiceCount > 0) ? (
        <StackedBarChart
          label="Revenue by month"
          series={[{ label: 'Paid invoices', color: 'chart-1' }]}
          bars={bars}
          initialKey={revenue?.month}
          formatValue={value => formatMoney(String(value), currency)}
          openAction={{
            label: 'Show invoices',
            onPress: bar => navigator.navigate('Invoices', { status: 'paid', paidMonth: bar.key }),
          }}
        />
      ) : (
        <StateMessage
          icon={ChartColumn}
          tone="neutral"
          title="No revenue yet"
          message="An invoice counts here in the month it is paid."
        />
      )}
    </Card>
  );
}
