import type { Feature } from '../../feature.ts';
import { listAccountsByIds } from './queries.ts';
import { accountRoutes } from './routes.ts';
import { accountSchema } from './schemas.ts';

export const accountsFeature: Feature = {
  routes: accountRoutes,
  syncSources: [
    {
      table: 'accounts',
      permission: 'workspace:use',
      schema: accountSchema,
      listByIds: listAccountsByIds,
    },
  ],
};
