import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { getOrder } from '../orders/queries.ts';
import { orderSchema } from '../orders/schemas.ts';
import { getQuote } from '../quotes/queries.ts';
import { quoteSchema } from '../quotes/schemas.ts';
import { getInvoiceWithPayments, listDetails } from './queries.ts';
import { detailBatchQuerySchema, invoiceWithPaymentsSchema } from './schemas.ts';

export const documentDetailRoutes = [
  defineRoute({
    operationId: 'listInvoiceDetails',
    summary: 'Get several invoices with their lines and payments',
    method: 'get',
    path: '/invoice-details',
    permission: 'invoices:read',
    query: detailBatchQuerySchema,
    response: z.object({ items: z.array(invoiceWithPaymentsSchema) }),
    handler: ({ transaction, query: { ids } }) =>
      listDetails(transaction, { table: 'invoices', ids }, getInvoiceWithPayments),
  }),
  defineRoute({
    operationId: 'listQuoteDetails',
    summary: 'Get several quotes with their lines',
    method: 'get',
    path: '/quote-details',
    permission: 'sales:read',
    query: detailBatchQuerySchema,
    response: z.object({ items: z.array(quoteSchema) }),
    handler: ({ transaction, query: { ids } }) =>
      listDetails(transaction, { table: 'quotes', ids }, getQuote),
  }),
  defineRoute({
    operationId: 'listOrderDetails',
    summary: 'Get several orders with their lines',
    method: 'get',
    path: '/order-details',
    permission: 'sales:read',
    query: detailBatchQuerySchema,
    response: z.object({ items: z.array(orderSchema) }),
    handler: ({ transaction, query: { ids } }) =>
      listDetails(transaction, { table: 'orders', ids }, getOrder),
  }),
];
