import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getInvoiceHeader } from '../invoices/queries.ts';
import { getPayment, listPayments } from './queries.ts';
import {
  newPaymentSchema,
  paymentChangesSchema,
  paymentListQuerySchema,
  paymentParamsSchema,
  paymentSchema,
} from './schemas.ts';
import { changePayment, removePayment, recordPayment } from './service.ts';

export const paymentRoutes = [
  defineRoute({
    operationId: 'listPayments',
    summary: "List an invoice's payments by date",
    method: 'get',
    path: '/invoices/{id}/payments',
    permission: 'invoices:read',
    params: idParamsSchema,
    query: paymentListQuerySchema,
    response: createPageSchema(paymentSchema),
    async handler({ transaction, params, query }) {
      const invoice = await getInvoiceHeader(transaction, params.id);
      return listPayments(transaction, invoice.id, query);
    },
  }),
  defineRoute({
    operationId: 'getPayment',
    summary: 'Get a payment',
    method: 'get',
    path: '/invoices/{id}/payments/{paymentId}',
    permission: 'invoices:read',
    params: paymentParamsSchema,
    response: paymentSchema,
    handler: ({ transaction, params }) => getPayment(transaction, params.id, params.paymentId),
  }),
  defineRoute({
    operationId: 'createPayment',
    summary: 'Record a payment or a refund',
    method: 'post',
    path: '/invoices/{id}/payments',
    permission: 'invoices:edit',
    params: idParamsSchema,
    body: newPaymentSchema,
    response: paymentSchema,
    status: 201,
    handler: ({ transaction, params, body }) => recordPayment(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'updatePayment',
    summary: 'Change a payment',
    method: 'patch',
    path: '/invoices/{id}/payments/{paymentId}',
    permission: 'invoices:edit',
    params: paymentParamsSchema,
    body: paymentChangesSchema,
    response: paymentSchema,
    handler: ({ transaction, params, body }) =>
      changePayment(transaction, params.id, params.paymentId, body),
  }),
  defineRoute({
    operationId: 'deletePayment',
    summary: 'Delete a payment',
    method: 'delete',
    path: '/invoices/{id}/payments/{paymentId}',
    permission: 'invoices:edit',
    params: paymentParamsSchema,
    handler: ({ transaction, params }) => removePayment(transaction, params.id, params.paymentId),
  }),
];
