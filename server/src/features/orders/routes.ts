import { renderSalesDocument } from '../../documents/documentTemplate.ts';
import { sendPage } from '../../documents/page.ts';
import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, defineRoute } from '../../http/route.ts';
import { loadOrderDocument } from './documentService.ts';
import { changeOrder, createOrder, removeOrder } from './draftService.ts';
import { getOrder, listOrders } from './queries.ts';
import {
  newOrderSchema,
  orderChangesSchema,
  orderConfirmationSchema,
  orderHeaderSchema,
  orderListQuerySchema,
  orderSchema,
} from './schemas.ts';
import { cancelOrder, confirmOrder, deliverOrder } from './statusService.ts';

export const orderRoutes = [
  defineRoute({
    operationId: 'listOrders',
    summary: 'List orders, newest first',
    method: 'get',
    path: '/orders',
    permission: 'sales:read',
    query: orderListQuerySchema,
    response: createPageSchema(orderHeaderSchema),
    handler: ({ transaction, query }) => listOrders(transaction, query),
  }),
  defineRoute({
    operationId: 'getOrder',
    summary: 'Get an order with its lines and the stock of its goods',
    method: 'get',
    path: '/orders/{id}',
    permission: 'sales:read',
    params: idParamsSchema,
    response: orderSchema,
    handler: ({ transaction, params }) => getOrder(transaction, params.id),
  }),
  defineManualRoute({
    operationId: 'getOrderDocument',
    summary: 'Get an order as printable HTML',
    method: 'get',
    path: '/orders/{id}/document',
    permission: 'sales:read',
    params: idParamsSchema,
    contentType: 'text/html',
    async handler({ dependencies, actor, params, response }) {
      const document = await loadOrderDocument(dependencies, actor, params.id);
      sendPage(response, renderSalesDocument(document));
    },
  }),
  defineRoute({
    operationId: 'createOrder',
    summary: 'Create a draft order from a deal or an approved quote',
    method: 'post',
    path: '/orders',
    permission: 'sales:edit',
    body: newOrderSchema,
    response: orderSchema,
    status: 201,
    handler: ({ transaction, body }) => createOrder(transaction, body),
  }),
  defineRoute({
    operationId: 'updateOrder',
    summary: 'Change a draft, or the delivery date and note of a confirmed order',
    method: 'patch',
    path: '/orders/{id}',
    permission: 'sales:edit',
    params: idParamsSchema,
    body: orderChangesSchema,
    response: orderSchema,
    handler: ({ transaction, params, body }) => changeOrder(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteOrder',
    summary: 'Delete a draft or cancelled order',
    method: 'delete',
    path: '/orders/{id}',
    permission: 'sales:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeOrder(transaction, params.id),
  }),
  defineRoute({
    operationId: 'confirmOrder',
    summary: 'Confirm a draft and reduce stock',
    method: 'post',
    path: '/orders/{id}/confirm',
    permission: 'sales:edit',
    params: idParamsSchema,
    body: orderConfirmationSchema,
    response: orderSchema,
    handler: ({ transaction, params, body }) => confirmOrder(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deliverOrder',
    summary: 'Mark a confirmed order as delivered',
    method: 'post',
    path: '/orders/{id}/deliver',
    permission: 'sales:edit',
    params: idParamsSchema,
    response: orderSchema,
    handler: ({ transaction, params }) => deliverOrder(transaction, params.id),
  }),
  defineRoute({
    operationId: 'cancelOrder',
    summary: 'Cancel an undelivered order and return its stock',
    method: 'post',
    path: '/orders/{id}/cancel',
    permission: 'sales:edit',
    params: idParamsSchema,
    response: orderSchema,
    handler: ({ transaction, params }) => cancelOrder(transaction, params.id),
  }),
];
