import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { listDeliveries } from './deliveryQueries.ts';
import {
  getCredentials,
  getIntegration,
  listIntegrations,
  rotateSigningSecret,
} from './queries.ts';
import {
  credentialsSchema,
  deliveryListQuerySchema,
  deliverySchema,
  integrationChangesSchema,
  integrationListQuerySchema,
  integrationSchema,
  newIntegrationSchema,
} from './schemas.ts';
import {
  createCustomIntegration,
  removeCustomIntegration,
  sendTestEvent,
  changeIntegration,
} from './service.ts';

export const integrationRoutes = [
  defineRoute({
    operationId: 'listIntegrations',
    summary: 'List the catalog and custom integrations by name',
    method: 'get',
    path: '/integrations',
    permission: 'settings:edit',
    query: integrationListQuerySchema,
    response: createPageSchema(integrationSchema),
    handler: ({ transaction, query }) => listIntegrations(transaction, query),
  }),
  defineRoute({
    operationId: 'getIntegration',
    summary: 'Get an integration',
    method: 'get',
    path: '/integrations/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    response: integrationSchema,
    handler: ({ transaction, params }) => getIntegration(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createIntegration',
    summary: 'Add a destination that is not in the catalog',
    method: 'post',
    path: '/integrations',
    permission: 'settings:edit',
    body: newIntegrationSchema,
    response: integrationSchema,
    status: 201,
    handler: ({ transaction, body }) => createCustomIntegration(transaction, body),
  }),
  defineRoute({
    operationId: 'updateIntegration',
    summary: 'Switch an integration on or off, or set its destination and event filter',
    method: 'patch',
    path: '/integrations/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    body: integrationChangesSchema,
    response: integrationSchema,
    handler: ({ transaction, params, body }) => changeIntegration(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteIntegration',
    summary: 'Delete a custom integration and its delivery log',
    method: 'delete',
    path: '/integrations/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeCustomIntegration(transaction, params.id),
  }),
  defineRoute({
    operationId: 'getIntegrationCredentials',
    summary: "Get an integration's destination URL and signing secret",
    method: 'get',
    path: '/integrations/{id}/credentials',
    permission: 'settings:edit',
    params: idParamsSchema,
    response: credentialsSchema,
    handler: ({ transaction, params }) => getCredentials(transaction, params.id),
  }),
  defineRoute({
    operationId: 'rotateIntegrationSecret',
    summary: "Replace an integration's signing secret",
    method: 'post',
    path: '/integrations/{id}/rotate-secret',
    permission: 'settings:edit',
    params: idParamsSchema,
    response: integrationSchema,
    handler: ({ transaction, params }) => rotateSigningSecret(transaction, params.id),
  }),
  defineRoute({
    operationId: 'sendIntegrationTestEvent',
    summary: 'Enqueue a test event',
    method: 'post',
    path: '/integrations/{id}/test',
    permission: 'settings:edit',
    params: idParamsSchema,
    response: deliverySchema,
    handler: ({ transaction, params }) => sendTestEvent(transaction, params.id),
  }),
  defineRoute({
    operationId: 'listIntegrationDeliveries',
    summary: "List an integration's deliveries, newest first",
    method: 'get',
    path: '/integrations/{id}/deliveries',
    permission: 'settings:edit',
    params: idParamsSchema,
    query: deliveryListQuerySchema,
    response: createPageSchema(deliverySchema),
    async handler({ transaction, params, query }) {
      const integration = await getIntegration(transaction, params.id);
      return listDeliveries(transaction, integration.id, query);
    },
  }),
];
