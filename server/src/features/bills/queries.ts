import sql, { type Sql } from 'sql-template-tag';
import type { Actor, Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { requireRow } from '../../errors.ts';
import type { FileOwner } from '../../feature.ts';
import type { Bill, BillRecord } from './schemas.ts';

export const SELECT_BILLS = sql`
  SELECT bills.id, bills.kind, bills.submitter_id, bills.supplier, bills.description, bills.date,
    bills.due_date, bills.paid_date, bills.currency, bills.rate_to_base, bills.amount,
    bills.vat_pct, bills.net, bills.receipt_file_id, bills.date AS sort_key,
    '/files/' || files.id AS receipt_url, files.name AS receipt_name,
    files.content_type AS receipt_content_type,
    (SELECT name FROM members WHERE id = bills.submitter_id) AS submitter_name,
    (SELECT coalesce(json_agg(json_build_object('id', splits.id, 'projectId', splits.project_id,
          'projectName', projects.name, 'accountName', accounts.name,
          'amount', splits.amount::text, 'net', splits.net::text, 'billable', splits.billable,
          'invoiceId', splits.invoice_id) ORDER BY splits.position), '[]')
      FROM splits
      LEFT JOIN projects ON projects.id = splits.project_id
      LEFT JOIN accounts ON accounts.id = projects.account_id
      WHERE splits.bill_id = bills.id) AS splits
  FROM bills
  LEFT JOIN files ON files.id = bills.receipt_file_id`;

/** A role without `bills:edit` reads only the member's own expenses. */
export function createVisibilityCondition({ role, memberId }: Actor): Sql {
  return hasPermission(role, 'bills:edit')
    ? sql`true`
    : sql`bills.kind = 'expense' AND bills.submitter_id = ${memberId}`;
}

export const receiptFileOwner: FileOwner = {
  selectReadableFileIds: actor =>
    sql`SELECT receipt_file_id FROM bills WHERE ${createVisibilityCondition(actor)}`,
};

export function listBillsByIds(transaction: Transaction, ids: string[]): Promise<Bill[]> {
  return transaction.queryRows(sql`
    ${SELECT_BILLS}
    WHERE bills.id = ANY(${ids}) AND ${createVisibilityCondition(transaction)}`);
}

export async function getBill(transaction: Transaction, billId: string): Promise<Bill> {
  const [bill] = await listBillsByIds(transaction, [billId]);
  return requireRow(bill, 'Bill', billId);
}

export async function insertBill(transaction: Transaction, bill: BillRecord): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO bills (id, kind, submitter_id, supplier, description, date, due_date, paid_date,
      currency, rate_to_base, amount, vat_pct, net, receipt_file_id, created_at)
    VALUES (${bill.id}, ${bill.kind}, ${bill.submitterId}, ${bill.supplier}, ${bill.description},
      ${bill.date}, ${bill.dueDate}, ${bill.paidDate}, ${bill.currency}, ${bill.rateToBase},
      ${bill.amount}, ${bill.vatPct}, ${bill.net}, ${bill.receiptFileId}, ${transaction.now})`);
}

export async function updateBill(transaction: Transaction, bill: BillRecord): Promise<void> {
  await transaction.execute(sql`
    UPDATE bills
    SET kind = ${bill.kind},
      submitter_id = ${bill.submitterId},
      supplier = ${bill.supplier},
      description = ${bill.description},
      date = ${bill.date},
      due_date = ${bill.dueDate},
      paid_date = ${bill.paidDate},
      currency = ${bill.currency},
      rate_to_base = ${bill.rateToBase},
      amount = ${bill.amount},
      vat_pct = ${bill.vatPct},
      net = ${bill.net},
      receipt_file_id = ${bill.receiptFileId}
    WHERE id = ${bill.id}`);
}

export async function deleteBill(transaction: Transaction, billId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM bills WHERE id = ${billId}`);
}
