import type { Feature } from '../../feature.ts';
import { listProcessRunsByIds } from './runQueries.ts';
import { processRunRoutes } from './runRoutes.ts';
import { processRunSchema, processTemplateSchema } from './schemas.ts';
import { listProcessTemplatesByIds } from './templateQueries.ts';
import { processTemplateRoutes } from './templateRoutes.ts';

export const processesFeature: Feature = {
  routes: [...processTemplateRoutes, ...processRunRoutes],
  syncSources: [
    {
      table: 'process_templates',
      permission: 'workspace:use',
      schema: processTemplateSchema,
      listByIds: listProcessTemplatesByIds,
    },
    {
      table: 'process_runs',
      permission: 'workspace:use',
      schema: processRunSchema,
      listByIds: listProcessRunsByIds,
    },
  ],
};
