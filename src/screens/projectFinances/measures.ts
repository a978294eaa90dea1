import type { ProjectFinances } from '../../api/projectFinances';
import type { Project } from '../../api/projects';
import { formatNumber, formatWholeMoney } from '../../utils/numbers';
import { buildBudgetTrend, type BudgetTrend } from './budgetTrend';

/** A quantity that a project has a budget for. */
export interface Measure extends BudgetTrend {
  key: 'hours' | 'cost';
  label: string;
  total: number;
  formatValue(value: number): string;
}

/** Hours and, for a role that may read it, cost. */
export function listMeasures(
  project: Project,
  finances: ProjectFinances,
  today: string,
): Measure[] {
  const dailyHours = finances.days.map(({ date, minutes }) => ({ date, value: minutes / 60 }));
  const hours: Measure = {
    key: 'hours',
    label: 'Hours',
    // Rounded as it is shown, so that the hours used and the hours left add up to the budget.
    total: Number((finances.minutes / 60).toFixed(1)),
    formatValue: value => `${formatNumber(value, 1)} h`,
    ...buildBudgetTrend(dailyHours, project.budgetHours, project, today),
  };
  if (finances.cost === undefined) {
    return [hours];
  }

  const dailyCosts = finances.days.map(({ date, cost }) => ({ date, value: Number(cost) }));
  const cost: Measure = {
    key: 'cost',
    label: 'Cost',
    total: Number(finances.cost),
    formatValue: value => formatWholeMoney(String(value), finances.currency),
    ...buildBudgetTrend(dailyCosts, project.budgetCost, project, today),
  };
  return [hours, cost];
}

/** `68% of 540 h budget` */
export function describeBudgetUse({ total, budget, formatValue }: Measure): string {
  return budget
    ? `${Math.round((total / budget) * 100)}% of ${formatValue(budget)} budget`
    : 'No budget set';
}
