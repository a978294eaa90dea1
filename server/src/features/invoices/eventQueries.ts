import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { InvoiceEvent } from './schemas.ts';

export async function insertInvoiceEvent(
  transaction: Transaction,
  invoiceId: string,
  type: InvoiceEvent['type'],
  details: { amount?: string; timeEntryCount?: number; splitCount?: number } = {},
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO invoice_events (invoice_id, type, member_id, amount, time_entry_count, split_count,
      created_at)
    VALUES (${invoiceId}, ${type}, ${transaction.memberId}, ${details.amount},
      ${details.timeEntryCount}, ${details.splitCount}, ${transaction.now})`);
}

/** Newest first. */
export function listInvoiceEvents(
  transaction: Transaction,
  invoiceId: string,
): Promise<InvoiceEvent[]> {
  return transaction.queryRows(sql`
    SELECT invoice_events.id, type, members.name AS member_name, amount, time_entry_count,
      split_count, invoice_events.created_at
    FROM invoice_events
    LEFT JOIN members ON members.id = invoice_events.member_id
    WHERE invoice_id = ${invoiceId}
    ORDER BY invoice_events.id DESC`);
}
