import type { Feature } from '../../feature.ts';
import { listTasksByIds } from './queries.ts';
import { taskRoutes } from './routes.ts';
import { taskSchema } from './schemas.ts';

export const tasksFeature: Feature = {
  routes: taskRoutes,
  syncSources: [
    { table: 'tasks', permission: 'workspace:use', schema: taskSchema, listByIds: listTasksByIds },
  ],
};
