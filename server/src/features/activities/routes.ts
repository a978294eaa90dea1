import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteActivity, getActivity, listActivities } from './queries.ts';
import {
  activityChangesSchema,
  activityListQuerySchema,
  activitySchema,
  newActivitySchema,
} from './schemas.ts';
import { changeActivity, createActivity } from './service.ts';

export const activityRoutes = [
  defineRoute({
    operationId: 'listActivities',
    summary: "List activities; without activities:editAll, only the caller's own",
    method: 'get',
    path: '/activities',
    permission: 'workspace:use',
    query: activityListQuerySchema,
    response: createPageSchema(activitySchema),
    handler: ({ transaction, query }) => listActivities(transaction, query),
  }),
  defineRoute({
    operationId: 'getActivity',
    summary: 'Get an activity',
    method: 'get',
    path: '/activities/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: activitySchema,
    handler: ({ transaction, params }) => getActivity(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createActivity',
    summary: 'Plan or log an activity',
    method: 'post',
    path: '/activities',
    permission: 'workspace:use',
    body: newActivitySchema,
    response: activitySchema,
    status: 201,
    handler: ({ transaction, body }) => createActivity(transaction, body),
  }),
  defineRoute({
    operationId: 'updateActivity',
    summary: 'Change, finish or reassign an activity',
    method: 'patch',
    path: '/activities/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: activityChangesSchema,
    response: activitySchema,
    handler: ({ transaction, params, body }) => changeActivity(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteActivity',
    summary: 'Delete an activity',
    method: 'delete',
    path: '/activities/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteActivity(transaction, params.id),
  }),
];
