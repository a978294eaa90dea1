import type { Feature } from '../../feature.ts';
import { rateRoutes } from './routes.ts';
import { exchangeRateSchema } from './schemas.ts';
import { listExchangeRatesByIds } from './tableQueries.ts';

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
