import type { Schemas } from '../types/api';
import { definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ApiRequest } from './request';

export type TaskFile = Schemas['TaskFile'];

export function getTaskFileListQuery(taskId: string): PagedQueryDefinition<TaskFile> {
  const request = createRequest('get', '/tasks/{id}/files', { path: { id: taskId } });
  return definePagedQuery(request, ['taskFiles', 'tasks', 'members']);
}

export function attachTaskFile(taskId: string, fileId: string): ApiRequest {
  return createRequest('post', '/tasks/{id}/files', { path: { id: taskId }, body: { fileId } });
}

export function deleteTaskFile(id: string): ApiRequest {
  return createRequest('delete', '/task-files/{id}', { path: { id } });
}
