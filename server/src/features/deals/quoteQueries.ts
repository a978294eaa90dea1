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

export function getSoldScope(transaction: Transaction, dealId: string): Promise<SoldScope> {
  return transaction.queryRow(sql`
    SELECT NULL AS hours, value AS price, currency, rate_to_base
    FROM deals
    WHERE id = ${dealId}`);
}
