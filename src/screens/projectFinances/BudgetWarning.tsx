import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../components/ui/Notice';
import type { Measure } from './measures';

function describeWarning({ key, status, total, budget = 0, formatValue }: Measure): string {
  const differenceText = formatValue(Math.abs(budget - total));
  return status === 'over'
    ? `The ${key} budget is exceeded by ${differenceText}`
    : `Only ${differenceText} of the ${key} budget is left`;
}

/** Renders nothing unless a budget is nearly or fully used. */
export function BudgetWarning({ measures }: { measures: Measure[] }): ReactElement | null {
  const warnedMeasures = measures.filter(({ status }) => status === 'near' || status === 'over');
  if (warnedMeasures.length === 0) {
    return null;
  }
  return (
    <Notice
      tone={warnedMeasures.some(({ status }) => status === 'over') ? 'danger' : 'warning'}
      icon={TriangleAlert}
      title={`${warnedMeasures.map(describeWarning).join('. ')}.`}
    />
  );
}
