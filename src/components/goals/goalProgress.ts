import Big from 'big.js';
import type { GoalMetric } from '../../../server/src/domain/goals.ts';
import type { Goal } from '../../api/goals';
import { formatCount, formatNumber, formatWholeMoney } from '../../utils/numbers';

export const GOAL_METRIC_LABELS: Record<GoalMetric, string> = {
  wonValue: 'Won value',
  dealsWon: 'Deals won',
};

/** Above 1 when the target is exceeded. */
export function calculateFraction({ achievedValue, targetValue }: Goal): number {
  return Number(achievedValue) / Number(targetValue);
}

export function isReached({ achievedValue, targetValue }: Goal): boolean {
  return new Big(achievedValue).gte(targetValue);
}

/** What is still missing, rounded up so that an unreached goal never shows a gap of zero. */
export function calculateGap(goal: Goal): string {
  const gap = new Big(goal.targetValue).minus(goal.achievedValue);
  return isReached(goal) ? '0' : gap.round(0, Big.roundUp).toFixed();
}

/** `€31,000` or `5 deals` */
export function formatGoalValue(metric: GoalMetric, value: string, currency: string): string {
  return metric === 'wonValue'
    ? formatWholeMoney(value, currency)
    : formatCount(Number(value), 'deal');
}

/** `€31,000 of €40,000` or `3 of 5 deals` */
export function formatProgress(goal: Goal, currency: string): string {
  const { metric, achievedValue, targetValue } = goal;
  const achieved =
    metric === 'wonValue' ? formatWholeMoney(achievedValue, currency) : formatNumber(achievedValue);
  return `${achieved} of ${formatGoalValue(metric, targetValue, currency)}`;
}
