import type { Feature } from '../../feature.ts';
import { listBoardColumnsByIds } from './boardColumnQueries.ts';
import { listProjectsByIds } from './queries.ts';
import { projectRoutes } from './routes.ts';
import { boardColumnSchema, projectSchema } from './schemas.ts';

export const projectsFeature: Feature = {
  routes: projectRoutes,
  syncSources: [
    {
      table: 'projects',
      permission: 'workspace:use',
      schema: projectSchema,
      listByIds: listProjectsByIds,
    },
    {
      table: 'board_columns',
      permission: 'workspace:use',
      schema: boardColumnSchema,
      listByIds: listBoardColumnsByIds,
    },
  ],
};
