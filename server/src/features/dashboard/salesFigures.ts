import type { Transaction } from '../../database/transaction.ts';
import { MAX_PAGE_SIZE } from '../../domain/limits.ts';
import { getMonth } from '../../domain/periods.ts';
import { listGoals } from '../goals/queries.ts';
import type { Goal } from '../goals/schemas.ts';
import { getQuoteSummary, listQuotes } from '../quotes/listQueries.ts';
import type { QuoteFigures } from './schemas.ts';

const NAMED_QUOTE_COUNT = 3;

export async function listMonthGoals(transaction: Transaction): Promise<Goal[]> {
  const period = getMonth(transaction.today);
  return (await listGoals(transaction, { period, limit: MAX_PAGE_SIZE })).items;
}

export async function getQuoteFigures(transaction: Transaction): Promise<QuoteFigures> {
  const summary = await getQuoteSummary(transaction);
  const { items } = await listQuotes(transaction, { status: 'pending', limit: NAMED_QUOTE_COUNT });
  return { ...summary, pendingAccountNames: [...new Set(items.map(quote => quote.accountName))] };
}
