import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import { selectUninvoicedByProject } from '../reports/uninvoicedQueries.ts';

/** Each split's `project_id`, `kind`, `date` and `cost`: before VAT, in the base currency. */
export function selectSplitCosts({ baseCurrency }: Actor): Sql {
  return sql`
    SELECT splits.project_id, bills.kind, bills.date,
      round(splits.net * bills.rate_to_base, ${getFractionDigits(baseCurrency)}) AS cost
    FROM splits
    JOIN bills ON bills.id = splits.bill_id`;
}

/**
 * One row per project, before VAT and in the base currency: `project_id`, `minutes`, `time_cost`,
 * `bill_cost`, `expense_cost`, `split_cost`, `cost`, `invoiced`, `uninvoiced` and `margin`.
 * Checks no permission.
 */
export function selectProjectFigures(actor: Actor): Sql {
  const fractionDigits = getFractionDigits(actor.baseCurrency);

  function roundOrZero(amount: Sql): Sql {
    return sql`round(coalesce(${amount}, 0), ${fractionDigits})`;
  }

  return sql`
    SELECT *, bill_cost + expense_cost AS split_cost,
      time_cost + bill_cost + expense_cost AS cost,
      invoiced + uninvoiced - time_cost - bill_cost - expense_cost AS margin
    FROM (
      SELECT projects.id AS project_id, coalesce(time_totals.minutes, 0) AS minutes,
        ${roundOrZero(sql`time_totals.cost_minutes / 60`)} AS time_cost,
        ${roundOrZero(sql`split_totals.bill_cost`)} AS bill_cost,
        ${roundOrZero(sql`split_totals.expense_cost`)} AS expense_cost,
        ${roundOrZero(sql`invoiced_totals.net`)} AS invoiced,
        ${roundOrZero(sql`uninvoiced_totals.net`)} AS uninvoiced
      FROM projects
      LEFT JOIN project_time_totals AS time_totals ON time_totals.project_id = projects.id
      LEFT JOIN (
        SELECT project_id, sum(cost) FILTER (WHERE kind = 'bill') AS bill_cost,
          sum(cost) FILTER (WHERE kind = 'expense') AS expense_cost
        FROM (${selectSplitCosts(actor)}) AS split_costs
        GROUP BY project_id
      ) AS split_totals ON split_totals.project_id = projects.id
      LEFT JOIN (
        SELECT project_id, sum(net * rate_to_base) AS net
        FROM billed_lines
        WHERE status IN ('sent', 'paid')
        GROUP BY project_id
      ) AS invoiced_totals ON invoiced_totals.project_id = projects.id
      LEFT JOIN (${selectUninvoicedByProject(actor)}) AS uninvoiced_totals
        ON uninvoiced_totals.project_id = projects.id
    ) AS amounts`;
}
