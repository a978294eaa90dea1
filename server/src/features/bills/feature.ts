import type { Feature } from '../../feature.ts';
import { projectFinanceRoutes } from '../projectFinances/routes.ts';
import { listBillsByIds, receiptFileOwner } from './queries.ts';
import { billRoutes } from './routes.ts';
import { billSchema } from './schemas.ts';

export const billsFeature: Feature = {
  routes: [...billRoutes, ...projectFinanceRoutes],
  syncSources: [
    { table: 'bills', permission: 'workspace:use', schema: billSchema, listByIds: listBillsByIds },
  ],
  fileOwners: [receiptFileOwner],
};
