import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Product = Schemas['Product'];
export type StockMovement = Schemas['StockMovement'];

export function getProductListQuery(
  filter: ListFilter<'/products'>,
): PagedQueryDefinition<Product> {
  const query = { limit: MAX_PAGE_SIZE, archived: 'false', ...filter };
  return definePagedQuery(createRequest('get', '/products', { query }), ['products'], {
    matchesRow: ({ archived, type, stock }) =>
      String(archived) === query.archived &&
      (!query.type || type === query.type) &&
      (query.outOfStock !== 'true' || (stock !== null && stock <= 0)),
  });
}

export function getProductQuery(id: string): RecordQueryDefinition<Product> {
  return defineRecordQuery(createRequest('get', '/products/{id}', { path: { id } }), ['products']);
}

export function getStockMovementListQuery(id: string): PagedQueryDefinition<StockMovement> {
  const request = createRequest('get', '/products/{id}/movements', { path: { id } });
  return definePagedQuery(request, ['products']);
}

export function createProduct(body: RequestBody<'post', '/products'>): ApiRequest<Product> {
  return createRequest('post', '/products', { body });
}

export function updateProduct(
  id: string,
  body: RequestBody<'patch', '/products/{id}'>,
): ApiRequest<Product> {
  return createRequest('patch', '/products/{id}', { path: { id }, body });
}

export function deleteProduct(id: string): ApiRequest {
  return createRequest('delete', '/products/{id}', { path: { id } });
}

export function adjustStock(
  id: string,
  body: RequestBody<'post', '/products/{id}/adjust-stock'>,
): ApiRequest<Product> {
  return createRequest('post', '/products/{id}/adjust-stock', { path: { id }, body });
}
