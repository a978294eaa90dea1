import sql, { type Sql } from 'sql-template-tag';
import { getDateInTimeZone } from '../../clock.ts';
import { combineConditions, selectIfPermitted } from '../../database/fragments.ts';
import { createPageBy, type Page } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { calculateMinutes } from '../../domain/duration.ts';
import { requireRow } from '../../errors.ts';
import { buildFilterCondition } from './filters.ts';
import { CURRENT_BILL_RATE } from './rateQueries.ts';
import type { TimeEntry, TimeEntryListQuery } from './schemas.ts';

export type TimeEntryValues = Pick<
  TimeEntry,
  'id' | 'memberId' | 'projectId' | 'taskId' | 'start' | 'end' | 'billable' | 'note'
>;

/** What the rules for new time need to know about a project. */
export interface TimeTarget {
  isArchived: boolean;
  isHourly: boolean;
  containsTask: boolean;
}

/** Selects `TimeEntry` rows from `source`, which has the columns of `time_entries`. */
export function selectTimeEntries({ role }: Transaction, source = sql`time_entries`): Sql {
  return sql`
    SELECT entries.id, entries.member_id, members.name AS member_name, entries.project_id,
      projects.name AS project_name, projects.account_id, accounts.name AS account_name,
      entries.task_id, tasks.title AS task_title, entries.started_at AS start,
      entries.ended_at AS end, entries.work_date, entries.minutes, entries.billable, entries.note,
      entries.invoice_id, entries.is_invoiced_externally, projects.currency
      ${selectIfPermitted(role, 'billRates:read', sql`entries.bill_rate`)}
      ${selectIfPermitted(role, 'costs:read', sql`entries.hourly_cost`)}
    FROM ${source} AS entries
    JOIN members ON members.id = entries.member_id
    JOIN projects ON projects.id = entries.project_id
    LEFT JOIN accounts ON accounts.id = projects.account_id
    LEFT JOIN tasks ON tasks.id = entries.task_id`;
}

/** Newest first. */
export async function listTimeEntries(
  transaction: Transaction,
  { cursor, limit, ...filter }: TimeEntryListQuery,
): Promise<Page<TimeEntry>> {
  const pageRows = sql`(
    SELECT * FROM time_entries AS entries
    WHERE ${combineConditions([
      buildFilterCondition(filter),
      cursor && sql`(started_at, id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY started_at DESC, id DESC
    LIMIT ${limit + 1})`;
  const entries = await transaction.queryRows<TimeEntry>(sql`
    ${selectTimeEntries(transaction, pageRows)}
    ORDER BY entries.started_at DESC, entries.id DESC`);
  return createPageBy(entries, limit, entry => entry.start);
}

export function listTimeEntriesByIds(
  transaction: Transaction,
  ids: string[],
): Promise<TimeEntry[]> {
  return transaction.queryRows(
    sql`${selectTimeEntries(transaction)} WHERE entries.id = ANY(${ids})`,
  );
}

export function findTimeEntry(
  transaction: Transaction,
  entryId: string,
): Promise<TimeEntry | undefined> {
  return transaction.queryOptionalRow(
    sql`${selectTimeEntries(transaction)} WHERE entries.id = ${entryId}`,
  );
}

export async function getTimeEntry(transaction: Transaction, entryId: string): Promise<TimeEntry> {
  return requireRow(await findTimeEntry(transaction, entryId), 'Time entry', entryId);
}

export function findTimeTarget(
  transaction: Transaction,
  projectId: string,
  taskId: string | null,
): Promise<TimeTarget | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT status = 'archived' AS is_archived, billing_type = 'hourly' AS is_hourly,
      EXISTS (SELECT FROM tasks WHERE id = ${taskId} AND project_id = projects.id) AS contains_task
    FROM projects
    WHERE id = ${projectId}`);
}

function getMinutes({ start, end }: TimeEntryValues): number {
  return end ? calculateMinutes(start, end) : 0;
}

function getWorkDate({ timeZone }: Transaction, start: string): string {
  return getDateInTimeZone(new Date(start), timeZone);
}

function selectCurrentBillRate({ projectId, memberId }: TimeEntryValues): Sql {
  return sql`(
    SELECT ${CURRENT_BILL_RATE} FROM projects, members
    WHERE projects.id = ${projectId} AND members.id = ${memberId})`;
}

/** Stores the current rates with the entry, so that later rate changes leave it alone. */
export function insertTimeEntry(
  transaction: Transaction,
  entry: TimeEntryValues & { isTimer: boolean },
): Promise<TimeEntry> {
  return transaction.queryRow(sql`
    WITH inserted AS (
      INSERT INTO time_entries (id, member_id, project_id, task_id, started_at, ended_at, is_timer,
        work_date, minutes, billable, note, bill_rate, hourly_cost)
      VALUES (${entry.id}, ${entry.memberId}, ${entry.projectId}, ${entry.taskId}, ${entry.start},
        ${entry.end}, ${entry.isTimer}, ${getWorkDate(transaction, entry.start)},
        ${getMinutes(entry)}, ${entry.billable}, ${entry.note}, ${selectCurrentBillRate(entry)},
        (SELECT hourly_cost FROM members WHERE id = ${entry.memberId}))
      RETURNING *)
    ${selectTimeEntries(transaction, sql`inserted`)}`);
}

/** An entry that moves to another project takes that project's current bill rate. */
export function updateTimeEntry(
  transaction: Transaction,
  entry: TimeEntryValues,
): Promise<TimeEntry> {
  return transaction.queryRow(sql`
    WITH updated AS (
      UPDATE time_entries
      SET project_id = ${entry.projectId},
        task_id = ${entry.taskId},
        started_at = ${entry.start},
        ended_at = ${entry.end},
        is_end_edited = is_end_edited OR ended_at IS DISTINCT FROM ${entry.end},
        work_date = CASE WHEN started_at = ${entry.start} THEN work_date
          ELSE ${getWorkDate(transaction, entry.start)} END,
        minutes = ${getMinutes(entry)},
        billable = ${entry.billable},
        note = ${entry.note},
        bill_rate = CASE WHEN project_id = ${entry.projectId} THEN bill_rate
          ELSE ${selectCurrentBillRate(entry)} END
      WHERE id = ${entry.id}
      RETURNING *)
    ${selectTimeEntries(transaction, sql`updated`)}`);
}

export async function deleteTimeEntry(transaction: Transaction, entryId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM time_entries WHERE id = ${entryId}`);
}
