import type { Feature } from '../../feature.ts';
import { listExchangeRatesByIds } from './queries.ts';
import { rateRoutes } from './routes.ts';
import { exchangeRateSchema } from './schemas.ts';

export const ratesFeature: Feature = {
  routes: rateRoutes,
  syncSources: [
    {
      table: 'exchange_rates',
      permission: 'exchangeRates:edit',
      schema: exchangeRateSchema,
      listByIds: listExchangeRatesByIds,
    },
  ],
};
