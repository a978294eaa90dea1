import { runWriteTransaction } from '../../database/transaction.ts';
import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, defineRoute } from '../../http/route.ts';
import { deleteApiKey, insertApiKey, listApiKeys } from './apiKeyQueries.ts';
import {
  apiKeyListQuerySchema,
  apiKeySchema,
  createdApiKeySchema,
  newApiKeySchema,
} from './apiKeySchemas.ts';

export const apiKeyRoutes = [
  defineRoute({
    operationId: 'listApiKeys',
    summary: 'List API keys by name',
    method: 'get',
    path: '/api-keys',
    permission: 'settings:edit',
    query: apiKeyListQuerySchema,
    response: createPageSchema(apiKeySchema),
    handler: ({ transaction, query }) => listApiKeys(transaction, query),
  }),
  // Manual, because an idempotent route would store the token with its response.
  defineManualRoute({
    operationId: 'createApiKey',
    summary: 'Create an API key; only this response contains its token',
    method: 'post',
    path: '/api-keys',
    permission: 'settings:edit',
    body: newApiKeySchema,
    response: createdApiKeySchema,
    status: 201,
    handler: ({ dependencies, actor, body }) =>
      runWriteTransaction(dependencies, actor, transaction => insertApiKey(transaction, body)),
  }),
  defineRoute({
    operationId: 'revokeApiKey',
    summary: 'Revoke an API key',
    method: 'delete',
    path: '/api-keys/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteApiKey(transaction, params.id),
  }),
];
