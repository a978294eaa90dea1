import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { BillingType } from '../../domain/projects.ts';
import type { SplitRecord } from './schemas.ts';

/** The billing type of each project of `projectIds` that exists, by project id. */
export async function getBillingTypes(
  transaction: Transaction,
  projectIds: string[],
): Promise<Map<string, BillingType>> {
  const projects = await transaction.queryRows<{ id: string; billingType: BillingType }>(
    sql`SELECT id, billing_type FROM projects WHERE id = ANY(${projectIds})`,
  );
  return new Map(projects.map(project => [project.id, project.billingType]));
}

/** A split whose id is already stored keeps its link to an invoice. */
export async function replaceSplits(
  transaction: Transaction,
  billId: string,
  splits: SplitRecord[],
): Promise<void> {
  const rows = splits.map((split, position) => ({ ...split, position }));
  await transaction.execute(sql`
    WITH removed AS (
      DELETE FROM splits
      WHERE bill_id = ${billId} AND id <> ALL(${splits.map(split => split.id)}::uuid[]))
    INSERT INTO splits (id, bill_id, position, project_id, amount, net, billable)
    SELECT id, ${billId}, position, "projectId", amount, net, billable
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input
      (id uuid, position integer, "projectId" uuid, amount numeric, net numeric, billable boolean)
    ON CONFLICT (workspace_id, id) DO UPDATE
    SET position = excluded.position,
      amount = excluded.amount,
      net = excluded.net,
      billable = excluded.billable`);
}
