import type { Feature } from '../../feature.ts';
import { listTimeEntriesByIds } from './queries.ts';
import { timeEntryRoutes } from './routes.ts';
import { timeEntrySchema } from './schemas.ts';
import { timerRoutes } from './timerRoutes.ts';

export const timeEntriesFeature: Feature = {
  routes: [...timerRoutes, ...timeEntryRoutes],
  syncSources: [
    {
      table: 'time_entries',
      permission: 'workspace:use',
      schema: timeEntrySchema,
      listByIds: listTimeEntriesByIds,
    },
  ],
};
