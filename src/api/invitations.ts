import type { Schemas } from '../types/api';
import type { SessionRequest } from './auth';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type Invitation = Schemas['Invitation'];
export type InvitationPreview = Schemas['InvitationPreview'];

export function getInvitationListQuery(): PagedQueryDefinition<Invitation> {
  return definePagedQuery(createRequest('get', '/invitations', {}), ['invitations']);
}

export function createInvitation(
  body: RequestBody<'post', '/invitations'>,
): ApiRequest<Invitation> {
  return createRequest('post', '/invitations', { body });
}

export function resendInvitation(id: string): ApiRequest<Invitation> {
  return createRequest('post', '/invitations/{id}/resend', { path: { id } });
}

export function revokeInvitation(id: string): ApiRequest {
  return createRequest('delete', '/invitations/{id}', { path: { id } });
}

export function lookUpInvitation(code: string): ApiRequest<InvitationPreview> {
  return createRequest('post', '/auth/invitations/lookup', { body: { code } });
}

export function acceptInvitation(
  body: RequestBody<'post', '/auth/invitations/accept'>,
): SessionRequest {
  return createRequest('post', '/auth/invitations/accept', { body });
}
