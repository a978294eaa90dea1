import sql from 'sql-template-tag';
import type { Page } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getWeekRange } from '../../domain/periods.ts';
import { listMembers, listMembersByIds } from '../members/queries.ts';
import { attachTimeOff } from '../timeOff/queries.ts';
import { buildFilterCondition } from './filters.ts';
import type { Timesheet, TimesheetQuery } from './schemas.ts';

interface DayTotal {
  memberId: string;
  date: string;
  minutes: number;
}

/** Minutes per day in the week of `query.week`, for `query.memberId` or every active member. */
export async function listTimesheets(
  transaction: Transaction,
  query: TimesheetQuery,
): Promise<Page<Timesheet>> {
  const { memberId, projectId, billable } = query;
  const range = getWeekRange(query.week);
  const page = memberId
    ? { items: await listMembersByIds(transaction, [memberId]), nextCursor: null }
    : await listMembers(transaction, { ...query, active: true });
  const dayTotals = await transaction.queryRows<DayTotal>(sql`
    SELECT member_id, work_date AS date, sum(minutes) AS minutes
    FROM time_entries AS entries
    WHERE member_id = ANY(${page.items.map(member => member.id)})
      AND ${buildFilterCondition({ ...range, projectId, billable, running: false })}
    GROUP BY member_id, work_date
    ORDER BY work_date`);

  const members = await attachTimeOff(transaction, page.items, range);
  const items = members.map(member => ({
    ...member,
    days: dayTotals.filter(total => total.memberId === member.id),
  }));
  return { ...page, items };
}
