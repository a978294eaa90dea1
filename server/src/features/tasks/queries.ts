import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { CardTable } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Task, TaskListQuery, TaskRecord } from './schemas.ts';

export const TASK_CARDS: CardTable = { table: 'tasks', groupColumn: 'column_id' };

function selectTasks(sortColumn = sql`tasks.due_order`): Sql {
  return sql`
    SELECT tasks.id, tasks.project_id, projects.name AS project_name, tasks.column_id,
      board_columns.name AS column_name, tasks.position AS order, tasks.title, tasks.description,
      tasks.assignee_id, members.name AS assignee_name, tasks.start_date AS start,
      tasks.end_date AS end, tasks.planned_hours, tasks.done, tasks.shared,
      ${sortColumn} AS sort_key,
      (SELECT count(*) FROM task_comments WHERE task_id = tasks.id) AS comment_count,
      (SELECT count(*) FROM task_files WHERE task_id = tasks.id) AS file_count,
      (SELECT coalesce(sum(minutes), 0) FROM time_entries WHERE task_id = tasks.id)
        AS tracked_minutes
    FROM tasks
    JOIN projects ON projects.id = tasks.project_id
    JOIN board_columns ON board_columns.id = tasks.column_id
    LEFT JOIN members ON members.id = tasks.assignee_id`;
}

export async function listTasks(
  transaction: Transaction,
  { search, projectId, projectStatus, assigneeId, columnId, done, cursor, limit }: TaskListQuery,
): Promise<Page<Task>> {
  const sortColumn = columnId ? sql`tasks.position` : sql`tasks.due_order`;
  const rows = await transaction.queryRows<Sortable<Task>>(sql`
    ${selectTasks(sortColumn)}
    WHERE ${combineConditions([
      projectId && sql`tasks.project_id = ${projectId}`,
      projectStatus && sql`projects.status = ${projectStatus}`,
      assigneeId && sql`tasks.assignee_id = ${assigneeId}`,
      columnId && sql`tasks.column_id = ${columnId}`,
      done !== undefined && sql`tasks.done = ${done}`,
      search && sql`tasks.title ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(${sortColumn}, tasks.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY ${sortColumn}, tasks.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listTasksByIds(transaction: Transaction, ids: string[]): Promise<Task[]> {
  return transaction.queryRows(sql`${selectTasks()} WHERE tasks.id = ANY(${ids})`);
}

export async function getTask(transaction: Transaction, taskId: string): Promise<Task> {
  const task = await transaction.queryOptionalRow<Task>(
    sql`${selectTasks()} WHERE tasks.id = ${taskId}`,
  );
  return requireRow(task, 'Task', taskId);
}

export async function insertTask(transaction: Transaction, task: TaskRecord): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO tasks (id, project_id, column_id, position, title, description, assignee_id,
      start_date, end_date, planned_hours, done, shared, created_at)
    VALUES (${task.id}, ${task.projectId}, ${task.columnId}, ${task.order}, ${task.title},
      ${task.description}, ${task.assigneeId}, ${task.start}, ${task.end}, ${task.plannedHours},
      ${task.done}, ${task.shared}, ${transaction.now})`);
}

export async function updateTask(transaction: Transaction, task: TaskRecord): Promise<void> {
  await transaction.execute(sql`
    UPDATE tasks
    SET column_id = ${task.columnId},
      position = ${task.order},
      title = ${task.title},
      description = ${task.description},
      assignee_id = ${task.assigneeId},
      start_date = ${task.start},
      end_date = ${task.end},
      planned_hours = ${task.plannedHours},
      done = ${task.done},
      shared = ${task.shared}
    WHERE id = ${task.id}`);
}

/** The task's time entries stay on the project. */
export async function deleteTask(transaction: Transaction, taskId: string): Promise<void> {
  await getTask(transaction, taskId);
  await transaction.execute(sql`DELETE FROM tasks WHERE id = ${taskId}`);
}
