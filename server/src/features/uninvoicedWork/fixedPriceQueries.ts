import Big from 'big.js';
import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount } from '../../domain/money.ts';
import type { OpenFixedPrice } from '../../domain/workLines.ts';

/** Entered lines count as instalments too. Drafts count, so two drafts never bill the same share. */
export async function listOpenFixedPrices(
  transaction: Transaction,
  { accountId, projectId }: { accountId: string; projectId?: string | null },
): Promise<OpenFixedPrice[]> {
  const prices = await transaction.queryRows<OpenFixedPrice>(sql`
    WITH account_lines AS MATERIALIZED (
      SELECT project_id, currency, rate_to_base, net
      FROM billed_lines
      WHERE account_id = ${accountId}
        AND kind IN ('manual', 'instalment') AND status <> 'void' AND NOT is_credited)
    SELECT projects.id AS project_id, projects.name AS project_name, projects.currency, fixed_price,
      fixed_price - (
        SELECT coalesce(sum(CASE
          WHEN lines.currency = projects.currency THEN lines.net
          ELSE lines.net * lines.rate_to_base / projects.rate_to_base END), 0)
        FROM account_lines AS lines
        WHERE lines.project_id = projects.id) AS remainder
    FROM projects
    WHERE ${combineConditions([
      sql`account_id = ${accountId} AND billing_type = 'fixed' AND fixed_price > 0`,
      projectId ? sql`id = ${projectId}` : sql`status <> 'archived'`,
    ])}
    ORDER BY sort_name, id`);
  return prices
    .map(price => ({ ...price, remainder: roundAmount(price.remainder, price.currency) }))
    .filter(price => new Big(price.remainder).gt(0));
}
