import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Order = Schemas['Order'];
export type OrderHeader = Schemas['OrderHeader'];

const ORDER_TABLES = ['orders', 'deals', 'accounts'] as const;

export function getOrderListQuery(query: ListFilter<'/orders'>): PagedQueryDefinition<OrderHeader> {
  return definePagedQuery(createRequest('get', '/orders', { query }), ORDER_TABLES);
}

export function getOrderQuery(id: string): QueryDefinition<Order> {
  const request = createRequest('get', '/orders/{id}', { path: { id } });
  return defineQuery(request, [...ORDER_TABLES, 'products', 'invoices']);
}

export function createOrder(body: RequestBody<'post', '/orders'>): ApiRequest<Order> {
  return createRequest('post', '/orders', { body });
}

export function updateOrder(
  id: string,
  body: RequestBody<'patch', '/orders/{id}'>,
): ApiRequest<Order> {
  return createRequest('patch', '/orders/{id}', { path: { id }, body });
}

export function deleteOrder(id: string): ApiRequest {
  return createRequest('delete', '/orders/{id}', { path: { id } });
}

export function confirmOrder(id: string, allowNegativeStock: boolean): ApiRequest<Order> {
  return createRequest('post', '/orders/{id}/confirm', {
    path: { id },
    body: { allowNegativeStock },
  });
}

export function deliverOrder(id: string): ApiRequest<Order> {
  return createRequest('post', '/orders/{id}/deliver', { path: { id } });
}

export function cancelOrder(id: string): ApiRequest<Order> {
  return createRequest('post', '/orders/{id}/cancel', { path: { id } });
}
