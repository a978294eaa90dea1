import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';

/** Invoices that the forecast counts in full: scheduled ones and the drafts of recurrences. */
export const IS_PLANNED_INVOICE = sql`(
  invoices.status = 'scheduled'
  OR (invoices.status = 'draft' AND invoices.recurrence_source_id IS NOT NULL))`;

const UNPLANNED_DRAFT_IDS = sql`
  ARRAY(SELECT id FROM invoices WHERE status = 'draft' AND NOT ${IS_PLANNED_INVOICE})`;

const PLANNED_INVOICE_IDS = sql`ARRAY(SELECT id FROM invoices WHERE ${IS_PLANNED_INVOICE})`;

/** In the project's currency, multiplied by 60. */
const UNINVOICED_RATE_MINUTES = sql`
  coalesce((
    SELECT sum(minutes * bill_rate)
    FROM time_entries
    WHERE project_id = projects.id AND billable AND invoice_id IS NULL
      AND NOT is_invoiced_externally), 0)
  + coalesce(draft_time.rate_minutes, 0)`;

const SELECT_DRAFT_TIME = sql`
  SELECT project_id, sum(minutes * bill_rate) AS rate_minutes
  FROM time_entries
  WHERE invoice_id = ANY(${UNPLANNED_DRAFT_IDS})
  GROUP BY project_id`;

const SELECT_UNINVOICED_SPLITS = sql`
  SELECT splits.project_id, sum(splits.net * bills.rate_to_base) AS net
  FROM splits
  JOIN bills ON bills.id = splits.bill_id
  WHERE splits.billable
    AND (splits.invoice_id IS NULL OR splits.invoice_id = ANY(${UNPLANNED_DRAFT_IDS}))
  GROUP BY splits.project_id`;

const SELECT_PLANNED_LINES = sql`
  SELECT project_id, sum(net * rate_to_base) AS net
  FROM billed_lines
  WHERE invoice_id = ANY(${PLANNED_INVOICE_IDS})
  GROUP BY project_id`;

/** A line in the project's currency reduces the price by its own amount, whatever its rate. */
const FIXED_PRICE_REMAINDER = sql`
  CASE WHEN projects.billing_type = 'fixed' THEN
    greatest(0, projects.fixed_price * projects.rate_to_base - (
      SELECT coalesce(sum(lines.net * CASE
        WHEN lines.currency = projects.currency THEN projects.rate_to_base
        ELSE lines.rate_to_base END), 0)
      FROM billed_lines AS lines
      WHERE lines.project_id = projects.id
        AND lines.kind IN ('manual', 'instalment')
        AND NOT lines.is_credited
        AND (lines.status IN ('sent', 'paid') OR lines.invoice_id = ANY(${PLANNED_INVOICE_IDS}))))
  ELSE 0 END`;

/**
 * What is still to invoice, one row per customer project, before VAT and in the base currency.
 * `time_net`, `split_net` and `fixed_price_net` include work on ordinary drafts. `planned_net` is
 * what planned invoices hold. `net` is the sum of the four.
 */
export function selectUninvoicedByProject({ baseCurrency }: Actor): Sql {
  const fractionDigits = getFractionDigits(baseCurrency);
  return sql`
    SELECT projects.id AS project_id, amounts.*,
      time_net + split_net + fixed_price_net + planned_net AS net
    FROM projects
    LEFT JOIN (${SELECT_DRAFT_TIME}) AS draft_time ON draft_time.project_id = projects.id
    LEFT JOIN (${SELECT_UNINVOICED_SPLITS}) AS open_splits ON open_splits.project_id = projects.id
    LEFT JOIN (${SELECT_PLANNED_LINES}) AS planned_lines ON planned_lines.project_id = projects.id
    CROSS JOIN LATERAL (
      SELECT
        round((${UNINVOICED_RATE_MINUTES}) * projects.rate_to_base / 60, ${fractionDigits})
          AS time_net,
        round(coalesce(open_splits.net, 0), ${fractionDigits}) AS split_net,
        round(${FIXED_PRICE_REMAINDER}, ${fractionDigits}) AS fixed_price_net,
        round(coalesce(planned_lines.net, 0), ${fractionDigits}) AS planned_net
      -- Prevents inlining, which would run the subqueries again for the net column.
      OFFSET 0
    ) AS amounts
    WHERE projects.account_id IS NOT NULL`;
}
