import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';
import { iterateRows } from '../../database/cursor.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { FileRow } from '../files/schemas.ts';

/** Credentials and the server's own bookkeeping. Add every new table that holds a secret. */
const EXCLUDED_TABLES = [
  'api_keys',
  'board_link_tokens',
  'idempotency_keys',
  'invoice_links',
  'project_time_totals',
  'quote_links',
  'sessions',
  'sync_changes',
];

const EXCLUDED_COLUMN_PATTERN =
  'hash|secret|token|password|url|^reset_|^storage_key$|^workspace_id$';

export interface ArchivedTable {
  name: string;
  columns: { name: string; isNumeric: boolean }[];
}

export interface TableRow {
  cells: (string | null)[];
}

export type ArchivedFile = Pick<FileRow, 'id' | 'name' | 'storageKey'>;

/** Read from the catalog, so that a new feature's tables are archived without a change here. */
export function listArchivedTables(transaction: Transaction): Promise<ArchivedTable[]> {
  return transaction.queryRows(sql`
    SELECT relname AS name,
      json_agg(
        json_build_object('name', attname, 'isNumeric', typcategory = 'N') ORDER BY attnum
      ) AS columns
    FROM pg_class
    JOIN pg_attribute ON attrelid = pg_class.oid
    JOIN pg_type ON pg_type.oid = atttypid
    WHERE relnamespace = 'public'::regnamespace AND relrowsecurity
      AND relname <> ALL(${EXCLUDED_TABLES})
      AND attnum > 0 AND NOT attisdropped AND attname !~ ${EXCLUDED_COLUMN_PATTERN}
    GROUP BY relname
    ORDER BY relname`);
}

/** Cells pass through JSON, which spells instants in ISO 8601 and arrays as JSON. */
export function iterateTableRows(
  transaction: Transaction,
  table: ArchivedTable,
): AsyncGenerator<TableRow> {
  const cells = table.columns.map(
    column => sql`to_jsonb(${raw(pg.escapeIdentifier(column.name))}) #>> '{}'`,
  );
  return iterateRows(
    transaction,
    sql`SELECT json_build_array(${join(cells)}) AS cells
      FROM ${raw(pg.escapeIdentifier(table.name))}`,
  );
}

export function iterateFiles(transaction: Transaction): AsyncGenerator<ArchivedFile> {
  return iterateRows(transaction, sql`SELECT id, name, storage_key FROM files`);
}
