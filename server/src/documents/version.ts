import { raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';

export const versionSchema = z
  .int()
  .describe('Changes with every change of the document, also of its lines alone.');

/** The version that the change feed last recorded for the selected row of `table`. */
export function selectVersion(table: 'invoices' | 'quotes' | 'orders'): Sql {
  return raw(`coalesce((
    SELECT version FROM sync_changes
    WHERE table_name = '${table}' AND row_id = ${table}.id), 0) AS version`);
}
