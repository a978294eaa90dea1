import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { getWorkspace } from './queries.ts';
import { workspaceChangesSchema, workspaceSchema } from './schemas.ts';
import { changeWorkspace } from './service.ts';

export const workspaceRoutes = [
  defineRoute({
    operationId: 'getWorkspace',
    summary: 'The company details and invoicing defaults',
    method: 'get',
    path: '/workspace',
    permission: 'workspace:use',
    response: workspaceSchema,
    handler: ({ transaction }) => getWorkspace(transaction),
  }),
  defineRoute({
    operationId: 'updateWorkspace',
    summary: 'Change the company details and invoicing defaults',
    method: 'patch',
    path: '/workspace',
    permission: 'settings:edit',
    body: workspaceChangesSchema,
    response: workspaceSchema,
    handler: ({ transaction, body }) => changeWorkspace(transaction, body),
  }),
  defineRoute({
    operationId: 'listTimeZones',
    summary: 'The IANA time zones that a workspace can use',
    method: 'get',
    path: '/time-zones',
    permission: 'workspace:use',
    response: z.object({ timeZones: z.array(z.string()) }),
    handler: async () => ({ timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')] }),
  }),
];
