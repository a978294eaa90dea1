import sql, { empty } from 'sql-template-tag';
import { selectIfPermitted } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { requireRow } from '../../errors.ts';
import { selectProjectFigures, selectSplitCosts } from './figureQueries.ts';
import type { ProjectDay, ProjectFinances } from './schemas.ts';

function listProjectDays(transaction: Transaction, projectId: string): Promise<ProjectDay[]> {
  const { role, baseCurrency } = transaction;
  const dailyCost = sql`round(coalesce(sum(cost), 0), ${getFractionDigits(baseCurrency)}) AS cost`;
  const splitDays = sql`
    UNION ALL
    SELECT date, 0, cost
    FROM (${selectSplitCosts(transaction)}) AS split_costs
    WHERE project_id = ${projectId}`;
  return transaction.queryRows(sql`
    SELECT date, sum(minutes) AS minutes ${selectIfPermitted(role, 'costs:read', dailyCost)}
    FROM (
      SELECT work_date AS date, minutes, minutes * hourly_cost / 60 AS cost
      FROM time_entries
      WHERE project_id = ${projectId} AND minutes > 0
      ${hasPermission(role, 'costs:read') ? splitDays : empty}
    ) AS entries
    GROUP BY date
    ORDER BY date`);
}

export async function getProjectFinances(
  transaction: Transaction,
  projectId: string,
): Promise<ProjectFinances> {
  const { role, baseCurrency } = transaction;
  const uncostedMinutes = sql`(
    SELECT coalesce(sum(minutes), 0)
    FROM time_entries
    WHERE project_id = ${projectId} AND hourly_cost IS NULL) AS uncosted_minutes`;
  const figures = await transaction.queryOptionalRow<
    Omit<ProjectFinances, 'currency' | 'days'>
  >(sql`
    SELECT minutes
      ${selectIfPermitted(role, 'invoices:read', sql`invoiced, uninvoiced`)}
      ${selectIfPermitted(role, 'costs:read', sql`cost, time_cost, bill_cost, expense_cost, margin`)}
      ${selectIfPermitted(role, 'costs:read', uncostedMinutes)}
    FROM (${selectProjectFigures(transaction)}) AS figures
    WHERE project_id = ${projectId}`);
  return {
    ...requireRow(figures, 'Project', projectId),
    currency: baseCurrency,
    days: await listProjectDays(transaction, projectId),
  };
}
