import type { Feature } from '../../feature.ts';
import { listBillsByIds, receiptFileOwner } from './queries.ts';
import { billRoutes } from './routes.ts';
import { billSchema } from './schemas.ts';

export const billsFeature: Feature = {
  routes: billRoutes,
  syncSources: [
    { table: 'bills', permission: 'workspace:use', schema: billSchema, listByIds: listBillsByIds },
  ],
  fileOwners: [receiptFileOwner],
};
