import type { Feature } from '../../feature.ts';
import { listDealsByIds } from './queries.ts';
import { dealRoutes } from './routes.ts';
import { dealSchema } from './schemas.ts';

export const dealsFeature: Feature = {
  routes: dealRoutes,
  syncSources: [
    { table: 'deals', permission: 'sales:read', schema: dealSchema, listByIds: listDealsByIds },
  ],
};
