import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getMember, getOpenWork, listMembers, updateProfile } from './queries.ts';
import {
  memberChangesSchema,
  memberListQuerySchema,
  memberSchema,
  openWorkSchema,
  profileChangesSchema,
} from './schemas.ts';
import { changeMember } from './service.ts';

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
  defineRoute({
    operationId: 'getOpenWork',
    summary: 'What deactivating a member offers to reassign',
    method: 'get',
    path: '/members/{id}/open-work',
    permission: 'settings:edit',
    params: idParamsSchema,
    response: openWorkSchema,
    handler: ({ transaction, params }) => getOpenWork(transaction, params.id),
  }),
  defineRoute({
    operationId: 'updateMember',
    summary: 'Change, deactivate or reactivate a member',
    method: 'patch',
    path: '/members/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handler: ({ transaction, params, body }) => changeMember(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: "Change the caller's name or job title",
    method: 'patch',
    path: '/profile',
    permission: 'workspace:use',
    body: profileChangesSchema,
    response: memberSchema,
    handler: ({ transaction, body }) => updateProfile(transaction, transaction.memberId, body),
  }),
];
