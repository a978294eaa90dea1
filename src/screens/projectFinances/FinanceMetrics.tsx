import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentProps, ReactElement } from 'react';
import type { ProjectFinances } from '../../api/projectFinances';
import type { Project } from '../../api/projects';
import { MetricCard, MetricGrid } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatWholeMoney } from '../../utils/numbers';
import { describeBudgetUse, type Measure } from './measures';

type Metric = ComponentProps<typeof MetricCard>;

const MEASURE_APPEARANCES = {
  hours: { icon: Timer, tone: 'info' },
  cost: { icon: Wallet, tone: 'danger' },
} as const;

function buildMeasureMetric(measure: Measure): Metric {
  return {
    ...MEASURE_APPEARANCES[measure.key],
    label: measure.label,
    value: measure.formatValue(measure.total),
    caption: describeBudgetUse(measure),
  };
}

function buildHoursLeftMetric({ budget, total, formatValue }: Measure): Metric | false {
  return (
    budget !== undefined && {
      icon: Hourglass,
      tone: total > budget ? 'danger' : 'success',
      label: total > budget ? 'Over budget' : 'Hours left',
      value: formatValue(Math.abs(budget - total)),
    }
  );
}

function buildMarginMetric(finances: ProjectFinances): Metric | false {
  const { margin, invoiced, uninvoiced, currency } = finances;
  if (margin === undefined) {
    return false;
  }
  const income = Number(invoiced) + Number(uninvoiced);
  const marginText = formatWholeMoney(margin, currency);
  const isLoss = Number(margin) < 0;
  return {
    icon: isLoss ? TrendingDown : TrendingUp,
    tone: isLoss ? 'danger' : 'success',
    label: 'Margin',
    value: income > 0 ? `${Math.round((Number(margin) / income) * 100)}%` : marginText,
    caption: income > 0 ? `${marginText} so far` : 'No income yet',
  };
}

interface FinanceMetricsProps {
  project: Project;
  finances: ProjectFinances;
  measures: Measure[];
}

export function FinanceMetrics({ project, finances, measures }: FinanceMetricsProps): ReactElement {
  const { invoiced, uninvoiced = '0', currency } = finances;
  const navigator = useNavigator();
  const hasAccount = project.accountId !== null;
  const [hours] = measures;
  const metrics: (Metric | false | undefined)[] = [
    ...measures.map(buildMeasureMetric),
    measures.length === 1 && hours && buildHoursLeftMetric(hours),
    hasAccount &&
      invoiced !== undefined && {
        icon: ReceiptText,
        label: 'Invoiced',
        value: formatWholeMoney(invoiced, currency),
        caption: `${formatWholeMoney(uninvoiced, currency)} still to invoice`,
        onPress: () => navigator.navigate('Invoices', { projectId: project.id }),
      },
    hasAccount && buildMarginMetric(finances),
  ];
  return (
    <MetricGrid>
      {metrics.flatMap(metric => (metric ? <MetricCard key={metric.label} {...metric} /> : []))}
    </MetricGrid>
  );
}
