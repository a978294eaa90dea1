import { defineRoute } from '../../http/route.ts';
import { dashboardSchema } from './schemas.ts';
import { getDashboard } from './service.ts';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: 'The figures that the caller may read, in the base currency',
    method: 'get',
    path: '/dashboard',
    permission: 'workspace:use',
    response: dashboardSchema,
    handler: ({ transaction }) => getDashboard(transaction),
  }),
];
