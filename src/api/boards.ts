import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type BoardColumn = Schemas['BoardColumn'];
export type BoardLink = Schemas['BoardLink'];

export function getBoardColumnListQuery(projectId: string): PagedQueryDefinition<BoardColumn> {
  const request = createRequest('get', '/projects/{id}/board-columns', { path: { id: projectId } });
  return definePagedQuery(request, ['boardColumns']);
}

export function createBoardColumn(body: RequestBody<'post', '/board-columns'>): ApiRequest {
  return createRequest('post', '/board-columns', { body });
}

export function updateBoardColumn(
  id: string,
  changes: RequestBody<'patch', '/board-columns/{id}'>,
): ApiRequest {
  return createRequest('patch', '/board-columns/{id}', { path: { id }, body: changes });
}

export function deleteBoardColumn(id: string, moveToColumnId?: string): ApiRequest {
  return createRequest('delete', '/board-columns/{id}', {
    path: { id },
    query: { moveToColumnId },
  });
}

export function getBoardLinkListQuery(projectId: string): PagedQueryDefinition<BoardLink> {
  const request = createRequest('get', '/projects/{id}/board-links', { path: { id: projectId } });
  return definePagedQuery(request, ['boardLinks', 'contacts']);
}

/** Returns the contact's existing link, if there is one. */
export function createBoardLink(projectId: string, contactId: string): ApiRequest<BoardLink> {
  return createRequest('post', '/board-links', { body: { projectId, contactId } });
}

export function mailBoardLink(id: string): ApiRequest {
  return createRequest('post', '/board-links/{id}/mail', { path: { id } });
}

export function createBoardUrl(id: string): ApiRequest<Schemas['BoardUrl']> {
  return createRequest('post', '/board-links/{id}/url', { path: { id } });
}

export function deleteBoardLink(id: string): ApiRequest {
  return createRequest('delete', '/board-links/{id}', { path: { id } });
}
