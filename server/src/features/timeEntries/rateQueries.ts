import sql, { type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { buildFilterCondition } from './filters.ts';
import type { RepriceRequest } from './schemas.ts';

/** The bill rate of new time in the project's currency. Needs `projects` and `members` in scope. */
export const CURRENT_BILL_RATE = sql`
  coalesce(projects.bill_rate, round(members.bill_rate / projects.rate_to_base, 2))`;

/** Returns the number of entries whose rates changed. */
function updateRates(
  transaction: Transaction,
  { billRate, hourlyCost }: { billRate: Sql; hourlyCost: Sql },
  condition: Sql,
): Promise<number> {
  return transaction.execute(sql`
    UPDATE time_entries AS entries
    SET bill_rate = ${billRate}, hourly_cost = ${hourlyCost}
    FROM projects, members
    WHERE projects.id = entries.project_id
      AND members.id = entries.member_id
      AND ${condition}
      AND (entries.bill_rate, entries.hourly_cost) IS DISTINCT FROM (${billRate}, ${hourlyCost})`);
}

/**
 * Gives entries without a bill rate or an hourly cost the current one. Call it after a rate is set.
 * An invoiced entry takes only the cost, since its invoice line already states a price.
 */
export async function fillMissingRates(
  transaction: Transaction,
  scope: { memberId?: string; projectId?: string },
): Promise<void> {
  const billRate = sql`
    coalesce(entries.bill_rate, CASE WHEN entries.invoice_id IS NULL THEN ${CURRENT_BILL_RATE} END)`;
  const hourlyCost = sql`coalesce(entries.hourly_cost, members.hourly_cost)`;
  const condition = sql`
    (entries.bill_rate IS NULL OR entries.hourly_cost IS NULL) AND ${buildFilterCondition(scope)}`;
  await updateRates(transaction, { billRate, hourlyCost }, condition);
}

/** Applies the current bill rate to uninvoiced time and, for one member, their current cost. */
export function repriceTimeEntries(
  transaction: Transaction,
  request: RepriceRequest,
): Promise<number> {
  const shouldUpdateCost = request.memberId && hasPermission(transaction.role, 'costs:edit');
  const hourlyCost = shouldUpdateCost
    ? sql`coalesce(members.hourly_cost, entries.hourly_cost)`
    : sql`entries.hourly_cost`;
  return updateRates(
    transaction,
    { billRate: sql`coalesce(${CURRENT_BILL_RATE}, entries.bill_rate)`, hourlyCost },
    buildFilterCondition({ ...request, uninvoiced: true }),
  );
}
