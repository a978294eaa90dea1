import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteProduct, getProduct, listProducts, updateProduct } from './queries.ts';
import {
  newProductSchema,
  productChangesSchema,
  productListQuerySchema,
  productSchema,
  stockAdjustmentSchema,
  stockMovementListQuerySchema,
  stockMovementSchema,
} from './schemas.ts';
import { adjustStock, createProduct } from './service.ts';
import { listStockMovements } from './stockQueries.ts';

export const productRoutes = [
  defineRoute({
    operationId: 'listProducts',
    summary: 'List goods and services by name',
    method: 'get',
    path: '/products',
    permission: 'products:read',
    query: productListQuerySchema,
    response: createPageSchema(productSchema),
    handler: ({ transaction, query }) => listProducts(transaction, query),
  }),
  defineRoute({
    operationId: 'getProduct',
    summary: 'Get a product',
    method: 'get',
    path: '/products/{id}',
    permission: 'products:read',
    params: idParamsSchema,
    response: productSchema,
    handler: ({ transaction, params }) => getProduct(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createProduct',
    summary: 'Create a product',
    method: 'post',
    path: '/products',
    permission: 'products:edit',
    body: newProductSchema,
    response: productSchema,
    status: 201,
    handler: ({ transaction, body }) => createProduct(transaction, body),
  }),
  defineRoute({
    operationId: 'updateProduct',
    summary: 'Change or archive a product',
    method: 'patch',
    path: '/products/{id}',
    permission: 'products:edit',
    params: idParamsSchema,
    body: productChangesSchema,
    response: productSchema,
    handler: ({ transaction, params, body }) => updateProduct(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteProduct',
    summary: 'Delete a product that is on no order',
    method: 'delete',
    path: '/products/{id}',
    permission: 'products:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteProduct(transaction, params.id),
  }),
  defineRoute({
    operationId: 'adjustStock',
    summary: 'Record goods received, written off or counted',
    method: 'post',
    path: '/products/{id}/adjust-stock',
    permission: 'products:edit',
    params: idParamsSchema,
    body: stockAdjustmentSchema,
    response: productSchema,
    handler: ({ transaction, params, body }) => adjustStock(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'listStockMovements',
    summary: "List a product's stock movements, newest first",
    method: 'get',
    path: '/products/{id}/movements',
    permission: 'products:read',
    params: idParamsSchema,
    query: stockMovementListQuerySchema,
    response: createPageSchema(stockMovementSchema),
    async handler({ transaction, params, query }) {
      await getProduct(transaction, params.id);
      return listStockMovements(transaction, params.id, query);
    },
  }),
];
