import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import { listBoardColumnsByIds } from '../projects/boardColumnQueries.ts';
import type { BoardColumn } from '../projects/schemas.ts';

export async function getColumn(transaction: Transaction, columnId: string): Promise<BoardColumn> {
  const [column] = await listBoardColumnsByIds(transaction, [columnId]);
  return requireRow(column, 'Board column', columnId);
}

export async function insertColumn(transaction: Transaction, column: BoardColumn): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO board_columns (id, project_id, name, position, marks_done)
    VALUES (${column.id}, ${column.projectId}, ${column.name}, ${column.order},
      ${column.marksDone})`);
}

export async function updateColumn(transaction: Transaction, column: BoardColumn): Promise<void> {
  await transaction.execute(sql`
    UPDATE board_columns
    SET name = ${column.name}, marks_done = ${column.marksDone}
    WHERE id = ${column.id}`);
}

/** Sets each column's position to its index in `columnIds`. */
export async function updateColumnOrder(
  transaction: Transaction,
  columnIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE board_columns
    SET position = array_position(${columnIds}::uuid[], id) - 1
    WHERE id = ANY(${columnIds})`);
}

export async function countColumnTasks(
  transaction: Transaction,
  columnId: string,
): Promise<number> {
  const { taskCount } = await transaction.queryRow<{ taskCount: number }>(
    sql`SELECT count(*) AS task_count FROM tasks WHERE column_id = ${columnId}`,
  );
  return taskCount;
}

export async function updateColumnTasksDone(
  transaction: Transaction,
  columnId: string,
  done: boolean,
): Promise<void> {
  await transaction.execute(sql`UPDATE tasks SET done = ${done} WHERE column_id = ${columnId}`);
}

export async function deleteColumn(transaction: Transaction, columnId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM board_columns WHERE id = ${columnId}`);
}
