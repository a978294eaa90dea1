import sql, { raw, type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { DocumentLine } from '../../documents/salesDocument.ts';
import { calculateLineAmounts } from '../../domain/totals.ts';
import { requireRow } from '../../errors.ts';
import type { VatDefaults } from './rules.ts';
import type { LineRecord, ProductLine } from './schemas.ts';

/** A table with the columns of `LineRecord`, `position` and a reference to its document. */
export interface LineTable {
  table: string;
  parentColumn: string;
}

/** The columns of `DocumentLine`, which every table of lines has. */
export const LINE_COLUMNS = sql`description, qty, unit, unit_price, vat_pct, vat_exemption_reason`;

/** One array for each of `LINE_COLUMNS`, in that order, as arguments of `unnest`. */
export function bindLineArrays(lines: readonly DocumentLine[]): Sql {
  return sql`
    ${lines.map(line => line.description)}::text[],
    ${lines.map(line => line.qty)}::numeric[],
    ${lines.map(line => line.unit)}::text[],
    ${lines.map(line => line.unitPrice)}::numeric[],
    ${lines.map(line => line.vatPct)}::numeric[],
    ${lines.map(line => line.vatExemptionReason)}::text[]`;
}

/** The account's VAT, else the workspace's. */
export async function getVatDefaults(
  transaction: Transaction,
  accountId: string,
): Promise<VatDefaults> {
  const defaults = await transaction.queryOptionalRow<VatDefaults>(sql`
    SELECT coalesce(accounts.default_vat_pct, workspaces.default_vat_pct) AS vat_pct,
      accounts.vat_exemption_reason
    FROM accounts
    JOIN workspaces ON workspaces.id = accounts.workspace_id
    WHERE accounts.id = ${accountId}`);
  return requireRow(defaults, 'Account', accountId);
}

export async function listLines(
  transaction: Transaction,
  { table, parentColumn }: LineTable,
  document: { id: string; currency: string },
): Promise<ProductLine[]> {
  const lines = await transaction.queryRows<LineRecord>(sql`
    SELECT id, product_id, ${LINE_COLUMNS}
    FROM ${raw(table)}
    WHERE ${raw(parentColumn)} = ${document.id}
    ORDER BY position`);
  return lines.map(line => ({ ...line, ...calculateLineAmounts(line, document.currency) }));
}

/** The table's foreign key turns an unknown `productId` into a 404. */
export async function replaceLines(
  transaction: Transaction,
  { table, parentColumn }: LineTable,
  documentId: string,
  lines: readonly LineRecord[],
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM ${raw(table)} WHERE ${raw(parentColumn)} = ${documentId}`,
  );
  await transaction.execute(sql`
    INSERT INTO ${raw(table)} (${raw(parentColumn)}, id, product_id, ${LINE_COLUMNS}, position)
    SELECT ${documentId}, *
    FROM unnest(
      ${lines.map(line => line.id)}::uuid[],
      ${lines.map(line => line.productId)}::uuid[],
      ${bindLineArrays(lines)}) WITH ORDINALITY`);
}
