import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { normalizeAmount } from '../../amounts.ts';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { updateInvoiceBalance } from '../invoices/balanceQueries.ts';
import { insertInvoiceEvent } from '../invoices/eventQueries.ts';
import { getInvoiceHeader, type InvoiceHeader } from '../invoices/queries.ts';
import {
  deletePayment,
  getPayment,
  insertPayment,
  listAllPayments,
  updatePayment,
} from './queries.ts';
import type { NewPayment, Payment, PaymentChanges } from './schemas.ts';

/** What could still be refunded if the payment `excludedPaymentId` did not exist. */
async function getRefundableAmount(
  transaction: Transaction,
  invoice: InvoiceHeader,
  excludedPaymentId: string,
): Promise<Big> {
  const payments = await listAllPayments(transaction, invoice.id);
  const otherPayments = payments.filter(other => other.id !== excludedPaymentId);
  const receivedAmount = sumAmounts(otherPayments.map(other => other.amount));
  // A negative total is owed to the customer, so it is refundable without any payment.
  return receivedAmount.minus(new Big(invoice.total).lt(0) ? invoice.total : 0);
}

async function validateAmount(
  transaction: Transaction,
  invoice: InvoiceHeader,
  payment: Payment,
): Promise<void> {
  const refundableAmount = await getRefundableAmount(transaction, invoice, payment.id);
  if (refundableAmount.plus(payment.amount).lt(0)) {
    const limit = roundAmount(refundableAmount.neg(), invoice.currency);
    throw new InvalidFieldError(
      'amount',
      `Expected at least ${limit}: refunds must not exceed payments.`,
    );
  }
}

export async function recordPayment(
  transaction: Transaction,
  invoiceId: string,
  request: NewPayment,
): Promise<Payment> {
  const invoice = await getInvoiceHeader(transaction, invoiceId);
  requireStatus('Invoice', invoice, ['sent', 'paid']);
  const payment: Payment = {
    id: request.id ?? randomUUID(),
    invoiceId,
    date: request.date ?? transaction.today,
    amount: normalizeAmount(request.amount, invoice.currency),
    note: request.note ?? '',
  };
  await validateAmount(transaction, invoice, payment);

  await insertPayment(transaction, payment);
  await updateInvoiceBalance(transaction, invoice);
  await insertInvoiceEvent(transaction, invoiceId, 'payment_recorded', payment);
  return payment;
}

export async function changePayment(
  transaction: Transaction,
  invoiceId: string,
  paymentId: string,
  changes: PaymentChanges,
): Promise<Payment> {
  const invoice = await getInvoiceHeader(transaction, invoiceId);
  const merged = { ...(await getPayment(transaction, invoiceId, paymentId)), ...changes };
  const payment = { ...merged, amount: normalizeAmount(merged.amount, invoice.currency) };
  await validateAmount(transaction, invoice, payment);

  await updatePayment(transaction, payment);
  await updateInvoiceBalance(transaction, invoice);
  await insertInvoiceEvent(transaction, invoiceId, 'payment_changed', payment);
  return payment;
}

export async function removePayment(
  transaction: Transaction,
  invoiceId: string,
  paymentId: string,
): Promise<void> {
  const invoice = await getInvoiceHeader(transaction, invoiceId);
  const payment = await getPayment(transaction, invoiceId, paymentId);
  if ((await getRefundableAmount(transaction, invoice, paymentId)).lt(0)) {
    throw new ApiError(
      'record_in_use',
      `Payment ${paymentId} has been refunded; delete the refund first.`,
    );
  }

  await deletePayment(transaction, paymentId);
  await updateInvoiceBalance(transaction, invoice);
  await insertInvoiceEvent(transaction, invoiceId, 'payment_deleted', payment);
}
