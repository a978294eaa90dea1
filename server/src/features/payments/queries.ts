import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Payment } from './schemas.ts';

const PAYMENT_COLUMNS = sql`id, invoice_id, date, amount, note`;

export async function listPayments(
  transaction: Transaction,
  invoiceId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Payment>> {
  const rows = await transaction.queryRows<Sortable<Payment>>(sql`
    SELECT ${PAYMENT_COLUMNS}, date AS sort_key
    FROM payments
    WHERE ${combineConditions([
      sql`invoice_id = ${invoiceId}`,
      cursor && sql`(date, id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY date, id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listAllPayments(transaction: Transaction, invoiceId: string): Promise<Payment[]> {
  return transaction.queryRows(
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE invoice_id = ${invoiceId}`,
  );
}

export function listPaymentsByIds(transaction: Transaction, ids: string[]): Promise<Payment[]> {
  return transaction.queryRows(sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = ANY(${ids})`);
}

export async function getPayment(
  transaction: Transaction,
  invoiceId: string,
  paymentId: string,
): Promise<Payment> {
  const payment = await transaction.queryOptionalRow<Payment>(sql`
    SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = ${paymentId} AND invoice_id = ${invoiceId}`);
  return requireRow(payment, 'Payment', paymentId);
}

export async function insertPayment(transaction: Transaction, payment: Payment): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO payments (id, invoice_id, date, amount, note, created_at)
    VALUES (${payment.id}, ${payment.invoiceId}, ${payment.date}, ${payment.amount},
      ${payment.note}, ${transaction.now})`);
}

export async function updatePayment(transaction: Transaction, payment: Payment): Promise<void> {
  await transaction.execute(sql`
    UPDATE payments
    SET date = ${payment.date}, amount = ${payment.amount}, note = ${payment.note}
    WHERE id = ${payment.id}`);
}

export async function deletePayment(transaction: Transaction, paymentId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM payments WHERE id = ${paymentId}`);
}
