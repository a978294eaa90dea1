import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type ExchangeRate = Schemas['ExchangeRate'];
export type DailyRates = Schemas['DailyRates'];

export function getDailyRatesQuery(date: string): QueryDefinition<DailyRates> {
  return defineQuery(createRequest('get', '/rates', { query: { date } }), [
    'exchangeRates',
    'workspaces',
  ]);
}

export function getExchangeRateListQuery(
  filter: ListFilter<'/exchange-rates'>,
): PagedQueryDefinition<ExchangeRate> {
  const query = { limit: 100, ...filter };
  return definePagedQuery(createRequest('get', '/exchange-rates', { query }), ['exchangeRates']);
}

export function createExchangeRate(body: RequestBody<'post', '/exchange-rates'>): ApiRequest {
  return createRequest('post', '/exchange-rates', { body });
}

export function updateExchangeRate(
  id: string,
  changes: RequestBody<'patch', '/exchange-rates/{id}'>,
): ApiRequest {
  return createRequest('patch', '/exchange-rates/{id}', { path: { id }, body: changes });
}

export function deleteExchangeRate(id: string): ApiRequest {
  return createRequest('delete', '/exchange-rates/{id}', { path: { id } });
}
