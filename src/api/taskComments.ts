import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ApiRequest } from './request';

export type TaskComment = Schemas['TaskComment'];

export function getTaskCommentListQuery(taskId: string): PagedQueryDefinition<TaskComment> {
  const request = createRequest('get', '/tasks/{id}/comments', { path: { id: taskId } });
  return definePagedQuery(request, ['taskComments', 'tasks', 'members']);
}

export function createTaskComment(taskId: string, body: string): ApiRequest {
  return createRequest('post', '/tasks/{id}/comments', { path: { id: taskId }, body: { body } });
}

export function updateTaskComment(id: string, body: string): ApiRequest {
  return createRequest('patch', '/task-comments/{id}', { path: { id }, body: { body } });
}

export function deleteTaskComment(id: string): ApiRequest {
  return createRequest('delete', '/task-comments/{id}', { path: { id } });
}
