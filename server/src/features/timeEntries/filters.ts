import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import type { TimeEntryFilter } from './schemas.ts';

function buildSearchCondition(searchText: string): Sql {
  // ILIKE would convert the pattern to lower case again for each row.
  const pattern = sql`(SELECT lower(${createSearchPattern(searchText)}))`;
  return sql`
    lower(entries.note) LIKE ${pattern}
    OR entries.project_id IN (SELECT id FROM projects WHERE sort_name LIKE ${pattern})
    OR entries.task_id IN (SELECT id FROM tasks WHERE lower(title) LIKE ${pattern})`;
}

/** The condition that `filter` puts on `time_entries AS entries`. */
export function buildFilterCondition(filter: TimeEntryFilter): Sql {
  const { memberId, projectId, taskId, accountId, invoiceId, from, to, search } = filter;
  const { billable, uninvoiced, running } = filter;
  return combineConditions([
    memberId && sql`entries.member_id = ${memberId}`,
    projectId && sql`entries.project_id = ${projectId}`,
    taskId && sql`entries.task_id = ${taskId}`,
    accountId &&
      sql`entries.project_id IN (SELECT id FROM projects WHERE account_id = ${accountId})`,
    invoiceId && sql`entries.invoice_id = ${invoiceId}`,
    // The started_at bounds cover every UTC offset and let a date range use the list indexes.
    from &&
      sql`entries.work_date >= ${from} AND entries.started_at >= (${from}::date - 1)::timestamptz`,
    to && sql`entries.work_date <= ${to} AND entries.started_at < (${to}::date + 2)::timestamptz`,
    billable !== undefined && sql`entries.billable = ${billable}`,
    uninvoiced !== undefined &&
      sql`(entries.invoice_id IS NULL AND NOT entries.is_invoiced_externally) = ${uninvoiced}`,
    running === true && sql`entries.ended_at IS NULL`,
    running === false && sql`entries.ended_at IS NOT NULL`,
    search && buildSearchCondition(search),
  ]);
}
