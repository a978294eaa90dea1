import { subDays } from 'date-fns/subDays';
import type pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { Transaction } from '../../database/transaction.ts';

const RETENTION_DAYS = {
  /** An expired invitation stays listed, so that a manager can resend it. */
  expiredInvitations: 30,
  deliveries: 30,
  readNotifications: 90,
  idempotencyKeys: 90,
  /** As long as the upload's idempotency key, whose replay returns the file's id to a device. */
  unattachedFiles: 90,
};

/** A column with a foreign key to `files.id`. Both names are quoted identifiers. */
export interface FileReference {
  tableName: string;
  columnName: string;
}

function getCutoff(transaction: Transaction, kind: keyof typeof RETENTION_DAYS): Date {
  return subDays(transaction.now, RETENTION_DAYS[kind]);
}

/** Runs on the pool, because it scans every workspace. */
export async function listWorkspaceIds(pool: pg.Pool): Promise<string[]> {
  const rows = await createQueryRunner(pool).queryRows<{ id: string }>(
    sql`SELECT id FROM workspaces`,
  );
  return rows.map(row => row.id);
}

/** Reads the system catalog, so that the files of a table added later are kept too. */
export function listFileReferences(pool: pg.Pool): Promise<FileReference[]> {
  return createQueryRunner(pool).queryRows(sql`
    SELECT conrelid::regclass::text AS table_name, quote_ident(source.attname) AS column_name
    FROM pg_constraint
    CROSS JOIN unnest(conkey, confkey) AS key_columns (source_number, target_number)
    JOIN pg_attribute source ON (source.attrelid, source.attnum) = (conrelid, source_number)
    JOIN pg_attribute target ON (target.attrelid, target.attnum) = (confrelid, target_number)
    WHERE contype = 'f' AND confrelid = 'files'::regclass AND target.attname = 'id'`);
}

/** `rate_limits` belongs to no workspace. Its `expire` column is in epoch milliseconds. */
export async function deleteExpiredRateLimits(pool: pg.Pool, now: Date): Promise<void> {
  await createQueryRunner(pool).execute(
    sql`DELETE FROM rate_limits WHERE expire < ${now.getTime()}`,
  );
}

export async function deleteExpiredRows(transaction: Transaction): Promise<void> {
  const statements = [
    sql`DELETE FROM sessions WHERE expires_at <= ${transaction.now}`,
    sql`UPDATE users SET reset_code_hash = NULL, reset_expires_at = NULL
      WHERE reset_expires_at <= ${transaction.now}`,
    sql`DELETE FROM invitations WHERE expires_at < ${getCutoff(transaction, 'expiredInvitations')}`,
    sql`DELETE FROM idempotency_keys WHERE created_at < ${getCutoff(transaction, 'idempotencyKeys')}`,
    sql`DELETE FROM deliveries WHERE created_at < ${getCutoff(transaction, 'deliveries')}`,
    sql`DELETE FROM notifications
      WHERE read AND created_at < ${getCutoff(transaction, 'readNotifications')}`,
  ];
  for (const statement of statements) {
    await transaction.execute(statement);
  }
}

/** Returns the storage keys of the deleted files. */
export async function deleteUnattachedFiles(
  transaction: Transaction,
  references: FileReference[],
): Promise<string[]> {
  const conditions = references.map(
    ({ tableName, columnName }) => sql`NOT EXISTS (
      SELECT FROM ${raw(tableName)} AS owner WHERE owner.${raw(columnName)} = files.id)`,
  );
  const rows = await transaction.queryRows<{ storageKey: string }>(sql`
    DELETE FROM files
    WHERE created_at < ${getCutoff(transaction, 'unattachedFiles')} AND ${join(conditions, ' AND ')}
    RETURNING storage_key`);
  return rows.map(row => row.storageKey);
}
