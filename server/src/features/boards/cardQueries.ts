import { subSeconds } from 'date-fns/subSeconds';
import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { BoardAccess, CardForm, SharedCard } from './schemas.ts';

// The pages run no script, so a double tap submits a form twice.
const DUPLICATE_WINDOW_SECONDS = 10;

function selectSharedCards({ projectId }: BoardAccess): Sql {
  return sql`
    SELECT tasks.id, column_id, title, description, members.name AS assignee_name,
      end_date AS end,
      (SELECT count(*) FROM task_comments WHERE task_id = tasks.id) AS comment_count
    FROM tasks
    LEFT JOIN members ON members.id = tasks.assignee_id
    WHERE project_id = ${projectId} AND shared`;
}

export function listSharedCards(
  transaction: Transaction,
  access: BoardAccess,
): Promise<SharedCard[]> {
  return transaction.queryRows(sql`${selectSharedCards(access)} ORDER BY position, tasks.id`);
}

export async function getSharedCard(
  transaction: Transaction,
  access: BoardAccess,
  taskId: string,
): Promise<SharedCard> {
  const card = await transaction.queryOptionalRow<SharedCard>(
    sql`${selectSharedCards(access)} AND tasks.id = ${taskId}`,
  );
  return requireRow(card, 'Shared task', taskId);
}

export async function isDuplicateCard(
  transaction: Transaction,
  { projectId }: BoardAccess,
  { title, description }: CardForm,
): Promise<boolean> {
  const rows = await transaction.queryRows(sql`
    SELECT id FROM tasks
    WHERE project_id = ${projectId} AND shared AND title = ${title}
      AND description = ${description}
      AND created_at > ${subSeconds(transaction.now, DUPLICATE_WINDOW_SECONDS)}`);
  return rows.length > 0;
}

export async function isDuplicateComment(
  transaction: Transaction,
  { contactName }: BoardAccess,
  { taskId, body }: { taskId: string; body: string },
): Promise<boolean> {
  const rows = await transaction.queryRows(sql`
    SELECT id FROM task_comments
    WHERE task_id = ${taskId} AND customer_name = ${contactName} AND body = ${body}
      AND created_at > ${subSeconds(transaction.now, DUPLICATE_WINDOW_SECONDS)}`);
  return rows.length > 0;
}

/** The project's team, the task's assignee and commenters, and the member who shared the link. */
export async function listFollowerIds(
  transaction: Transaction,
  { projectId, creatorId }: BoardAccess,
  taskId: string,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ memberId: string }>(sql`
    SELECT member_id FROM project_members WHERE project_id = ${projectId}
    UNION SELECT assignee_id FROM tasks WHERE id = ${taskId} AND assignee_id IS NOT NULL
    UNION SELECT author_id FROM task_comments WHERE task_id = ${taskId} AND author_id IS NOT NULL`);
  return [creatorId, ...rows.map(row => row.memberId)];
}
