import type { Feature } from '../../feature.ts';
import { listTimeOffByIds } from './queries.ts';
import { timeOffRoutes } from './routes.ts';
import { timeOffSchema } from './schemas.ts';

export const timeOffFeature: Feature = {
  routes: timeOffRoutes,
  syncSources: [
    {
      table: 'time_off',
      permission: 'workspace:use',
      schema: timeOffSchema,
      listByIds: listTimeOffByIds,
    },
  ],
};
