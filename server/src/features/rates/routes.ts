import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getDailyRates } from './queries.ts';
import {
  dailyRatesQuerySchema,
  dailyRatesSchema,
  exchangeRateChangesSchema,
  exchangeRateListQuerySchema,
  exchangeRateSchema,
  newExchangeRateSchema,
} from './schemas.ts';
import {
  deleteExchangeRate,
  getExchangeRate,
  listExchangeRates,
  updateExchangeRate,
  upsertExchangeRate,
} from './tableQueries.ts';

export const rateRoutes = [
  defineRoute({
    operationId: 'getDailyRates',
    summary: 'The exchange rates that apply on a date, by default today',
    method: 'get',
    path: '/rates',
    permission: 'workspace:use',
    query: dailyRatesQuerySchema,
    response: dailyRatesSchema,
    handler: ({ transaction, query }) =>
      getDailyRates(transaction, query.date ?? transaction.today),
  }),
  defineRoute({
    operationId: 'listExchangeRates',
    summary: 'List the rate table, newest first',
    method: 'get',
    path: '/exchange-rates',
    permission: 'exchangeRates:edit',
    query: exchangeRateListQuerySchema,
    response: createPageSchema(exchangeRateSchema),
    handler: ({ transaction, query }) => listExchangeRates(transaction, query),
  }),
  defineRoute({
    operationId: 'getExchangeRate',
    summary: 'Get an exchange rate',
    method: 'get',
    path: '/exchange-rates/{id}',
    permission: 'exchangeRates:edit',
    params: idParamsSchema,
    response: exchangeRateSchema,
    handler: ({ transaction, params }) => getExchangeRate(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createExchangeRate',
    summary: "Enter a currency's rate for a date, replacing an existing one",
    method: 'post',
    path: '/exchange-rates',
    permission: 'exchangeRates:edit',
    body: newExchangeRateSchema,
    response: exchangeRateSchema,
    status: 201,
    handler: ({ transaction, body }) => upsertExchangeRate(transaction, body),
  }),
  defineRoute({
    operationId: 'updateExchangeRate',
    summary: 'Change an exchange rate; records keep the rate that they stored',
    method: 'patch',
    path: '/exchange-rates/{id}',
    permission: 'exchangeRates:edit',
    params: idParamsSchema,
    body: exchangeRateChangesSchema,
    response: exchangeRateSchema,
    handler: ({ transaction, params, body }) => updateExchangeRate(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteExchangeRate',
    summary: 'Delete an exchange rate',
    method: 'delete',
    path: '/exchange-rates/{id}',
    permission: 'exchangeRates:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteExchangeRate(transaction, params.id),
  }),
];
