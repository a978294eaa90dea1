import type { Schemas } from '../types/api';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type Stage = Schemas['Stage'];

/** A stage without an id is added. */
export type StageInput = Pick<Stage, 'name' | 'probability'> & { id?: string };

export function createPipeline(body: RequestBody<'post', '/pipelines'>): ApiRequest {
  return createRequest('post', '/pipelines', { body });
}

export function renamePipeline(id: string, name: string): ApiRequest {
  return createRequest('patch', '/pipelines/{id}', { path: { id }, body: { name } });
}

/** `stages` are all of the pipeline's stages, in their new order. */
export function replaceStages(pipelineId: string, stages: StageInput[]): ApiRequest {
  const body = { stages: stages.map(({ id, name, probability }) => ({ id, name, probability })) };
  return createRequest('patch', '/pipelines/{id}', { path: { id: pipelineId }, body });
}

export function deletePipeline(id: string): ApiRequest {
  return createRequest('delete', '/pipelines/{id}', { path: { id } });
}

export function deleteStage(id: string, moveToStageId: string): ApiRequest {
  return createRequest('delete', '/stages/{id}', { path: { id }, query: { moveToStageId } });
}
