import sql, { type Sql } from 'sql-template-tag';
import { selectIfPermitted } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits, roundAmount, sumAmounts } from '../../domain/money.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { buildFilterCondition } from './filters.ts';
import type { TimeEntryFilter, TimeSummary, TimeSummaryQuery } from './schemas.ts';

interface GroupRow {
  key: string | null;
  name: string | null;
  minutes: number;
  billableMinutes: number;
  billableValue?: string;
  /** Sum of billable minutes times their rate in the base currency. */
  baseRateMinutes: string;
}

const BASE_RATE_MINUTES = sql`coalesce(sum(sums.rate_minutes * sums.rate_to_base), 0)`;

const GROUPINGS = {
  day: { column: sql`work_date`, name: sql`NULL`, order: sql`key` },
  project: {
    column: sql`project_id`,
    name: sql`(SELECT name FROM projects WHERE id = sums.key)`,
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

const ENTRY_SUMS = sql`
  sum(minutes) AS minutes, sum(minutes) FILTER (WHERE billable) AS billable_minutes,
  sum(minutes * entries.bill_rate) FILTER (WHERE billable) AS rate_minutes`;

function selectProjectSums(filter: TimeEntryFilter): Sql {
  const isFilteredByProjectOnly = Object.keys(filter).every(
    field => field === 'projectId' || field === 'accountId',
  );
  if (isFilteredByProjectOnly) {
    return sql`SELECT * FROM project_time_totals AS entries WHERE ${buildFilterCondition(filter)}`;
  }
  return sql`
    SELECT project_id, ${ENTRY_SUMS}
    FROM time_entries AS entries
    WHERE ${buildFilterCondition(filter)}
    GROUP BY project_id`;
}

/** One row per group and exchange rate. The rate is applied afterwards. */
function selectSums({ groupBy, ...filter }: TimeSummaryQuery): Sql {
  if (groupBy === 'project') {
    return sql`
      SELECT project_id AS key, rate_to_base, minutes, billable_minutes, rate_minutes
      FROM (${selectProjectSums(filter)}) AS project_sums
      JOIN projects ON projects.id = project_sums.project_id`;
  }
  return sql`
    SELECT ${GROUPINGS[groupBy].column} AS key, rate_to_base, ${ENTRY_SUMS}
    FROM time_entries AS entries
    JOIN projects ON projects.id = entries.project_id
    WHERE ${buildFilterCondition(filter)}
    GROUP BY key, rate_to_base`;
}

export async function getTimeSummary(
  transaction: Transaction,
  query: TimeSummaryQuery,
): Promise<TimeSummary> {
  const { role, baseCurrency } = transaction;
  const grouping = GROUPINGS[query.groupBy];
  const billableValue = sql`
    round(${BASE_RATE_MINUTES} / 60, ${getFractionDigits(baseCurrency)}) AS billable_value`;
  const rows = await transaction.queryRows<GroupRow>(sql`
    SELECT sums.key, ${grouping.name} AS name, sum(sums.minutes)::bigint AS minutes,
      coalesce(sum(sums.billable_minutes), 0)::bigint AS billable_minutes,
      ${BASE_RATE_MINUTES} AS base_rate_minutes
      ${selectIfPermitted(role, 'billRates:read', billableValue)}
    FROM (${selectSums(query)}) AS sums
    WHERE sums.minutes > 0
    GROUP BY sums.key
    ORDER BY ${grouping.order}`);

  const totalValue = sumAmounts(rows.map(row => row.baseRateMinutes)).div(60);
  return {
    minutes: rows.reduce((sum, row) => sum + row.minutes, 0),
    billableMinutes: rows.reduce((sum, row) => sum + row.billableMinutes, 0),
    billableValue: hasPermission(role, 'billRates:read')
      ? roundAmount(totalValue, baseCurrency)
      : undefined,
    groups: rows,
  };
}
