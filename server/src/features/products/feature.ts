import type { Feature } from '../../feature.ts';
import { listProductsByIds } from './queries.ts';
import { productRoutes } from './routes.ts';
import { productSchema } from './schemas.ts';

export const productsFeature: Feature = {
  routes: productRoutes,
  syncSources: [
    {
      table: 'products',
      permission: 'products:read',
      schema: productSchema,
      listByIds: listProductsByIds,
    },
  ],
};
