import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';

export interface SyncChange {
  tableName: string;
  rowId: string;
  version: number;
}

export interface SyncPosition {
  /** Differs after a restore and after a role change; versions of another epoch mean nothing. */
  epoch: string;
  version: number;
}

export function getLatestPosition(transaction: Transaction): Promise<SyncPosition> {
  // A physical restore changes the timeline, a logical one the cluster id or the table's OID.
  return transaction.queryRow(sql`
    SELECT
      left(md5(concat_ws(':',
        (pg_control_system()).system_identifier,
        (pg_control_checkpoint()).timeline_id,
        'sync_changes'::regclass::oid,
        ${transaction.workspaceId}::text,
        ${transaction.role}::text)), 12) AS epoch,
      coalesce((SELECT version FROM sync_changes ORDER BY version DESC LIMIT 1), 0) AS version`);
}

export function encodeSyncCursor({ epoch, version }: SyncPosition): string {
  return `${epoch}.${version}`;
}

export function listChanges(
  transaction: Transaction,
  afterVersion: number,
  limit: number,
): Promise<SyncChange[]> {
  return transaction.queryRows(sql`
    SELECT table_name, row_id, version
    FROM sync_changes
    WHERE version > ${afterVersion}
    ORDER BY version
    LIMIT ${limit}`);
}
