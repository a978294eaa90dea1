import type { ReactElement } from 'react';
import { getMonth } from '../../../server/src/domain/periods.ts';
import type { Report } from '../../api/reports';
import { BarList } from '../../components/charts/BarList';
import { StackedBarChart } from '../../components/charts/StackedBarChart';
import { Card, CardHeader } from '../../components/ui/Card';
import { useSession } from '../../context/session';
import { useToday } from '../../hooks/useToday';
import { formatMoney } from '../../utils/numbers';
import { formatReportValue } from './reportText';
import { useOpenReportLink } from './useOpenReportLink';

interface ReportChartCardProps {
  report: Report;
  basis: string;
  barKey: string | undefined;
  onSelectBar(barKey: string): void;
}

export function ReportChartCard(props: ReportChartCardProps): ReactElement {
  const { report, basis, barKey, onSelectBar } = props;
  const { layout, title, format, series, bars } = report.chart;
  const { baseCurrency } = useSession().workspace;
  const today = useToday();
  const openLink = useOpenReportLink(report);
  const formatValue = (value: number): string =>
    formatReportValue(String(value), format, baseCurrency);

  return (
    <Card>
      <CardHeader title={title} subtitle={basis} />
      {layout === 'ranking' ? (
        <BarList
          maximum={format === 'percent' ? 100 : undefined}
          rows={bars.map(({ key, label, values, link }) => ({
            key,
            label,
            value: Number(values[0]),
            valueText: formatValue(Number(values[0])),
            onPress: () => link && openLink(link),
          }))}
        />
      ) : (
        <StackedBarChart
          label={title}
          isGrouped={layout === 'grouped'}
          series={series.map((label, index) => ({
            label,
            color: index === 0 ? 'chart-1' : 'chart-2',
          }))}
          bars={bars.map(bar => ({
            ...bar,
            values: bar.values.map(Number),
            note:
              bar.closingBalance &&
              `Closing balance ${formatMoney(bar.closingBalance, baseCurrency)}`,
          }))}
          initialKey={barKey ?? getMonth(today)}
          formatValue={formatValue}
          onSelect={bar => onSelectBar(bar.key)}
        />
      )}
    </Card>
  );
}
