import type { Schemas } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type WorkspaceChanges = RequestBody<'patch', '/workspace'>;

export function updateWorkspace(changes: WorkspaceChanges): ApiRequest<Schemas['Workspace']> {
  return createRequest('patch', '/workspace', { body: changes });
}

export function deleteWorkspace(currentPassword: string): ApiRequest {
  return createRequest('post', '/workspace/delete', { body: { currentPassword } });
}

/** From the server, because Hermes has no `Intl.supportedValuesOf`. */
export function getTimeZonesQuery(): QueryDefinition<{ timeZones: string[] }> {
  return defineQuery(createRequest('get', '/time-zones', {}), []);
}
