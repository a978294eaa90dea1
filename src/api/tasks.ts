import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import { createDeleteEffect, createInsertEffect, createUpdateEffect, type Change } from './changes';
import {
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ListFilter, type RequestBody } from './request';

export type Task = Schemas['Task'];
export type TaskChanges = RequestBody<'patch', '/tasks/{id}'>;

/** The fields of a new task that the server does not derive. */
export type TaskDraft = Omit<
  Task,
  'columnId' | 'columnName' | 'done' | 'order' | 'trackedMinutes' | 'commentCount' | 'fileCount'
>;

interface CardPosition {
  beforeId: string | null;
  /** Shows the card at its destination until the server confirms. */
  order: number;
}

const TASK_TABLES = [
  'tasks',
  'projects',
  'boardColumns',
  'members',
  'timeEntries',
  'taskComments',
  'taskFiles',
] as const;

const LATEST_DATE = '9999-12-31';
const LAST_POSITION: CardPosition = { beforeId: null, order: Number.MAX_SAFE_INTEGER };

function compareByEndDate(first: Task, second: Task): number {
  const dateOrder = (first.end ?? LATEST_DATE).localeCompare(second.end ?? LATEST_DATE);
  return dateOrder || first.order - second.order;
}

function matchesFilter(task: Task, filter: ListFilter<'/tasks'>): boolean {
  const { projectId, assigneeId, columnId, done } = filter;
  return (
    (!projectId || task.projectId === projectId) &&
    (!assigneeId || task.assigneeId === assigneeId) &&
    (!columnId || task.columnId === columnId) &&
    (!done || String(task.done) === done)
  );
}

export function getTaskListQuery(filter: ListFilter<'/tasks'>): PagedQueryDefinition<Task> {
  const query = { limit: MAX_PAGE_SIZE, ...filter };
  return definePagedQuery(createRequest('get', '/tasks', { query }), TASK_TABLES, {
    matchesRow: task => matchesFilter(task, filter),
    compareRows: compareByEndDate,
  });
}

export function getTaskQuery(id: string): RecordQueryDefinition<Task> {
  return defineRecordQuery(createRequest('get', '/tasks/{id}', { path: { id } }), TASK_TABLES);
}

/** Appends the task to `column`; without it the server chooses the first one. */
export function createTask(draft: TaskDraft, column?: Schemas['BoardColumn']): Change {
  const { id, projectId, title, description, assigneeId, start, end, plannedHours } = draft;
  const fields = { id, projectId, title, description, assigneeId, start, end, plannedHours };
  const body = { ...fields, shared: draft.shared, columnId: column?.id };
  const row = {
    ...draft,
    columnId: column?.id ?? '',
    columnName: column?.name ?? '',
    order: LAST_POSITION.order,
    done: column?.marksDone ?? false,
    trackedMinutes: 0,
    commentCount: 0,
    fileCount: 0,
  };
  return {
    label: `New task ${title}`,
    request: createRequest('post', '/tasks', { body }),
    effects: [createInsertEffect('tasks', row)],
  };
}

/** `displayFields` are the names that go with changed ids, shown until the server confirms. */
export function updateTask(
  task: Task,
  changes: TaskChanges,
  displayFields: Partial<Pick<Task, 'assigneeName' | 'columnName'>> = {},
): Change {
  return {
    label: `Edit of task ${task.title}`,
    request: createRequest('patch', '/tasks/{id}', { path: { id: task.id }, body: changes }),
    effects: [createUpdateEffect('tasks', task, { ...changes, ...displayFields })],
  };
}

export function moveTask(
  task: Task,
  column: Schemas['BoardColumn'],
  { beforeId, order } = LAST_POSITION,
): Change {
  const { id: columnId, name: columnName, marksDone: done } = column;
  const body = { columnId, beforeId };
  return {
    label: `Move of task ${task.title} to ${columnName}`,
    request: createRequest('post', '/tasks/{id}/move', { path: { id: task.id }, body }),
    effects: [createUpdateEffect('tasks', task, { columnId, columnName, order, done })],
  };
}

export function deleteTask(task: Task): Change {
  return {
    label: `Deletion of task ${task.title}`,
    request: createRequest('delete', '/tasks/{id}', { path: { id: task.id } }),
    effects: [createDeleteEffect('tasks', task)],
  };
}
