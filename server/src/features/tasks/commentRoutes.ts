import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { listTaskComments } from './commentQueries.ts';
import { changeTaskComment, createTaskComment, removeTaskComment } from './commentService.ts';
import { getTask } from './queries.ts';
import { commentInputSchema, commentListQuerySchema, taskCommentSchema } from './schemas.ts';

export const taskCommentRoutes = [
  defineRoute({
    operationId: 'listTaskComments',
    summary: "List a task's comments, newest first",
    method: 'get',
    path: '/tasks/{id}/comments',
    permission: 'workspace:use',
    params: idParamsSchema,
    query: commentListQuerySchema,
    response: createPageSchema(taskCommentSchema),
    async handler({ transaction, params, query }) {
      await getTask(transaction, params.id);
      return listTaskComments(transaction, params.id, query);
    },
  }),
  defineRoute({
    operationId: 'createTaskComment',
    summary: 'Comment on a task; the customer sees the comments of a shared task',
    method: 'post',
    path: '/tasks/{id}/comments',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: commentInputSchema,
    response: taskCommentSchema,
    status: 201,
    handler: ({ transaction, params, body }) =>
      createTaskComment(transaction, params.id, body.body),
  }),
  defineRoute({
    operationId: 'updateTaskComment',
    summary: "Change the caller's own comment",
    method: 'patch',
    path: '/task-comments/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: commentInputSchema,
    response: taskCommentSchema,
    handler: ({ transaction, params, body }) =>
      changeTaskComment(transaction, params.id, body.body),
  }),
  defineRoute({
    operationId: 'deleteTaskComment',
    summary: "Delete the caller's own comment or, as a manager, any comment",
    method: 'delete',
    path: '/task-comments/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeTaskComment(transaction, params.id),
  }),
];
