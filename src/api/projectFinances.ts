import type { Schemas } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import { createRequest } from './request';

export type ProjectFinances = Schemas['ProjectFinances'];

export function getProjectFinancesQuery(projectId: string): QueryDefinition<ProjectFinances> {
  const request = createRequest('get', '/projects/{id}/finances', { path: { id: projectId } });
  return defineQuery(request, ['projects', 'timeEntries', 'bills', 'invoices']);
}
