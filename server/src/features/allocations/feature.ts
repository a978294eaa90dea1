import type { Feature } from '../../feature.ts';
import { listAllocationsByIds } from './queries.ts';
import { allocationRoutes } from './routes.ts';
import { scheduleRoutes } from './scheduleRoutes.ts';
import { allocationSchema } from './schemas.ts';

export const allocationsFeature: Feature = {
  routes: [...allocationRoutes, ...scheduleRoutes],
  syncSources: [
    {
      table: 'allocations',
      permission: 'workspace:use',
      schema: allocationSchema,
      listByIds: listAllocationsByIds,
    },
  ],
};
