import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { calculateUsedFraction } from '../../components/projects/hours';
import { BILLING_TYPE_LABELS } from '../../components/projects/projectLabels';
import { MetricCard, MetricGrid } from '../../components/ui/MetricCard';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween, formatShortDate } from '../../utils/dates';
import { formatCount, formatMoney, formatNumber, formatWholeMoney } from '../../utils/numbers';

interface Metric {
  label: string;
  value: string;
  caption?: string;
}

function getHoursMetric({ trackedMinutes, budgetHours }: Project): Metric {
  const fraction = calculateUsedFraction(trackedMinutes, budgetHours);
  return {
    label: 'Hours',
    value: `${formatNumber(trackedMinutes / 60, 1)} h`,
    caption:
      fraction === null
        ? 'No budget set'
        : `${Math.round(fraction * 100)}% of ${formatNumber(budgetHours ?? 0)} h budget`,
  };
}

function getScheduleMetric({ end, status }: Project, today: string): Metric {
  if (!end) {
    return { label: 'Schedule', value: 'Ongoing', caption: 'No end date' };
  }
  const endText = formatShortDate(end, today);
  if (status !== 'active') {
    return { label: 'End date', value: endText };
  }
  const dayCount = countDaysBetween(today, end);
  return dayCount < 0
    ? { label: 'Overdue by', value: formatCount(-dayCount, 'day'), caption: `Was due ${endText}` }
    : { label: 'Time left', value: formatCount(dayCount, 'day'), caption: `Ends ${endText}` };
}

/** A role that may not read rates sees the billing type alone. */
function getBillingMetric({ billingType, billRate, fixedPrice, currency }: Project): Metric {
  if (billingType === 'fixed' && fixedPrice) {
    const value = formatWholeMoney(fixedPrice, currency);
    return { label: 'Billing', value, caption: 'Fixed price' };
  }
  if (billingType === 'hourly' && billRate) {
    return { label: 'Billing', value: formatMoney(billRate, currency), caption: 'Per hour' };
  }
  const usesMemberRates = billingType === 'hourly' && billRate === null;
  return {
    label: 'Billing',
    value: BILLING_TYPE_LABELS[billingType],
    caption: usesMemberRates ? 'At each person’s rate' : undefined,
  };
}

export function PlanMetrics({ project }: { project: Project }): ReactElement {
  const today = useToday();
  const { taskCount, doneTaskCount } = project;
  return (
    <MetricGrid>
      <MetricCard icon={Timer} tone="info" {...getHoursMetric(project)} />
      <MetricCard
        icon={ListChecks}
        tone="success"
        label="Tasks done"
        value={`${doneTaskCount} of ${taskCount}`}
        caption={`${taskCount - doneTaskCount} still open`}
      />
      <MetricCard icon={CalendarDays} tone="warning" {...getScheduleMetric(project, today)} />
      <MetricCard icon={Receipt} tone="accent" {...getBillingMetric(project)} />
    </MetricGrid>
  );
}
