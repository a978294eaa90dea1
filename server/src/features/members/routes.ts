import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getMember, listMembers } from './queries.ts';
import { memberListQuerySchema, memberSchema } from './schemas.ts';

export const memberRoutes = [
  defineRoute({
    operationId: 'listMembers',
    summary: 'List members by name',
    method: 'get',
    path: '/members',
    permission: 'workspace:use',
    query: memberListQuerySchema,
    response: createPageSchema(memberSchema),
    handler: ({ transaction, query }) => listMembers(transaction, query),
  }),
  defineRoute({
    operationId: 'getMember',
    summary: 'Get a member',
    method: 'get',
    path: '/members/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: memberSchema,
    handler: ({ transaction, params }) => getMember(transaction, params.id),
  }),
];
