import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BillableSplit } from '../../domain/workLines.ts';
import type { InvoiceLink, WorkScope } from './queries.ts';

/** Billable splits that no invoice holds. Each belongs on an invoice in its `projectCurrency`. */
export function listUninvoicedSplits(
  transaction: Transaction,
  { accountId, projectId, until }: WorkScope,
): Promise<(BillableSplit & { projectCurrency: string })[]> {
  return transaction.queryRows(sql`
    SELECT splits.id, splits.net, bills.kind, bills.supplier, bills.description, bills.date,
      bills.currency, bills.rate_to_base, splits.project_id, projects.name AS project_name,
      projects.currency AS project_currency
    FROM projects
    JOIN splits ON splits.project_id = projects.id
    JOIN bills ON bills.id = splits.bill_id
    WHERE ${combineConditions([
      sql`splits.billable AND splits.invoice_id IS NULL`,
      sql`projects.account_id = ${accountId}`,
      projectId && sql`projects.id = ${projectId}`,
      until && sql`bills.date <= ${until}`,
    ])}
    ORDER BY projects.sort_name, projects.id, bills.date, splits.id`);
}

/** Puts splits on their lines, which locks them. Returns the number of splits. */
export function linkSplits(
  transaction: Transaction,
  invoiceId: string,
  lines: { id: string; splitId: string | null }[],
): Promise<number> {
  return transaction.execute(sql`
    UPDATE splits
    SET invoice_id = ${invoiceId}, invoice_line_id = links.line_id
    FROM unnest(${lines.map(line => line.splitId)}::uuid[], ${lines.map(line => line.id)}::uuid[])
      AS links (split_id, line_id)
    WHERE splits.id = links.split_id`);
}

/** Releases the invoice's splits, except those on `keptLineIds`. Returns the number released. */
export function unlinkSplits(
  transaction: Transaction,
  invoiceId: string,
  keptLineIds: string[],
): Promise<number> {
  return transaction.execute(sql`
    UPDATE splits
    SET invoice_id = NULL, invoice_line_id = NULL
    WHERE invoice_id = ${invoiceId} AND invoice_line_id <> ALL(${keptLineIds})`);
}

export function listSplitLinks(
  transaction: Transaction,
  splitIds: string[],
): Promise<InvoiceLink[]> {
  return transaction.queryRows(sql`SELECT id, invoice_id FROM splits WHERE id = ANY(${splitIds})`);
}

export async function clearSplitBillableFlags(
  transaction: Transaction,
  splitIds: string[],
): Promise<void> {
  await transaction.execute(sql`UPDATE splits SET billable = false WHERE id = ANY(${splitIds})`);
}
