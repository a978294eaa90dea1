import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type ProcessTemplate = Schemas['ProcessTemplate'];
export type ProcessRun = Schemas['ProcessRun'];
export type ProcessReport = Schemas['ProcessReport'];

export function getProcessTemplateListQuery(search = ''): PagedQueryDefinition<ProcessTemplate> {
  const request = createRequest('get', '/process-templates', {
    query: { limit: MAX_PAGE_SIZE, search },
  });
  return definePagedQuery(request, ['processTemplates']);
}

export function getProcessRunListQuery(
  query: ListFilter<'/process-runs'>,
): PagedQueryDefinition<ProcessRun> {
  const request = createRequest('get', '/process-runs', { query });
  return definePagedQuery(request, ['processRuns', 'projects', 'members']);
}

export function getProcessReportQuery(templateId: string): QueryDefinition<ProcessReport> {
  const path = { id: templateId };
  const request = createRequest('get', '/process-templates/{id}/report', { path });
  return defineQuery(request, ['processRuns', 'processTemplates']);
}

export function createProcessTemplate(body: RequestBody<'post', '/process-templates'>): ApiRequest {
  return createRequest('post', '/process-templates', { body });
}

export function updateProcessTemplate(
  id: string,
  body: RequestBody<'patch', '/process-templates/{id}'>,
): ApiRequest {
  return createRequest('patch', '/process-templates/{id}', { path: { id }, body });
}

export function deleteProcessTemplate(id: string): ApiRequest {
  return createRequest('delete', '/process-templates/{id}', { path: { id } });
}

export function startProcessRun(projectId: string, templateId: string): ApiRequest {
  return createRequest('post', '/process-runs', { body: { projectId, templateId } });
}

export function finishCurrentStep({ id, stepIndex }: ProcessRun): ApiRequest {
  const body = { stepIndex };
  return createRequest('post', '/process-runs/{id}/finish-step', { path: { id }, body });
}

export function undoLastStep({ id, stepIndex }: ProcessRun): ApiRequest {
  const body = { stepIndex: stepIndex - 1 };
  return createRequest('post', '/process-runs/{id}/undo-step', { path: { id }, body });
}

export function cancelProcessRun(id: string): ApiRequest {
  return createRequest('post', '/process-runs/{id}/cancel', { path: { id } });
}

export function deleteProcessRun(id: string): ApiRequest {
  return createRequest('delete', '/process-runs/{id}', { path: { id } });
}
