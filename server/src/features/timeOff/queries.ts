import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Actor, Transaction } from '../../database/transaction.ts';
import type { DateRange } from '../../domain/periods.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { requireRow } from '../../errors.ts';
import type { TimeOff, TimeOffListQuery, TimeOffRecord } from './schemas.ts';

const SELECT_TIME_OFF = sql`
  SELECT time_off.id, time_off.member_id, members.name AS member_name, time_off.type,
    time_off.start_date AS start, time_off.end_date AS end, time_off.note,
    time_off.start_date AS sort_key
  FROM time_off
  LEFT JOIN members ON members.id = time_off.member_id`;

/** The reason for an absence is readable only by the member and by managers. */
function omitPrivateFields<Row extends TimeOff>(actor: Actor, row: Row): Row {
  const isReadable =
    row.memberId === null ||
    row.memberId === actor.memberId ||
    hasPermission(actor.role, 'time:editAll');
  return isReadable ? row : { ...row, type: undefined, note: undefined };
}

export async function listTimeOff(
  transaction: Transaction,
  { memberId, from, to, search, cursor, limit }: TimeOffListQuery,
): Promise<Page<TimeOff>> {
  const rows = await transaction.queryRows<Sortable<TimeOff>>(sql`
    ${SELECT_TIME_OFF}
    WHERE ${combineConditions([
      memberId && sql`time_off.member_id = ${memberId} OR time_off.member_id IS NULL`,
      from && sql`time_off.end_date >= ${from}`,
      to && sql`time_off.start_date <= ${to}`,
      // A note is searched only on a holiday, where it is public.
      search && sql`coalesce(members.name, time_off.note) ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(time_off.start_date, time_off.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY time_off.start_date, time_off.id
    LIMIT ${limit + 1}`);
  return createPage(
    rows.map(row => omitPrivateFields(transaction, row)),
    limit,
  );
}

export async function listTimeOffByIds(
  transaction: Transaction,
  ids: string[],
): Promise<TimeOff[]> {
  const rows = await transaction.queryRows<TimeOff>(
    sql`${SELECT_TIME_OFF} WHERE time_off.id = ANY(${ids})`,
  );
  return rows.map(row => omitPrivateFields(transaction, row));
}

export async function getTimeOff(transaction: Transaction, timeOffId: string): Promise<TimeOff> {
  const [timeOff] = await listTimeOffByIds(transaction, [timeOffId]);
  return requireRow(timeOff, 'Time off', timeOffId);
}

/** Gives each of `members` their time off and the holidays that overlap the range. */
export async function attachTimeOff<Member extends { id: string }>(
  transaction: Transaction,
  members: Member[],
  { from, to }: DateRange,
): Promise<(Member & { timeOff: TimeOff[] })[]> {
  const rows = await transaction.queryRows<TimeOff>(sql`
    ${SELECT_TIME_OFF}
    WHERE (time_off.member_id = ANY(${members.map(({ id }) => id)}) OR time_off.member_id IS NULL)
      AND time_off.end_date >= ${from} AND time_off.start_date <= ${to}
    ORDER BY time_off.start_date, time_off.id`);
  const readableRows = rows.map(row => omitPrivateFields(transaction, row));
  return members.map(member => ({
    ...member,
    timeOff: readableRows.filter(row => row.memberId === null || row.memberId === member.id),
  }));
}

export async function insertTimeOff(transaction: Transaction, row: TimeOffRecord): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO time_off (id, member_id, type, start_date, end_date, note)
    VALUES (${row.id}, ${row.memberId}, ${row.type}, ${row.start}, ${row.end}, ${row.note})`);
}

export async function updateTimeOff(transaction: Transaction, row: TimeOffRecord): Promise<void> {
  await transaction.execute(sql`
    UPDATE time_off
    SET type = ${row.type}, start_date = ${row.start}, end_date = ${row.end}, note = ${row.note}
    WHERE id = ${row.id}`);
}

export async function deleteTimeOff(transaction: Transaction, timeOffId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM time_off WHERE id = ${timeOffId}`);
}
