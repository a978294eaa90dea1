import type { Schemas } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type CashPlan = Schemas['CashPlan'];
export type FixedCost = Schemas['FixedCost'];
export type OpeningBalance = Schemas['OpeningBalance'];

export function getCashPlanQuery(): QueryDefinition<CashPlan> {
  return defineQuery(createRequest('get', '/cash-plan', {}), ['fixedCosts', 'openingBalances']);
}

export function setOpeningBalance(body: RequestBody<'post', '/opening-balance'>): ApiRequest {
  return createRequest('post', '/opening-balance', { body });
}

export function createFixedCost(body: RequestBody<'post', '/fixed-costs'>): ApiRequest {
  return createRequest('post', '/fixed-costs', { body });
}

export function updateFixedCost(
  id: string,
  changes: RequestBody<'patch', '/fixed-costs/{id}'>,
): ApiRequest {
  return createRequest('patch', '/fixed-costs/{id}', { path: { id }, body: changes });
}

export function deleteFixedCost(id: string): ApiRequest {
  return createRequest('delete', '/fixed-costs/{id}', { path: { id } });
}
