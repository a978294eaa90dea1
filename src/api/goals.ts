import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Goal = Schemas['Goal'];
export type GoalProspect = Schemas['GoalProspect'];

const GOAL_TABLES = ['goals', 'deals', 'members'] as const;

export function getGoalListQuery(filter: ListFilter<'/goals'>): PagedQueryDefinition<Goal> {
  const query = { limit: MAX_PAGE_SIZE, ...filter };
  return definePagedQuery(createRequest('get', '/goals', { query }), GOAL_TABLES);
}

export function getGoalQuery(id: string): RecordQueryDefinition<Goal> {
  return defineRecordQuery(createRequest('get', '/goals/{id}', { path: { id } }), GOAL_TABLES);
}

export function getProspectListQuery(goalId: string): PagedQueryDefinition<GoalProspect> {
  const request = createRequest('get', '/goals/{id}/prospects', { path: { id: goalId } });
  return definePagedQuery(request, [...GOAL_TABLES, 'accounts', 'pipelines']);
}

export function createGoal(body: RequestBody<'post', '/goals'>): ApiRequest<Goal> {
  return createRequest('post', '/goals', { body });
}

export function updateGoal(
  id: string,
  changes: RequestBody<'patch', '/goals/{id}'>,
): ApiRequest<Goal> {
  return createRequest('patch', '/goals/{id}', { path: { id }, body: changes });
}

export function copyGoals(
  fromPeriod: string,
  toPeriod: string,
): ApiRequest<{ createdCount: number }> {
  return createRequest('post', '/goals/copy', { body: { fromPeriod, toPeriod } });
}

export function deleteGoal(id: string): ApiRequest {
  return createRequest('delete', '/goals/{id}', { path: { id } });
}
