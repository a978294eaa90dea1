import { NEAR_BUDGET_FRACTION } from '../../../server/src/domain/budgets.ts';
import type { Project } from '../../api/projects';
import { countDaysBetween } from '../../utils/dates';

/** A pace measured over fewer days is too noisy to project. */
const MIN_PROJECTION_DAY_COUNT = 7;

export interface DatedValue {
  date: string;
  value: number;
}

export type BudgetStatus = 'onTrack' | 'projectedOver' | 'near' | 'over';

export interface BudgetTrend {
  /** Running totals, starting from 0. Empty when nothing is spent. */
  totals: DatedValue[];
  /** The total at the project's end, at the average pace so far. */
  projection?: DatedValue;
  budget?: number;
  status?: BudgetStatus;
}

type Schedule = Pick<Project, 'start' | 'end' | 'status'>;

function accumulateValues(days: DatedValue[], project: Schedule, today: string): DatedValue[] {
  const firstDate = days[0]?.date;
  const lastDate = days[days.length - 1]?.date;
  if (!firstDate || !lastDate) {
    return [];
  }
  const startDate = project.start && project.start < firstDate ? project.start : firstDate;
  const totals = [{ date: startDate, value: 0 }];
  let total = 0;
  for (const { date, value } of days) {
    total += value;
    totals.push({ date, value: total });
  }
  if (project.status === 'active' && lastDate < today) {
    totals.push({ date: today, value: total });
  }
  return totals;
}

function projectTotal(totals: DatedValue[], { end, status }: Schedule): DatedValue | undefined {
  const first = totals[0];
  const last = totals[totals.length - 1];
  if (!first || !last || !end || end <= last.date || status !== 'active') {
    return undefined;
  }
  const elapsedDayCount = countDaysBetween(first.date, last.date) + 1;
  const dayCount = countDaysBetween(first.date, end) + 1;
  return elapsedDayCount < MIN_PROJECTION_DAY_COUNT
    ? undefined
    : { date: end, value: (last.value / elapsedDayCount) * dayCount };
}

function getStatus(
  total: number,
  projected: number,
  budget: number,
  project: Schedule,
): BudgetStatus {
  if (total > budget) {
    return 'over';
  }
  if (project.status === 'active' && total >= budget * NEAR_BUDGET_FRACTION) {
    return 'near';
  }
  return projected > budget ? 'projectedOver' : 'onTrack';
}

export function buildBudgetTrend(
  days: DatedValue[],
  budgetText: string | null | undefined,
  project: Schedule,
  today: string,
): BudgetTrend {
  const spendingDays = days.filter(day => day.value > 0);
  const totals = accumulateValues(spendingDays, project, today);
  const projection = projectTotal(totals, project);
  const budget = Number(budgetText ?? 0);
  if (budget === 0) {
    return { totals, projection };
  }
  const total = totals[totals.length - 1]?.value ?? 0;
  const status = getStatus(total, projection?.value ?? total, budget, project);
  return { totals, projection, budget, status };
}
