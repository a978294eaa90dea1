import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Allocation, AllocationListQuery, AllocationRecord } from './schemas.ts';

const SELECT_ALLOCATIONS = sql`
  SELECT allocations.id, allocations.member_id, members.name AS member_name,
    allocations.project_id, projects.name AS project_name, allocations.start_date AS start,
    allocations.end_date AS end, allocations.hours_per_day, allocations.start_date AS sort_key
  FROM allocations
  JOIN members ON members.id = allocations.member_id
  JOIN projects ON projects.id = allocations.project_id`;

export async function listAllocations(
  transaction: Transaction,
  { memberId, projectId, from, to, search, cursor, limit }: AllocationListQuery,
): Promise<Page<Allocation>> {
  const pattern = search && createSearchPattern(search);
  const rows = await transaction.queryRows<Sortable<Allocation>>(sql`
    ${SELECT_ALLOCATIONS}
    WHERE ${combineConditions([
      memberId && sql`allocations.member_id = ${memberId}`,
      projectId && sql`allocations.project_id = ${projectId}`,
      from && sql`allocations.end_date >= ${from}`,
      to && sql`allocations.start_date <= ${to}`,
      pattern && sql`members.name ILIKE ${pattern} OR projects.name ILIKE ${pattern}`,
      cursor && sql`(allocations.start_date, allocations.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY allocations.start_date, allocations.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listAllocationsByIds(
  transaction: Transaction,
  ids: string[],
): Promise<Allocation[]> {
  return transaction.queryRows(sql`${SELECT_ALLOCATIONS} WHERE allocations.id = ANY(${ids})`);
}

export async function getAllocation(transaction: Transaction, id: string): Promise<Allocation> {
  const [allocation] = await listAllocationsByIds(transaction, [id]);
  return requireRow(allocation, 'Allocation', id);
}

export async function insertAllocation(
  transaction: Transaction,
  { id, memberId, projectId, start, end, hoursPerDay }: AllocationRecord,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO allocations (id, member_id, project_id, start_date, end_date, hours_per_day)
    VALUES (${id}, ${memberId}, ${projectId}, ${start}, ${end}, ${hoursPerDay})`);
}

export async function updateAllocation(
  transaction: Transaction,
  { id, memberId, projectId, start, end, hoursPerDay }: AllocationRecord,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE allocations
    SET member_id = ${memberId},
      project_id = ${projectId},
      start_date = ${start},
      end_date = ${end},
      hours_per_day = ${hoursPerDay}
    WHERE id = ${id}`);
}

export async function deleteAllocation(transaction: Transaction, id: string): Promise<void> {
  await getAllocation(transaction, id);
  await transaction.execute(sql`DELETE FROM allocations WHERE id = ${id}`);
}
