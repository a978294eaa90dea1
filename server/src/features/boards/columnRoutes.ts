import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { boardColumnSchema } from '../projects/schemas.ts';
import { changeColumn, createColumn, removeColumn } from './columnService.ts';
import { columnChangesSchema, columnDeletionQuerySchema, newColumnSchema } from './schemas.ts';

export const columnRoutes = [
  defineRoute({
    operationId: 'createBoardColumn',
    summary: "Append a column to a project's board",
    method: 'post',
    path: '/board-columns',
    permission: 'workspace:use',
    body: newColumnSchema,
    response: boardColumnSchema,
    status: 201,
    handler: ({ transaction, body }) => createColumn(transaction, body),
  }),
  defineRoute({
    operationId: 'updateBoardColumn',
    summary: 'Change or reorder a board column',
    method: 'patch',
    path: '/board-columns/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: columnChangesSchema,
    response: boardColumnSchema,
    handler: ({ transaction, params, body }) => changeColumn(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteBoardColumn',
    summary: 'Delete a board column, moving its tasks to another',
    method: 'delete',
    path: '/board-columns/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    query: columnDeletionQuerySchema,
    handler: ({ transaction, params, query }) =>
      removeColumn(transaction, params.id, query.moveToColumnId),
  }),
];
