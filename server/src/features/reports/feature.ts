import type { Feature } from '../../feature.ts';
import { listFixedCostsByIds, listOpeningBalances } from '../cashPlan/queries.ts';
import { cashPlanRoutes } from '../cashPlan/routes.ts';
import { fixedCostSchema, openingBalanceSchema } from '../cashPlan/schemas.ts';
import { reportRoutes } from './routes.ts';

export const reportsFeature: Feature = {
  routes: [...reportRoutes, ...cashPlanRoutes],
  syncSources: [
    {
      table: 'fixed_costs',
      permission: 'costs:read',
      schema: fixedCostSchema,
      listByIds: listFixedCostsByIds,
    },
    {
      table: 'opening_balances',
      permission: 'costs:read',
      schema: openingBalanceSchema,
      listByIds: listOpeningBalances,
    },
  ],
};
