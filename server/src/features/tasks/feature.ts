import type { Feature } from '../../feature.ts';
import { listTaskCommentsByIds } from './commentQueries.ts';
import { taskCommentRoutes } from './commentRoutes.ts';
import { listTaskFilesByIds, taskFileOwner } from './fileQueries.ts';
import { taskFileRoutes } from './fileRoutes.ts';
import { listTasksByIds } from './queries.ts';
import { taskRoutes } from './routes.ts';
import { taskCommentSchema, taskFileSchema, taskSchema } from './schemas.ts';

export const tasksFeature: Feature = {
  routes: [...taskRoutes, ...taskCommentRoutes, ...taskFileRoutes],
  syncSources: [
    { table: 'tasks', permission: 'workspace:use', schema: taskSchema, listByIds: listTasksByIds },
    {
      table: 'task_comments',
      permission: 'workspace:use',
      schema: taskCommentSchema,
      listByIds: listTaskCommentsByIds,
    },
    {
      table: 'task_files',
      permission: 'workspace:use',
      schema: taskFileSchema,
      listByIds: listTaskFilesByIds,
    },
  ],
  fileOwners: [taskFileOwner],
};
