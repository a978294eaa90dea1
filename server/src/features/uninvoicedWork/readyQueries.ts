import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount } from '../../domain/money.ts';
import type { ReadyAccount } from './schemas.ts';

/** One row per account and currency with rated time or splits to invoice, by account name. */
export async function listReadyAccounts(
  transaction: Transaction,
  until: string | undefined,
): Promise<ReadyAccount[]> {
  const rows = await transaction.queryRows<ReadyAccount>(sql`
    WITH project_work AS (
      SELECT project_id, min(work_date) AS oldest_date, sum(minutes) AS minutes, 0 AS split_count,
        sum(minutes * bill_rate) / 60 AS net
      FROM time_entries
      WHERE ${combineConditions([
        sql`billable AND invoice_id IS NULL AND ended_at IS NOT NULL AND minutes > 0`,
        sql`NOT is_invoiced_externally`,
        sql`bill_rate IS NOT NULL`,
        until && sql`work_date <= ${until}`,
      ])}
      GROUP BY project_id
      UNION ALL
      SELECT splits.project_id, min(bills.date), 0, count(*),
        sum(CASE
          WHEN bills.currency = projects.currency THEN splits.net
          ELSE splits.net * bills.rate_to_base / projects.rate_to_base END)
      FROM splits
      JOIN bills ON bills.id = splits.bill_id
      JOIN projects ON projects.id = splits.project_id
      WHERE ${combineConditions([
        sql`splits.billable AND splits.invoice_id IS NULL`,
        until && sql`bills.date <= ${until}`,
      ])}
      GROUP BY splits.project_id)
    SELECT accounts.id AS account_id, accounts.name AS account_name, projects.currency,
      min(oldest_date) AS oldest_date, sum(minutes)::bigint AS minutes,
      sum(split_count)::bigint AS split_count, sum(net) AS net,
      sum(net * projects.rate_to_base) AS base_net
    FROM project_work
    JOIN projects ON projects.id = project_work.project_id
    JOIN accounts ON accounts.id = projects.account_id
    GROUP BY accounts.id, accounts.name, accounts.sort_name, projects.currency
    ORDER BY accounts.sort_name, accounts.id, projects.currency`);
  return rows.map(row => ({
    ...row,
    net: roundAmount(row.net, row.currency),
    baseNet: roundAmount(row.baseNet, transaction.baseCurrency),
  }));
}
