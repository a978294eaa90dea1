import { randomUUID } from 'node:crypto';
import { allocateCardPosition } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createFieldError } from '../../errors.ts';
import { requireDateOrder } from '../../rules.ts';
import { getMember } from '../members/queries.ts';
import { createNotification } from '../notifications/queries.ts';
import { listBoardColumns } from '../projects/boardColumnQueries.ts';
import type { BoardColumn } from '../projects/schemas.ts';
import { getTask, insertTask, TASK_CARDS, updateTask } from './queries.ts';
import type { NewTask, Task, TaskChanges, TaskMove, TaskRecord } from './schemas.ts';

type TaskProgress = Pick<TaskRecord, 'columnId' | 'done'>;

const TASK_DEFAULTS = {
  description: '',
  assigneeId: null,
  start: null,
  end: null,
  plannedHours: null,
  shared: false,
};

function requireColumn(columns: BoardColumn[], columnId: string): BoardColumn {
  const column = columns.find(({ id }) => id === columnId);
  if (!column) {
    throw createFieldError('not_found', 'columnId', "The task's project has no such column.");
  }
  return column;
}

/** Keeps `done` and the column in step: a change of one alone also changes the other. */
function resolveProgress(
  columns: BoardColumn[],
  current: TaskProgress,
  { columnId, done }: Partial<TaskProgress>,
): TaskProgress {
  const currentColumn = requireColumn(columns, current.columnId);
  if (columnId && columnId !== current.columnId) {
    const { marksDone } = requireColumn(columns, columnId);
    const impliedDone = marksDone === currentColumn.marksDone ? current.done : marksDone;
    return { columnId, done: done ?? impliedDone };
  }
  if (done === undefined || done === currentColumn.marksDone) {
    return { columnId: current.columnId, done: done ?? current.done };
  }
  const matchingColumn = columns.find(column => column.marksDone === done) ?? currentColumn;
  return { columnId: matchingColumn.id, done };
}

function allocateTaskPosition(
  transaction: Transaction,
  taskId: string,
  { columnId, beforeId }: TaskMove,
): Promise<number> {
  const destination = { cardId: taskId, groupId: columnId, beforeId };
  return allocateCardPosition(transaction, TASK_CARDS, destination);
}

async function notifyAssignee(transaction: Transaction, task: Task): Promise<void> {
  if (!task.assigneeId || !transaction.memberId || task.done) {
    return;
  }
  const assigner = await getMember(transaction, transaction.memberId);
  await createNotification(transaction, task.assigneeId, {
    kind: 'assignment',
    title: `${assigner.name} assigned you ${task.title}`,
    body: task.projectName,
    targetType: 'task',
    targetId: task.id,
  });
}

export async function createTask(transaction: Transaction, input: NewTask): Promise<Task> {
  requireDateOrder(input, 'start', 'end');
  const columns = await listBoardColumns(transaction, input.projectId);
  const [firstColumn] = columns;
  if (!firstColumn) {
    throw createFieldError('not_found', 'projectId', 'No project has this id.');
  }

  const id = input.id ?? randomUUID();
  const progress = resolveProgress(columns, { columnId: firstColumn.id, done: false }, input);
  const order = await allocateTaskPosition(transaction, id, progress);
  await insertTask(transaction, { ...TASK_DEFAULTS, ...input, ...progress, id, order });
  const task = await getTask(transaction, id);
  await notifyAssignee(transaction, task);
  return task;
}

export async function changeTask(
  transaction: Transaction,
  taskId: string,
  changes: TaskChanges,
): Promise<Task> {
  const stored = await getTask(transaction, taskId);
  const columns = await listBoardColumns(transaction, stored.projectId);
  const task = { ...stored, ...changes, ...resolveProgress(columns, stored, changes) };
  requireDateOrder(task, 'start', 'end');

  if (task.columnId !== stored.columnId) {
    task.order = await allocateTaskPosition(transaction, taskId, task);
  }
  await updateTask(transaction, task);
  if (task.assigneeId !== stored.assigneeId) {
    await notifyAssignee(transaction, task);
  }
  return getTask(transaction, taskId);
}

export async function moveTask(
  transaction: Transaction,
  taskId: string,
  move: TaskMove,
): Promise<Task> {
  const task = await getTask(transaction, taskId);
  const progress = resolveProgress(await listBoardColumns(transaction, task.projectId), task, move);
  const order = await allocateTaskPosition(transaction, taskId, move);
  await updateTask(transaction, { ...task, ...progress, order });
  return getTask(transaction, taskId);
}
