import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { FileOwner } from '../../feature.ts';
import { getOwnUpload } from '../files/queries.ts';
import type { TaskFile } from './schemas.ts';

const SELECT_TASK_FILES = sql`
  SELECT task_files.id, task_id, file_id, files.name, size, content_type,
    members.name AS uploader_name, files.created_at
  FROM task_files
  JOIN files ON files.id = task_files.file_id
  JOIN members ON members.id = files.uploader_id`;

export const taskFileOwner: FileOwner = {
  selectReadableFileIds: () => sql`SELECT file_id FROM task_files`,
};

export function listTaskFiles(transaction: Transaction, taskId: string): Promise<TaskFile[]> {
  return transaction.queryRows(sql`
    ${SELECT_TASK_FILES}
    WHERE task_id = ${taskId}
    ORDER BY files.created_at DESC, files.name`);
}

export function listTaskFilesByIds(transaction: Transaction, ids: string[]): Promise<TaskFile[]> {
  return transaction.queryRows(sql`${SELECT_TASK_FILES} WHERE task_files.id = ANY(${ids})`);
}

async function getTaskFile(transaction: Transaction, taskFileId: string): Promise<TaskFile> {
  const [taskFile] = await listTaskFilesByIds(transaction, [taskFileId]);
  return requireRow(taskFile, 'Task file', taskFileId);
}

export async function attachTaskFile(
  transaction: MemberTransaction,
  taskId: string,
  fileId: string,
): Promise<TaskFile> {
  await getOwnUpload(transaction, fileId);
  const id = randomUUID();
  await transaction.execute(
    sql`INSERT INTO task_files (id, task_id, file_id) VALUES (${id}, ${taskId}, ${fileId})`,
  );
  return getTaskFile(transaction, id);
}

export async function deleteTaskFile(transaction: Transaction, taskFileId: string): Promise<void> {
  await getTaskFile(transaction, taskFileId);
  await transaction.execute(sql`DELETE FROM task_files WHERE id = ${taskFileId}`);
}
