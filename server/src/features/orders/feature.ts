import type { Feature } from '../../feature.ts';
import { listOrdersByIds } from './queries.ts';
import { orderRoutes } from './routes.ts';
import { orderHeaderSchema } from './schemas.ts';

export const ordersFeature: Feature = {
  routes: orderRoutes,
  syncSources: [
    {
      table: 'orders',
      permission: 'sales:read',
      schema: orderHeaderSchema,
      listByIds: listOrdersByIds,
    },
  ],
};
