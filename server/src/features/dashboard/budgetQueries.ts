import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { NEAR_BUDGET_FRACTION } from '../../domain/budgets.ts';
import { selectSplitCosts } from '../projectFinances/figureQueries.ts';
import type { BudgetWarning } from './schemas.ts';

const MAX_WARNING_COUNT = 3;

/** The active projects that have used the largest share of their hour or cost budget. */
export function listBudgetWarnings(transaction: Transaction): Promise<BudgetWarning[]> {
  return transaction.queryRows(sql`
    SELECT project_id, project_name, floor(used_fraction * 100)::float8 AS used_pct,
      used_fraction > 1 AS is_over_budget
    FROM (
      SELECT projects.id AS project_id, projects.name AS project_name,
        greatest(
          time_totals.minutes / 60.0 / nullif(budget_hours, 0),
          (coalesce(time_totals.cost_minutes, 0) / 60 + coalesce(split_totals.cost, 0))
            / nullif(budget_cost, 0)) AS used_fraction
      FROM projects
      LEFT JOIN project_time_totals AS time_totals ON time_totals.project_id = projects.id
      LEFT JOIN (
        SELECT project_id, sum(cost) AS cost
        FROM (${selectSplitCosts(transaction)}) AS split_costs
        GROUP BY project_id
      ) AS split_totals ON split_totals.project_id = projects.id
      WHERE projects.status = 'active'
    ) AS budgets
    WHERE used_fraction >= ${NEAR_BUDGET_FRACTION}
    ORDER BY used_fraction DESC, project_id
    LIMIT ${MAX_WARNING_COUNT}`);
}
