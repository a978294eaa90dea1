import type { Feature } from '../../feature.ts';
import { listActivitiesByIds } from './queries.ts';
import { activityRoutes } from './routes.ts';
import { activitySchema } from './schemas.ts';

export const activitiesFeature: Feature = {
  routes: activityRoutes,
  syncSources: [
    {
      table: 'activities',
      permission: 'workspace:use',
      schema: activitySchema,
      listByIds: listActivitiesByIds,
    },
  ],
};
