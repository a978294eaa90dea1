import { MAX_PAGE_SIZE } from '../../server/src/domain/limits.ts';
import type { Schemas } from '../types/api';
import { defineQuery, type Page, type QueryDefinition } from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type Payment = Schemas['Payment'];
export type NewPayment = RequestBody<'post', '/invoices/{id}/payments'>;
export type PaymentChanges = RequestBody<'patch', '/invoices/{id}/payments/{paymentId}'>;

const PAYMENT_PATH = '/invoices/{id}/payments/{paymentId}';

export function getPaymentsQuery(invoiceId: string): QueryDefinition<Page<Payment>> {
  const input = { path: { id: invoiceId }, query: { limit: MAX_PAGE_SIZE } };
  return defineQuery(createRequest('get', '/invoices/{id}/payments', input), ['payments']);
}

export function createPayment(invoiceId: string, payment: NewPayment): ApiRequest<Payment> {
  return createRequest('post', '/invoices/{id}/payments', {
    path: { id: invoiceId },
    body: payment,
  });
}

export function updatePayment(payment: Payment, changes: PaymentChanges): ApiRequest<Payment> {
  const path = { id: payment.invoiceId, paymentId: payment.id };
  return createRequest('patch', PAYMENT_PATH, { path, body: changes });
}

export function deletePayment(payment: Payment): ApiRequest {
  const path = { id: payment.invoiceId, paymentId: payment.id };
  return createRequest('delete', PAYMENT_PATH, { path });
}
