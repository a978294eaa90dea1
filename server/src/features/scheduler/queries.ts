import type pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { createQueryRunner } from '../../database/queryRunner.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getPermittedRoles } from '../../domain/permissions.ts';

function buildDueCondition(date: string): Sql {
  return sql`next_run <= ${date} OR (status = 'scheduled' AND issue_date <= ${date})`;
}

/** Runs on the pool, because it scans every workspace. */
export async function listDueWorkspaceIds(pool: pg.Pool, date: string): Promise<string[]> {
  const rows = await createQueryRunner(pool).queryRows<{ workspaceId: string }>(
    sql`SELECT DISTINCT workspace_id FROM invoices WHERE ${buildDueCondition(date)}`,
  );
  return rows.map(row => row.workspaceId);
}

/** By issue date, so that a late pass numbers scheduled invoices in date order. */
export async function listDueInvoiceIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    SELECT id
    FROM invoices
    WHERE ${buildDueCondition(transaction.today)}
    ORDER BY issue_date, created_at, id`);
  return rows.map(row => row.id);
}

export async function listInvoiceSenderIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(
    sql`SELECT id FROM members WHERE role = ANY(${getPermittedRoles('invoices:send')})`,
  );
  return rows.map(row => row.id);
}
