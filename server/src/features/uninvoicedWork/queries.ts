import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BillableTimeEntry } from '../../domain/timeLines.ts';
import type { UnratedTimeEntry } from './schemas.ts';

export interface WorkScope {
  accountId: string;
  projectId?: string | null;
  currency: string;
  /** The last work or bill date to include. */
  until?: string;
}

export interface UninvoicedTime {
  timeEntries: BillableTimeEntry[];
  unratedTimeEntries: UnratedTimeEntry[];
  otherCurrencies: string[];
}

export interface InvoiceLink {
  id: string;
  invoiceId: string | null;
}

type UninvoicedRow = UnratedTimeEntry & { billRate: string | null; currency: string };

function hasBillRate(row: UninvoicedRow): row is UninvoicedRow & BillableTimeEntry {
  return row.billRate !== null;
}

/** Finished billable entries that no invoice holds, by project and then by start. */
export async function getUninvoicedTime(
  transaction: Transaction,
  { accountId, projectId, currency, until }: WorkScope,
): Promise<UninvoicedTime> {
  const rows = await transaction.queryRows<UninvoicedRow>(sql`
    SELECT time_entries.id, work_date, minutes, time_entries.note, time_entries.bill_rate,
      time_entries.project_id, projects.name AS project_name, projects.currency,
      task_id, tasks.title AS task_title, member_id, members.name AS member_name
    FROM projects
    JOIN time_entries ON time_entries.project_id = projects.id
    JOIN members ON members.id = time_entries.member_id
    LEFT JOIN tasks ON tasks.id = time_entries.task_id
    WHERE ${combineConditions([
      sql`billable AND invoice_id IS NULL AND ended_at IS NOT NULL AND minutes > 0`,
      sql`NOT is_invoiced_externally`,
      sql`projects.account_id = ${accountId}`,
      projectId && sql`projects.id = ${projectId}`,
      until && sql`work_date <= ${until}`,
    ])}
    ORDER BY projects.sort_name, projects.id, started_at, time_entries.id`);
  const rowsInCurrency = rows.filter(row => row.currency === currency);
  return {
    timeEntries: rowsInCurrency.filter(hasBillRate),
    unratedTimeEntries: rowsInCurrency.filter(row => !hasBillRate(row)),
    otherCurrencies: [...new Set(rows.map(row => row.currency))].filter(code => code !== currency),
  };
}

/** Puts entries on their lines, which locks them. Returns the number of entries. */
export function linkTimeEntries(
  transaction: Transaction,
  invoiceId: string,
  lines: { id: string; timeEntryIds: string[] }[],
): Promise<number> {
  const entryIds = lines.flatMap(line => line.timeEntryIds);
  const lineIds = lines.flatMap(line => line.timeEntryIds.map(() => line.id));
  return transaction.execute(sql`
    UPDATE time_entries
    SET invoice_id = ${invoiceId}, invoice_line_id = links.line_id
    FROM unnest(${entryIds}::uuid[], ${lineIds}::uuid[]) AS links (entry_id, line_id)
    WHERE time_entries.id = links.entry_id`);
}

/** Releases the invoice's entries, except those on `keptLineIds`. Returns the number released. */
export function unlinkTimeEntries(
  transaction: Transaction,
  invoiceId: string,
  keptLineIds: string[],
): Promise<number> {
  return transaction.execute(sql`
    UPDATE time_entries
    SET invoice_id = NULL, invoice_line_id = NULL
    WHERE invoice_id = ${invoiceId} AND invoice_line_id <> ALL(${keptLineIds})`);
}

export function listTimeEntryLinks(
  transaction: Transaction,
  entryIds: string[],
): Promise<InvoiceLink[]> {
  return transaction.queryRows(
    sql`SELECT id, invoice_id FROM time_entries WHERE id = ANY(${entryIds})`,
  );
}

export async function clearBillableFlags(
  transaction: Transaction,
  entryIds: string[],
): Promise<void> {
  await transaction.execute(
    sql`UPDATE time_entries SET billable = false WHERE id = ANY(${entryIds})`,
  );
}
