import Big from 'big.js';
import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { buildFilterCondition } from './filters.ts';
import type { TimeSummary, TimeSummaryQuery } from './schemas.ts';

interface GroupRow {
  key: string | null;
  name: string | null;
  minutes: number;
  billableMinutes: number;
  /** Sum of billable minutes times their rate in the base currency. */
  baseRateMinutes: string;
}

const GROUPINGS = {
  day: { column: sql`work_date`, name: sql`NULL`, order: sql`key` },
  project: {
    column: sql`project_id`,
    name: sql`min(projects.name)`,
    order: sql`minutes DESC, name`,
  },
  member: {
    column: sql`member_id`,
    name: sql`(SELECT name FROM members WHERE id = sums.key)`,
    order: sql`minutes DESC, name`,
  },
  task: {
    column: sql`task_id`,
    name: sql`(SELECT title FROM tasks WHERE id = sums.key)`,
    order: sql`minutes DESC, name`,
  },
};

/** One row per group and project. The project's exchange rate is applied afterwards. */
function selectSums({ groupBy, ...filter }: TimeSummaryQuery): Sql {
  const isFilteredByProjectOnly = Object.keys(filter).every(
    field => field === 'projectId' || field === 'accountId',
  );
  if (groupBy === 'project' && isFilteredByProjectOnly) {
    return sql`
      SELECT project_id AS key, project_id, minutes, billable_minutes, rate_minutes
      FROM project_time_totals AS entries
      WHERE ${buildFilterCondition(filter)}`;
  }
  return sql`
    SELECT ${GROUPINGS[groupBy].column} AS key, project_id, sum(minutes) AS minutes,
      sum(minutes) FILTER (WHERE billable) AS billable_minutes,
      sum(minutes * bill_rate) FILTER (WHERE billable) AS rate_minutes
    FROM time_entries AS entries
    WHERE ${buildFilterCondition(filter)}
    GROUP BY key, project_id`;
}

export async function getTimeSummary(
  transaction: Transaction,
  query: TimeSummaryQuery,
): Promise<TimeSummary> {
  const grouping = GROUPINGS[query.groupBy];
  const rows = await transaction.queryRows<GroupRow>(sql`
    SELECT sums.key, ${grouping.name} AS name, sum(sums.minutes)::bigint AS minutes,
      coalesce(sum(sums.billable_minutes), 0)::bigint AS billable_minutes,
      coalesce(sum(sums.rate_minutes * projects.rate_to_base), 0) AS base_rate_minutes
    FROM (${selectSums(query)}) AS sums
    JOIN projects ON projects.id = sums.project_id
    WHERE sums.minutes > 0
    GROUP BY sums.key
    ORDER BY ${grouping.order}`);

  const canReadValue = hasPermission(transaction.role, 'billRates:read');
  const calculateValue = (rateMinutes: Big | string): string | undefined =>
    canReadValue ? roundAmount(new Big(rateMinutes).div(60), transaction.baseCurrency) : undefined;
  return {
    minutes: rows.reduce((sum, row) => sum + row.minutes, 0),
    billableMinutes: rows.reduce((sum, row) => sum + row.billableMinutes, 0),
    billableValue: calculateValue(sumAmounts(rows.map(row => row.baseRateMinutes))),
    groups: rows.map(row => ({ ...row, billableValue: calculateValue(row.baseRateMinutes) })),
  };
}
