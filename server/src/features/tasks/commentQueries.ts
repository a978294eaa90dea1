import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { TaskComment } from './schemas.ts';

const SELECT_COMMENTS = sql`
  SELECT task_comments.id, task_id, author_id, coalesce(members.name, customer_name) AS author_name,
    body, task_comments.created_at, sequence_number AS sort_key
  FROM task_comments
  LEFT JOIN members ON members.id = task_comments.author_id`;

/** Newest first. */
export async function listTaskComments(
  transaction: Transaction,
  taskId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TaskComment>> {
  const rows = await transaction.queryRows<Sortable<TaskComment>>(sql`
    ${SELECT_COMMENTS}
    WHERE ${combineConditions([
      sql`task_id = ${taskId}`,
      cursor && sql`sequence_number < ${cursor.sortKey}`,
    ])}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listTaskCommentsByIds(
  transaction: Transaction,
  ids: string[],
): Promise<TaskComment[]> {
  return transaction.queryRows(sql`${SELECT_COMMENTS} WHERE task_comments.id = ANY(${ids})`);
}

export async function getTaskComment(
  transaction: Transaction,
  commentId: string,
): Promise<TaskComment> {
  const [comment] = await listTaskCommentsByIds(transaction, [commentId]);
  return requireRow(comment, 'Comment', commentId);
}

/** The author is the transaction's member or, on a link page, `customerName`. Returns the id. */
export async function insertTaskComment(
  transaction: Transaction,
  { taskId, body, customerName }: { taskId: string; body: string; customerName?: string },
): Promise<string> {
  const commentId = randomUUID();
  await transaction.execute(sql`
    INSERT INTO task_comments (id, task_id, author_id, customer_name, body, created_at)
    VALUES (${commentId}, ${taskId}, ${transaction.memberId}, ${customerName}, ${body},
      ${transaction.now})`);
  return commentId;
}

export async function updateTaskComment(
  transaction: Transaction,
  commentId: string,
  body: string,
): Promise<void> {
  await transaction.execute(sql`UPDATE task_comments SET body = ${body} WHERE id = ${commentId}`);
}

export async function deleteTaskComment(
  transaction: Transaction,
  commentId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM task_comments WHERE id = ${commentId}`);
}
