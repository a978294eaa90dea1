import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getPipeline, listPipelines } from './queries.ts';
import {
  newPipelineSchema,
  pipelineChangesSchema,
  pipelineListQuerySchema,
  pipelineSchema,
  stageDeletionQuerySchema,
} from './schemas.ts';
import { changePipeline, createPipeline, removePipeline, removeStage } from './service.ts';

export const pipelineRoutes = [
  defineRoute({
    operationId: 'listPipelines',
    summary: 'List pipelines with their stages, oldest first',
    method: 'get',
    path: '/pipelines',
    permission: 'workspace:use',
    query: pipelineListQuerySchema,
    response: createPageSchema(pipelineSchema),
    handler: ({ transaction, query }) => listPipelines(transaction, query),
  }),
  defineRoute({
    operationId: 'getPipeline',
    summary: 'Get a pipeline',
    method: 'get',
    path: '/pipelines/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: pipelineSchema,
    handler: ({ transaction, params }) => getPipeline(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createPipeline',
    summary: 'Create a pipeline',
    method: 'post',
    path: '/pipelines',
    permission: 'settings:edit',
    body: newPipelineSchema,
    response: pipelineSchema,
    status: 201,
    handler: ({ transaction, body }) => createPipeline(transaction, body),
  }),
  defineRoute({
    operationId: 'updatePipeline',
    summary: 'Rename a pipeline, or add, change and reorder its stages',
    method: 'patch',
    path: '/pipelines/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    body: pipelineChangesSchema,
    response: pipelineSchema,
    handler: ({ transaction, params, body }) => changePipeline(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePipeline',
    summary: 'Delete an empty pipeline that is not the last of its kind',
    method: 'delete',
    path: '/pipelines/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removePipeline(transaction, params.id),
  }),
  defineRoute({
    operationId: 'deleteStage',
    summary: 'Delete a stage; one that holds cards needs moveToStageId',
    method: 'delete',
    path: '/stages/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    query: stageDeletionQuerySchema,
    handler: ({ transaction, params, query }) =>
      removeStage(transaction, params.id, query.moveToStageId),
  }),
];
