import { randomUUID } from 'node:crypto';
import { moveAllCards } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { MAX_BOARD_COLUMN_COUNT } from '../../domain/boards.ts';
import { ApiError, createFieldError, InvalidFieldError } from '../../errors.ts';
import { listBoardColumns } from '../projects/boardColumnQueries.ts';
import type { BoardColumn } from '../projects/schemas.ts';
import { TASK_CARDS } from '../tasks/queries.ts';
import {
  countColumnTasks,
  deleteColumn,
  getColumn,
  insertColumn,
  updateColumn,
  updateColumnOrder,
  updateColumnTasksDone,
} from './columnQueries.ts';
import type { ColumnChanges, NewColumn } from './schemas.ts';

async function listOtherColumns(
  transaction: Transaction,
  column: BoardColumn,
): Promise<BoardColumn[]> {
  const columns = await listBoardColumns(transaction, column.projectId);
  return columns.filter(({ id }) => id !== column.id);
}

export async function createColumn(
  transaction: Transaction,
  { id = randomUUID(), projectId, name, marksDone = false }: NewColumn,
): Promise<BoardColumn> {
  const columns = await listBoardColumns(transaction, projectId);
  if (columns.length >= MAX_BOARD_COLUMN_COUNT) {
    const message = `A board has at most ${MAX_BOARD_COLUMN_COUNT} columns.`;
    throw new InvalidFieldError('projectId', message);
  }
  const column = { id, projectId, name, marksDone, order: columns.length };
  await insertColumn(transaction, column);
  return column;
}

export async function changeColumn(
  transaction: Transaction,
  columnId: string,
  changes: ColumnChanges,
): Promise<BoardColumn> {
  const stored = await getColumn(transaction, columnId);
  const column = { ...stored, ...changes };
  await updateColumn(transaction, column);

  if (column.marksDone !== stored.marksDone) {
    await updateColumnTasksDone(transaction, columnId, column.marksDone);
  }
  if (column.order !== stored.order) {
    const otherIds = (await listOtherColumns(transaction, column)).map(({ id }) => id);
    await updateColumnOrder(transaction, otherIds.toSpliced(column.order, 0, columnId));
  }
  return getColumn(transaction, columnId);
}

async function moveColumnTasks(
  transaction: Transaction,
  source: BoardColumn,
  target: BoardColumn | undefined,
): Promise<void> {
  if (!target) {
    throw createFieldError('not_found', 'moveToColumnId', 'The board has no such other column.');
  }
  if (target.marksDone !== source.marksDone) {
    await updateColumnTasksDone(transaction, source.id, target.marksDone);
  }
  await moveAllCards(transaction, TASK_CARDS, source.id, target.id);
}

export async function removeColumn(
  transaction: Transaction,
  columnId: string,
  moveToColumnId: string | undefined,
): Promise<void> {
  const column = await getColumn(transaction, columnId);
  const otherColumns = await listOtherColumns(transaction, column);
  if (otherColumns.length === 0) {
    throw new ApiError('record_in_use', `Column ${columnId} is the only column of its board.`);
  }

  if (moveToColumnId) {
    const target = otherColumns.find(({ id }) => id === moveToColumnId);
    await moveColumnTasks(transaction, column, target);
  } else if ((await countColumnTasks(transaction, columnId)) > 0) {
    throw createFieldError(
      'record_in_use',
      'moveToColumnId',
      'Required when the column has tasks.',
    );
  }
  await deleteColumn(transaction, columnId);
  await updateColumnOrder(
    transaction,
    otherColumns.map(({ id }) => id),
  );
}
