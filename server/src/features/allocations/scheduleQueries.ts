import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { DateRange } from '../../domain/periods.ts';
import type { Booking, MemberSchedule, ProjectSchedule, ScheduleQuery } from './schemas.ts';

type ScheduledProject = Omit<ProjectSchedule, 'bookings'>;
export type ScheduledMember = Omit<MemberSchedule, 'bookings' | 'timeOff'>;

const OWNER_COLUMNS = { memberId: sql`bookings.member_id`, projectId: sql`bookings.project_id` };

export type BookingOwnerField = keyof typeof OWNER_COLUMNS;

export function listActiveMembers(transaction: Transaction): Promise<ScheduledMember[]> {
  return transaction.queryRows(sql`
    SELECT id, name, job_title, hours_per_day FROM members WHERE active`);
}

export async function listActiveProjects(
  transaction: Transaction,
  { search, cursor, limit }: ScheduleQuery,
): Promise<Page<ScheduledProject>> {
  const rows = await transaction.queryRows<Sortable<ScheduledProject>>(sql`
    SELECT projects.id, projects.name, accounts.name AS account_name,
      projects.sort_name AS sort_key
    FROM projects
    LEFT JOIN accounts ON accounts.id = projects.account_id
    WHERE ${combineConditions([
      sql`projects.status = 'active'`,
      search && sql`projects.name ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(projects.sort_name, projects.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY projects.sort_name, projects.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/**
 * Allocations and open tasks of active projects that overlap the range, by start date.
 * A task with one date lasts that day; a task without dates is not booked.
 */
export function listBookings(
  transaction: Transaction,
  ownerField: BookingOwnerField,
  ownerIds: string[],
  { from, to }: DateRange,
): Promise<Booking[]> {
  return transaction.queryRows(sql`
    SELECT bookings.id, bookings.kind, bookings.task_title, bookings.member_id,
      members.name AS member_name, bookings.project_id, projects.name AS project_name,
      bookings.start_date AS start, bookings.end_date AS end, bookings.hours
    FROM (
      SELECT id, 'allocation' AS kind, NULL AS task_title, member_id, project_id, start_date,
        end_date, hours_per_day AS hours
      FROM allocations
      UNION ALL
      SELECT id, 'task', title, assignee_id, project_id, coalesce(start_date, end_date),
        coalesce(end_date, start_date), coalesce(planned_hours, 0)
      FROM tasks
      WHERE NOT done
    ) AS bookings
    JOIN projects ON projects.id = bookings.project_id AND projects.status = 'active'
    LEFT JOIN members ON members.id = bookings.member_id
    WHERE ${OWNER_COLUMNS[ownerField]} = ANY(${ownerIds})
      AND bookings.end_date >= ${from} AND bookings.start_date <= ${to}
    ORDER BY bookings.start_date, bookings.id`);
}
