import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { calculateLineAmounts } from '../../domain/totals.ts';
import { bindLineArrays, LINE_COLUMNS } from '../lines/queries.ts';
import type { InvoiceLine } from './schemas.ts';

/** A line without its derived values. */
export type StoredLine = Omit<InvoiceLine, 'net' | 'vat' | 'timeEntryCount' | 'bill'>;

export async function listInvoiceLines(
  transaction: Transaction,
  invoice: { id: string; currency: string },
): Promise<InvoiceLine[]> {
  const lines = await transaction.queryRows<Omit<InvoiceLine, 'net' | 'vat'>>(sql`
    WITH linked_entries AS MATERIALIZED (
      SELECT invoice_line_id, count(*)
      FROM time_entries
      WHERE invoice_id = ${invoice.id}
      GROUP BY invoice_line_id)
    SELECT id, kind, project_id, product_id, ${LINE_COLUMNS},
      coalesce(linked_entries.count, 0) AS time_entry_count,
      (SELECT jsonb_build_object('kind', bills.kind, 'supplier', supplier, 'date', bills.date)
        FROM splits
        JOIN bills ON bills.id = splits.bill_id
        WHERE invoice_lines.kind = 'split'
          AND splits.invoice_id = ${invoice.id} AND splits.invoice_line_id = invoice_lines.id) AS bill
    FROM invoice_lines
    LEFT JOIN linked_entries ON linked_entries.invoice_line_id = invoice_lines.id
    WHERE invoice_id = ${invoice.id}
    ORDER BY position`);
  return lines.map(line => ({ ...line, ...calculateLineAmounts(line, invoice.currency) }));
}

export async function insertInvoiceLines(
  transaction: Transaction,
  invoiceId: string,
  lines: StoredLine[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO invoice_lines (invoice_id, id, kind, project_id, product_id,
      ${LINE_COLUMNS}, position)
    SELECT ${invoiceId}, *
    FROM unnest(
      ${lines.map(line => line.id)}::uuid[],
      ${lines.map(line => line.kind)}::text[],
      ${lines.map(line => line.projectId)}::uuid[],
      ${lines.map(line => line.productId)}::uuid[],
      ${bindLineArrays(lines)}) WITH ORDINALITY`);
}

export async function deleteInvoiceLines(
  transaction: Transaction,
  invoiceId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM invoice_lines WHERE invoice_id = ${invoiceId}`);
}
