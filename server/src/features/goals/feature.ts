import type { Feature } from '../../feature.ts';
import { listGoalsByIds } from './queries.ts';
import { goalRoutes } from './routes.ts';
import { goalSchema } from './schemas.ts';

export const goalsFeature: Feature = {
  routes: goalRoutes,
  syncSources: [
    { table: 'goals', permission: 'sales:read', schema: goalSchema, listByIds: listGoalsByIds },
  ],
};
