import type { Feature } from '../../feature.ts';
import { definePublicRoute, type Route } from '../../http/route.ts';
import { invitationPreviewSchema } from '../invitations/schemas.ts';
import { acceptInvitation, getInvitationByCode } from './invitationService.ts';
import { requestPasswordReset, resetPassword } from './passwordService.ts';
import { AUTHENTICATION_LIMIT, getClientAddress, SIGN_UP_LIMIT } from './rateLimits.ts';
import {
  invitationAcceptanceSchema,
  invitationLookupSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  sessionSchema,
  signInOptionsSchema,
  signInSchema,
  signUpSchema,
} from './schemas.ts';
import { signIn, signUp } from './service.ts';

export function createPublicAuthRoutes(features: Feature[]): Route[] {
  return [
    definePublicRoute({
      operationId: 'getSignInOptions',
      summary: 'Whether this server accepts new workspaces',
      method: 'get',
      path: '/auth/options',
      response: signInOptionsSchema,
      handler: async ({ dependencies }) => ({
        isSignUpOpen: dependencies.configuration.ALLOW_SIGN_UP,
      }),
    }),
    definePublicRoute({
      operationId: 'signUp',
      summary: 'Create a workspace with its first manager',
      method: 'post',
      path: '/auth/workspaces',
      body: signUpSchema,
      response: sessionSchema,
      status: 201,
      handler: async ({ dependencies, request, body }) => {
        await dependencies.rateLimiter.consume(SIGN_UP_LIMIT, getClientAddress(request));
        return signUp(dependencies, features, body);
      },
    }),
    definePublicRoute({
      operationId: 'signIn',
      summary: 'Start a session',
      method: 'post',
      path: '/auth/login',
      body: signInSchema,
      response: sessionSchema,
      handler: ({ dependencies, request, body }) =>
        signIn(dependencies, getClientAddress(request), body),
    }),
    definePublicRoute({
      operationId: 'lookUpInvitation',
      summary: 'The workspace, address and role that an invitation code is for',
      method: 'post',
      path: '/auth/invitations/lookup',
      body: invitationLookupSchema,
      response: invitationPreviewSchema,
      handler: async ({ dependencies, request, body }) => {
        await dependencies.rateLimiter.consume(AUTHENTICATION_LIMIT, getClientAddress(request));
        return getInvitationByCode(dependencies, body.code);
      },
    }),
    definePublicRoute({
      operationId: 'acceptInvitation',
      summary: 'Join a workspace with an invitation code',
      method: 'post',
      path: '/auth/invitations/accept',
      body: invitationAcceptanceSchema,
      response: sessionSchema,
      status: 201,
      handler: async ({ dependencies, request, body }) => {
        await dependencies.rateLimiter.consume(AUTHENTICATION_LIMIT, getClientAddress(request));
        return acceptInvitation(dependencies, body);
      },
    }),
    definePublicRoute({
      operationId: 'requestPasswordReset',
      summary: 'Mail a reset code; the answer is the same for an unknown address',
      method: 'post',
      path: '/auth/password-resets',
      body: passwordResetRequestSchema,
      handler: async ({ dependencies, request, body }) => {
        await dependencies.rateLimiter.consume(AUTHENTICATION_LIMIT, getClientAddress(request));
        await requestPasswordReset(dependencies, body.email);
      },
    }),
    definePublicRoute({
      operationId: 'resetPassword',
      summary: 'Set a password with a reset code, end all sessions and start a new one',
      method: 'post',
      path: '/auth/password-resets/confirm',
      body: passwordResetSchema,
      response: sessionSchema,
      handler: async ({ dependencies, request, body }) => {
        const clientAddress = getClientAddress(request);
        await dependencies.rateLimiter.consume(AUTHENTICATION_LIMIT, clientAddress);
        return resetPassword(dependencies, clientAddress, body);
      },
    }),
  ];
}
