import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import type { DateRange } from '../../domain/periods.ts';
import { buildFilterCondition } from '../timeEntries/filters.ts';
import { attachTimeOff } from '../timeOff/queries.ts';
import type { TimeOff } from '../timeOff/schemas.ts';

interface MemberWorkRow {
  id: string;
  name: string;
  hoursPerDay: string;
  /** Bounds of the part of the range in which the member was employed. */
  start: string;
  end: string;
  minutes: number;
  customerMinutes: number;
  billableMinutes: number;
  cost: string;
  /** Expenses dated in or before the range that are not reimbursed yet, with VAT. */
  unreimbursed: string;
}

export type MemberWork = MemberWorkRow & { timeOff: TimeOff[] };

/** Employment starts on joining or, for imported history, with the first time entry. */
export async function listMemberWork(
  transaction: Transaction,
  range: DateRange,
): Promise<MemberWork[]> {
  const { timeZone, baseCurrency } = transaction;
  const fractionDigits = getFractionDigits(baseCurrency);
  const members = await transaction.queryRows<MemberWorkRow>(sql`
    SELECT members.id, members.name, members.hours_per_day, employment.start, employment.end,
      coalesce(work.minutes, 0) AS minutes,
      coalesce(work.customer_minutes, 0) AS customer_minutes,
      coalesce(work.billable_minutes, 0) AS billable_minutes,
      round(coalesce(work.cost, 0), ${fractionDigits}) AS cost,
      round(coalesce(expenses.amount, 0), ${fractionDigits}) AS unreimbursed
    FROM members
    LEFT JOIN (
      SELECT member_id, sum(minutes) AS minutes,
        sum(minutes) FILTER (
          WHERE project_id NOT IN (SELECT id FROM projects WHERE account_id IS NULL)
        ) AS customer_minutes,
        sum(minutes) FILTER (WHERE billable) AS billable_minutes,
        sum(minutes * hourly_cost) / 60 AS cost
      FROM time_entries AS entries
      WHERE ${buildFilterCondition(range)}
      GROUP BY member_id
    ) AS work ON work.member_id = members.id
    LEFT JOIN (
      SELECT submitter_id, sum(round(amount * rate_to_base, ${fractionDigits})) AS amount
      FROM bills
      WHERE kind = 'expense' AND paid_date IS NULL AND date <= ${range.to}
      GROUP BY submitter_id
    ) AS expenses ON expenses.submitter_id = members.id
    CROSS JOIN LATERAL (
      SELECT
        greatest(${range.from}::date, least(
          (members.created_at AT TIME ZONE ${timeZone})::date,
          (SELECT work_date FROM time_entries
           WHERE member_id = members.id ORDER BY started_at LIMIT 1))) AS start,
        least(${range.to}::date, (members.deactivated_at AT TIME ZONE ${timeZone})::date) AS end
    ) AS employment
    WHERE (employment.start <= employment.end AND NOT members.is_api_key)
      OR work.minutes > 0 OR expenses.amount > 0
    ORDER BY lower(members.name), members.id`);
  return attachTimeOff(transaction, members, range);
}
