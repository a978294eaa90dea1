import type { Feature } from '../../feature.ts';
import { apiKeyRoutes } from './apiKeyRoutes.ts';
import { CATALOG } from './catalog.ts';
import { deliveryJob } from './deliveryJob.ts';
import { insertIntegrations, listIntegrationsByIds } from './queries.ts';
import { integrationRoutes } from './routes.ts';
import { integrationSchema } from './schemas.ts';

export const integrationsFeature: Feature = {
  routes: [...integrationRoutes, ...apiKeyRoutes],
  jobs: [deliveryJob],
  syncSources: [
    {
      table: 'integrations',
      permission: 'settings:edit',
      schema: integrationSchema,
      listByIds: listIntegrationsByIds,
    },
  ],
  createDefaults: transaction => insertIntegrations(transaction, CATALOG),
};
