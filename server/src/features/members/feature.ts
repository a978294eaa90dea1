import type { Feature } from '../../feature.ts';
import { listMembersByIds } from './queries.ts';
import { memberRoutes } from './routes.ts';
import { memberSchema } from './schemas.ts';

export const membersFeature: Feature = {
  routes: memberRoutes,
  syncSources: [
    {
      table: 'members',
      permission: 'workspace:use',
      schema: memberSchema,
      listByIds: listMembersByIds,
    },
  ],
};
