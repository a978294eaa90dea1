import type { Feature } from '../../feature.ts';
import { listPipelinesByIds, listStagesByIds } from './queries.ts';
import { pipelineRoutes } from './routes.ts';
import { pipelineSchema, stageSchema } from './schemas.ts';
import { createDefaultPipelines } from './service.ts';

export const pipelinesFeature: Feature = {
  routes: pipelineRoutes,
  syncSources: [
    {
      table: 'pipelines',
      permission: 'workspace:use',
      schema: pipelineSchema,
      listByIds: listPipelinesByIds,
    },
    {
      table: 'stages',
      permission: 'workspace:use',
      schema: stageSchema,
      listByIds: listStagesByIds,
    },
  ],
  createDefaults: createDefaultPipelines,
};
