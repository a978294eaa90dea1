import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getTimeOff, listTimeOff } from './queries.ts';
import {
  newTimeOffSchema,
  timeOffChangesSchema,
  timeOffListQuerySchema,
  timeOffSchema,
} from './schemas.ts';
import { changeTimeOff, createTimeOff, removeTimeOff } from './service.ts';

export const timeOffRoutes = [
  defineRoute({
    operationId: 'listTimeOff',
    summary: 'List time off and holidays by start date',
    method: 'get',
    path: '/time-off',
    permission: 'workspace:use',
    query: timeOffListQuerySchema,
    response: createPageSchema(timeOffSchema),
    handler: ({ transaction, query }) => listTimeOff(transaction, query),
  }),
  defineRoute({
    operationId: 'getTimeOff',
    summary: 'Get a period of time off',
    method: 'get',
    path: '/time-off/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: timeOffSchema,
    handler: ({ transaction, params }) => getTimeOff(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createTimeOff',
    summary: "Add time off; only a manager adds another member's or a holiday",
    method: 'post',
    path: '/time-off',
    permission: 'workspace:use',
    body: newTimeOffSchema,
    response: timeOffSchema,
    status: 201,
    handler: ({ transaction, body }) => createTimeOff(transaction, body),
  }),
  defineRoute({
    operationId: 'updateTimeOff',
    summary: 'Change a period of time off',
    method: 'patch',
    path: '/time-off/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: timeOffChangesSchema,
    response: timeOffSchema,
    handler: ({ transaction, params, body }) => changeTimeOff(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTimeOff',
    summary: 'Delete a period of time off',
    method: 'delete',
    path: '/time-off/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeTimeOff(transaction, params.id),
  }),
];
