import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import { createUpdateEffect, type Change } from './changes';
import {
  compareByName,
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Project = Schemas['Project'];
export type ProjectChanges = RequestBody<'patch', '/projects/{id}'>;

const PROJECT_TABLES = [
  'projects',
  'accounts',
  'stages',
  'members',
  'tasks',
  'timeEntries',
] as const;

function matchesFilter(project: Project, filter: ListFilter<'/projects'>): boolean {
  const { status, accountId, stageId, memberId } = filter;
  return (
    (status ? project.status === status : project.status !== 'archived') &&
    (!accountId || project.accountId === accountId) &&
    (!stageId || project.stageId === stageId) &&
    (!memberId || project.team.some(member => member.id === memberId))
  );
}

/** Without `status` the list has the active and the done projects. */
export function getProjectListQuery(
  filter: ListFilter<'/projects'>,
): PagedQueryDefinition<Project> {
  const query = { limit: MAX_PAGE_SIZE, ...filter };
  return definePagedQuery(createRequest('get', '/projects', { query }), PROJECT_TABLES, {
    matchesRow: project => matchesFilter(project, filter),
    compareRows: compareByName,
  });
}

export function getProjectQuery(id: string): RecordQueryDefinition<Project> {
  return defineRecordQuery(
    createRequest('get', '/projects/{id}', { path: { id } }),
    PROJECT_TABLES,
  );
}

export function createProject(body: RequestBody<'post', '/projects'>): ApiRequest<Project> {
  return createRequest('post', '/projects', { body });
}

export function updateProject(id: string, changes: ProjectChanges): ApiRequest<Project> {
  return createRequest('patch', '/projects/{id}', { path: { id }, body: changes });
}

export function moveProject(
  project: Project,
  destination: Pick<Project, 'stageId' | 'stageName' | 'order'> & { beforeId: string | null },
): Change {
  const { beforeId, ...fields } = destination;
  const body = { stageId: fields.stageId, beforeId };
  return {
    label: `Move of project ${project.name} to ${fields.stageName}`,
    request: createRequest('post', '/projects/{id}/move', { path: { id: project.id }, body }),
    effects: [createUpdateEffect('projects', project, fields)],
  };
}

export function getProjectUsage(id: string): ApiRequest<Schemas['ProjectUsage']> {
  return createRequest('get', '/projects/{id}/usage', { path: { id } });
}

export function deleteProject(id: string): ApiRequest {
  return createRequest('delete', '/projects/{id}', { path: { id } });
}

/** Applies the project's current rate to its uninvoiced time from the work date `from`. */
export function repriceProjectTime(projectId: string, from: string): ApiRequest {
  return createRequest('post', '/time-entries/reprice', { body: { projectId, from } });
}
