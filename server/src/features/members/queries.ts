import sql, { type Sql } from 'sql-template-tag';
import {
  combineConditions,
  createSearchPattern,
  selectIfPermitted,
} from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, requireRow } from '../../errors.ts';
import type { Member, MemberListQuery, OpenWork, ProfileChanges } from './schemas.ts';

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

/** Lists people only: the members of API keys are left out. */
export async function listMembers(
  transaction: Transaction,
  { search, active, role, cursor, limit }: MemberListQuery,
): Promise<Page<Member>> {
  const rows = await transaction.queryRows<Sortable<Member>>(sql`
    ${selectMembers(transaction)}
    WHERE ${combineConditions([
      sql`NOT members.is_api_key`,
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

/** `member` must have been read by a role that sees both rates. */
export async function updateMember(transaction: Transaction, member: Member): Promise<void> {
  await transaction.execute(sql`
    UPDATE members
    SET name = ${member.name},
      role = ${member.role},
      job_title = ${member.jobTitle},
      bill_rate = ${member.billRate},
      hourly_cost = ${member.hourlyCost},
      hours_per_day = ${member.hoursPerDay},
      active = ${member.active},
      deactivated_at = CASE WHEN NOT ${member.active}
        THEN coalesce(deactivated_at, ${transaction.now}) END
    WHERE id = ${member.id}`);
}

export async function updateProfile(
  transaction: Transaction,
  memberId: string,
  changes: ProfileChanges,
): Promise<Member> {
  const member = { ...(await getMember(transaction, memberId)), ...changes };
  await transaction.execute(sql`
    UPDATE members SET name = ${member.name}, job_title = ${member.jobTitle}
    WHERE id = ${memberId}`);
  return member;
}

/** Refuses a workspace in which no manager can sign in. Call after a write, to roll it back. */
export async function requireActiveManager(transaction: Transaction): Promise<void> {
  const { managerCount } = await transaction.queryRow<{ managerCount: number }>(sql`
    SELECT count(*) AS manager_count
    FROM members
    JOIN users ON users.member_id = members.id
    WHERE members.role = 'manager' AND members.active`);
  if (managerCount === 0) {
    throw new ApiError('last_manager', 'The change leaves 0 active managers; expected at least 1.');
  }
}

export async function getOpenWork(transaction: Transaction, memberId: string): Promise<OpenWork> {
  const openWork = await transaction.queryOptionalRow<OpenWork>(sql`
    SELECT
      (SELECT count(*) FROM deals WHERE owner_id = members.id AND status = 'open') AS deal_count,
      (SELECT count(*) FROM tasks WHERE assignee_id = members.id AND NOT done) AS task_count
    FROM members
    WHERE id = ${memberId}`);
  return requireRow(openWork, 'Member', memberId);
}

export async function reassignOpenWork(
  transaction: Transaction,
  memberId: string,
  successorId: string,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE deals SET owner_id = ${successorId} WHERE owner_id = ${memberId} AND status = 'open'`,
  );
  await transaction.execute(
    sql`UPDATE tasks SET assignee_id = ${successorId} WHERE assignee_id = ${memberId} AND NOT done`,
  );
  await transaction.execute(sql`
    UPDATE activities
    SET owner_id = ${successorId}
    WHERE owner_id = ${memberId}
      AND NOT done
      AND deal_id IN (SELECT id FROM deals WHERE owner_id = ${successorId})`);
}

export async function deactivateMember(transaction: Transaction, memberId: string): Promise<void> {
  await transaction.execute(
    sql`UPDATE members SET active = false, deactivated_at = ${transaction.now} WHERE id = ${memberId}`,
  );
}
