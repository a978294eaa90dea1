import sql from 'sql-template-tag';
import type { Feature } from '../../feature.ts';
import { getWorkspace } from './queries.ts';
import { workspaceRoutes } from './routes.ts';
import { workspaceSchema } from './schemas.ts';

export const workspaceFeature: Feature = {
  routes: workspaceRoutes,
  syncSources: [
    {
      table: 'workspaces',
      permission: 'workspace:use',
      schema: workspaceSchema,
      listByIds: async transaction => [await getWorkspace(transaction)],
    },
  ],
  fileOwners: [{ selectReadableFileIds: () => sql`SELECT logo_file_id FROM workspaces` }],
};
