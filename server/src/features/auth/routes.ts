import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, defineRoute } from '../../http/route.ts';
import { deleteOwnSignIn, deleteOwnWorkspace } from './deletionService.ts';
import { changePassword } from './passwordService.ts';
import {
  passwordChangeSchema,
  passwordConfirmationSchema,
  sessionStateSchema,
  sessionSummarySchema,
} from './schemas.ts';
import { getSessionState } from './service.ts';
import { deleteOwnSession, listOwnSessions } from './sessionQueries.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'getSessionState',
    summary: 'The current member, workspace and sync cursor',
    method: 'get',
    path: '/auth/session',
    permission: 'workspace:use',
    response: sessionStateSchema,
    handler: ({ transaction }) => getSessionState(transaction),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End the current session',
    method: 'post',
    path: '/auth/logout',
    permission: 'workspace:use',
    handler: ({ transaction }) => deleteOwnSession(transaction, transaction.sessionId),
  }),
  defineRoute({
    operationId: 'listSessions',
    summary: "List the caller's sessions, the current one first",
    method: 'get',
    path: '/auth/sessions',
    permission: 'workspace:use',
    response: createPageSchema(sessionSummarySchema),
    handler: async ({ transaction }) => ({
      items: await listOwnSessions(transaction),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'revokeSession',
    summary: "End one of the caller's sessions",
    method: 'delete',
    path: '/auth/sessions/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteOwnSession(transaction, params.id),
  }),
  defineManualRoute({
    operationId: 'changePassword',
    summary: "Change the caller's password and end their other sessions",
    method: 'post',
    path: '/auth/password',
    permission: 'workspace:use',
    body: passwordChangeSchema,
    handler: ({ dependencies, actor, body }) => changePassword(dependencies, actor, body),
  }),
  defineManualRoute({
    operationId: 'deleteSignIn',
    summary: "Delete the caller's address and password, and deactivate their member",
    method: 'post',
    path: '/profile/delete',
    permission: 'workspace:use',
    body: passwordConfirmationSchema,
    handler: ({ dependencies, actor, body }) =>
      deleteOwnSignIn(dependencies, actor, body.currentPassword),
  }),
  defineManualRoute({
    operationId: 'deleteWorkspace',
    summary: 'Delete the workspace with all its records, sign-ins and files',
    method: 'post',
    path: '/workspace/delete',
    permission: 'settings:edit',
    body: passwordConfirmationSchema,
    handler: ({ dependencies, actor, body }) =>
      deleteOwnWorkspace(dependencies, actor, body.currentPassword),
  }),
];
