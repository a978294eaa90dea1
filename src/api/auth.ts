import type { Schemas } from '../types/api';
import { defineQuery, type Page, type QueryDefinition } from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type SessionRequest = ApiRequest<Schemas['Session']>;
export type SessionSummary = Schemas['SessionSummary'];

export function getSignInOptions(): ApiRequest<Schemas['SignInOptions']> {
  return createRequest('get', '/auth/options', {});
}

export function signIn(body: RequestBody<'post', '/auth/login'>): SessionRequest {
  return createRequest('post', '/auth/login', { body });
}

export function signUp(body: RequestBody<'post', '/auth/workspaces'>): SessionRequest {
  return createRequest('post', '/auth/workspaces', { body });
}

export function signOut(): ApiRequest {
  return createRequest('post', '/auth/logout', {});
}

export function requestPasswordReset(email: string): ApiRequest {
  return createRequest('post', '/auth/password-resets', { body: { email } });
}

export function resetPassword(
  body: RequestBody<'post', '/auth/password-resets/confirm'>,
): SessionRequest {
  return createRequest('post', '/auth/password-resets/confirm', { body });
}

export function changePassword(body: RequestBody<'post', '/auth/password'>): ApiRequest {
  return createRequest('post', '/auth/password', { body });
}

/** `GET /sync` does not report sessions, so the screen refetches this query itself. */
export function getSessionListQuery(): QueryDefinition<Page<SessionSummary>> {
  return defineQuery(createRequest('get', '/auth/sessions', {}), []);
}

export function revokeSession(id: string): ApiRequest {
  return createRequest('delete', '/auth/sessions/{id}', { path: { id } });
}

export function deleteSignIn(currentPassword: string): ApiRequest {
  return createRequest('post', '/profile/delete', { body: { currentPassword } });
}
