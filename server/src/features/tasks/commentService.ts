import type { MemberTransaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { ApiError } from '../../errors.ts';
import {
  deleteTaskComment,
  getTaskComment,
  insertTaskComment,
  updateTaskComment,
} from './commentQueries.ts';
import type { TaskComment } from './schemas.ts';

function requireAuthor({ memberId }: MemberTransaction, comment: TaskComment): void {
  if (comment.authorId !== memberId) {
    throw new ApiError(
      'forbidden',
      `Member ${memberId} is not the author of comment ${comment.id}.`,
    );
  }
}

export async function createTaskComment(
  transaction: MemberTransaction,
  taskId: string,
  body: string,
): Promise<TaskComment> {
  return getTaskComment(transaction, await insertTaskComment(transaction, { taskId, body }));
}

export async function changeTaskComment(
  transaction: MemberTransaction,
  commentId: string,
  body: string,
): Promise<TaskComment> {
  const comment = await getTaskComment(transaction, commentId);
  requireAuthor(transaction, comment);
  await updateTaskComment(transaction, commentId, body);
  return { ...comment, body };
}

export async function removeTaskComment(
  transaction: MemberTransaction,
  commentId: string,
): Promise<void> {
  const comment = await getTaskComment(transaction, commentId);
  if (!hasPermission(transaction.role, 'settings:edit')) {
    requireAuthor(transaction, comment);
  }
  await deleteTaskComment(transaction, commentId);
}
