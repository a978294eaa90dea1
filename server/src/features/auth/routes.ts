import type { Feature } from '../../feature.ts';
import { definePublicRoute, defineRoute, type Route } from '../../http/route.ts';
import { deleteSession } from './queries.ts';
import { sessionSchema, sessionStateSchema, signInSchema, signUpSchema } from './schemas.ts';
import { getSessionState, signIn, signUp } from './service.ts';

export function createAuthRoutes(features: Feature[]): Route[] {
  return [
    definePublicRoute({
      operationId: 'signUp',
      summary: 'Create a workspace with its first manager',
      method: 'post',
      path: '/auth/workspaces',
      body: signUpSchema,
      response: sessionSchema,
      status: 201,
      handler: ({ dependencies, body }) => signUp(dependencies, features, body),
    }),
    definePublicRoute({
      operationId: 'signIn',
      summary: 'Start a session',
      method: 'post',
      path: '/auth/login',
      body: signInSchema,
      response: sessionSchema,
      handler: ({ dependencies, body }) => signIn(dependencies, body),
    }),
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
      handler: ({ transaction }) => deleteSession(transaction, transaction.sessionId),
    }),
  ];
}
