import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteTask, getTask, listTasks } from './queries.ts';
import {
  newTaskSchema,
  taskChangesSchema,
  taskListQuerySchema,
  taskMoveSchema,
  taskSchema,
} from './schemas.ts';
import { changeTask, createTask, moveTask } from './service.ts';

export const taskRoutes = [
  defineRoute({
    operationId: 'listTasks',
    summary: 'List tasks by end date, or in card order when columnId is given',
    method: 'get',
    path: '/tasks',
    permission: 'workspace:use',
    query: taskListQuerySchema,
    response: createPageSchema(taskSchema),
    handler: ({ transaction, query }) => listTasks(transaction, query),
  }),
  defineRoute({
    operationId: 'getTask',
    summary: 'Get a task',
    method: 'get',
    path: '/tasks/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: taskSchema,
    handler: ({ transaction, params }) => getTask(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createTask',
    summary: 'Create a task',
    method: 'post',
    path: '/tasks',
    permission: 'workspace:use',
    body: newTaskSchema,
    response: taskSchema,
    status: 201,
    handler: ({ transaction, body }) => createTask(transaction, body),
  }),
  defineRoute({
    operationId: 'updateTask',
    summary: 'Change a task; a change of done also moves it to a matching column',
    method: 'patch',
    path: '/tasks/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: taskChangesSchema,
    response: taskSchema,
    handler: ({ transaction, params, body }) => changeTask(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'moveTask',
    summary: 'Move a task between or within board columns',
    method: 'post',
    path: '/tasks/{id}/move',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: taskMoveSchema,
    response: taskSchema,
    handler: ({ transaction, params, body }) => moveTask(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTask',
    summary: 'Delete a task; its time entries stay on the project',
    method: 'delete',
    path: '/tasks/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteTask(transaction, params.id),
  }),
];
