import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { attachTaskFile, deleteTaskFile, listTaskFiles } from './fileQueries.ts';
import { getTask } from './queries.ts';
import { newTaskFileSchema, taskFileSchema } from './schemas.ts';

export const taskFileRoutes = [
  defineRoute({
    operationId: 'listTaskFiles',
    summary: "List a task's files, newest first",
    method: 'get',
    path: '/tasks/{id}/files',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: createPageSchema(taskFileSchema),
    async handler({ transaction, params }) {
      await getTask(transaction, params.id);
      return { items: await listTaskFiles(transaction, params.id), nextCursor: null };
    },
  }),
  defineRoute({
    operationId: 'attachTaskFile',
    summary: 'Attach a file that the caller uploaded to a task',
    method: 'post',
    path: '/tasks/{id}/files',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: newTaskFileSchema,
    response: taskFileSchema,
    status: 201,
    handler: ({ transaction, params, body }) => attachTaskFile(transaction, params.id, body.fileId),
  }),
  defineRoute({
    operationId: 'deleteTaskFile',
    summary: 'Remove a file from its task',
    method: 'delete',
    path: '/task-files/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteTaskFile(transaction, params.id),
  }),
];
