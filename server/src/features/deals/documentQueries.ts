import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';

/** What was sold, for the project that a won deal becomes. */
export interface SoldScope {
  hours: string | null;
  /** Before VAT, in `currency`. */
  price: string;
  currency: string;
  rateToBase: string;
}

/** From the newest accepted quote, else the newest approved or sent one, else the deal itself. */
export function getSoldScope(transaction: Transaction, dealId: string): Promise<SoldScope> {
  return transaction.queryRow(sql`
    SELECT
      (SELECT round(sum(qty), 2)
        FROM quote_lines
        WHERE quote_id = quote.id AND unit = 'hour' AND qty > 0 AND unit_price >= 0) AS hours,
      greatest(coalesce(quote.net, deals.value), 0) AS price,
      coalesce(quote.currency, deals.currency) AS currency,
      coalesce(quote.rate_to_base, deals.rate_to_base) AS rate_to_base
    FROM deals
    LEFT JOIN LATERAL (
      SELECT id, net, currency, rate_to_base
      FROM quotes
      WHERE deal_id = deals.id
        AND status IN ('approved', 'sent')
        AND customer_response IS DISTINCT FROM 'declined'
      ORDER BY customer_response IS NULL, sequence_number DESC
      LIMIT 1) AS quote ON true
    WHERE deals.id = ${dealId}`);
}

/** Documents that bind the deal to its account. */
export function getDealCommitments(
  transaction: Transaction,
  dealId: string,
): Promise<{ hasSentQuote: boolean; hasConfirmedOrder: boolean }> {
  return transaction.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM quotes WHERE deal_id = ${dealId} AND status = 'sent') AS has_sent_quote,
      EXISTS (
        SELECT FROM orders
        WHERE deal_id = ${dealId} AND status IN ('confirmed', 'delivered')) AS has_confirmed_order`);
}

/** Returns the deal's pending and approved quotes to draft, as an edit does. */
export async function resetQuoteApprovals(transaction: Transaction, dealId: string): Promise<void> {
  await transaction.execute(sql`
    UPDATE quotes
    SET status = 'draft',
      revision = revision + 1,
      submitter_id = NULL,
      submitted_at = NULL,
      approver_id = NULL,
      reviewed_at = NULL,
      comment = NULL
    WHERE deal_id = ${dealId} AND status IN ('pending', 'approved')`);
}
