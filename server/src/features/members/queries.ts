import sql, { type Sql } from 'sql-template-tag';
import {
  combineConditions,
  createSearchPattern,
  selectIfPermitted,
} from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Member, MemberListQuery } from './schemas.ts';

function selectMembers({ role }: Transaction): Sql {
  return sql`
    SELECT members.id, members.workspace_id, users.id AS user_id, members.name, users.email,
      members.role, members.job_title, members.hours_per_day, members.active,
      lower(members.name) AS sort_key
      ${selectIfPermitted(role, 'billRates:read', sql`members.bill_rate`)}
      ${selectIfPermitted(role, 'costs:read', sql`members.hourly_cost`)}
    FROM members
    LEFT JOIN users ON users.member_id = members.id`;
}

export async function listMembers(
  transaction: Transaction,
  { search, active, role, cursor, limit }: MemberListQuery,
): Promise<Page<Member>> {
  const rows = await transaction.queryRows<Sortable<Member>>(sql`
    ${selectMembers(transaction)}
    WHERE ${combineConditions([
      search && sql`members.name ILIKE ${createSearchPattern(search)}`,
      active !== undefined && sql`members.active = ${active}`,
      role && sql`members.role = ${role}`,
      cursor && sql`(lower(members.name), members.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY lower(members.name), members.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listMembersByIds(transaction: Transaction, ids: string[]): Promise<Member[]> {
  return transaction.queryRows(sql`${selectMembers(transaction)} WHERE members.id = ANY(${ids})`);
}

export async function getMember(transaction: Transaction, memberId: string): Promise<Member> {
  const member = await transaction.queryOptionalRow<Member>(
    sql`${selectMembers(transaction)} WHERE members.id = ${memberId}`,
  );
  return requireRow(member, 'Member', memberId);
}

export async function insertMember(
  transaction: Transaction,
  member: Pick<Member, 'id' | 'name' | 'role'>,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO members (id, name, role, created_at)
    VALUES (${member.id}, ${member.name}, ${member.role}, ${transaction.now})`);
}
