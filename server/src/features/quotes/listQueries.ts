import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { selectVersion } from '../../documents/version.ts';
import { getFractionDigits } from '../../domain/money.ts';
import { matchDealSearch } from '../deals/filters.ts';
import type { QuoteListItem, QuoteListQuery, QuoteSummary } from './schemas.ts';

export const QUOTE_TABLES = sql`quotes
  JOIN deals ON deals.id = quotes.deal_id
  JOIN accounts ON accounts.id = deals.account_id`;

export const LIST_COLUMNS = sql`
  quotes.id, quotes.number, quotes.deal_id, deals.title AS deal_title, deals.account_id,
  accounts.name AS account_name, quotes.status, quotes.revision, quotes.customer_response,
  quotes.valid_until, quotes.submitter_id, quotes.submitted_at, quotes.currency,
  quotes.rate_to_base, quotes.net, quotes.vat, quotes.total, ${selectVersion('quotes')},
  (SELECT name FROM members WHERE id = quotes.submitter_id) AS submitter_name`;

function matchSearch(search: string): Sql {
  return sql`quotes.number ILIKE ${createSearchPattern(search)}
    OR quotes.deal_id IN (SELECT id FROM deals WHERE ${matchDealSearch(search)})`;
}

function matchOpen(today: string): Sql {
  return sql`(
    quotes.status = 'sent' AND quotes.customer_response IS NULL AND quotes.valid_until >= ${today})`;
}

export async function listQuotes(
  transaction: Transaction,
  { status, customerResponse, open, dealId, accountId, search, cursor, limit }: QuoteListQuery,
): Promise<Page<QuoteListItem>> {
  const rows = await transaction.queryRows<Sortable<QuoteListItem>>(sql`
    SELECT ${LIST_COLUMNS}, quotes.sequence_number AS sort_key
    FROM ${QUOTE_TABLES}
    WHERE ${combineConditions([
      status && sql`quotes.status = ${status}`,
      customerResponse && sql`quotes.customer_response = ${customerResponse}`,
      open !== undefined && sql`${matchOpen(transaction.today)} = ${open}`,
      dealId && sql`quotes.deal_id = ${dealId}`,
      accountId && sql`deals.account_id = ${accountId}`,
      search && matchSearch(search),
      cursor && sql`quotes.sequence_number < ${cursor.sortKey}`,
    ])}
    ORDER BY quotes.sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listQuotesByIds(transaction: Transaction, ids: string[]): Promise<QuoteListItem[]> {
  return transaction.queryRows(
    sql`SELECT ${LIST_COLUMNS} FROM ${QUOTE_TABLES} WHERE quotes.id = ANY(${ids})`,
  );
}

export function getQuoteSummary(transaction: Transaction): Promise<QuoteSummary> {
  const digits = sql`${getFractionDigits(transaction.baseCurrency)}::integer`;
  return transaction.queryRow(sql`
    SELECT count(*) FILTER (WHERE status = 'pending') AS pending_count,
      count(*) FILTER (WHERE status = 'rejected') AS rejected_count,
      count(*) FILTER (WHERE status = 'approved') AS approved_count,
      count(*) FILTER (WHERE status = 'sent') AS open_count,
      round(coalesce(sum(net * rate_to_base) FILTER (WHERE status = 'sent'), 0), ${digits})
        AS open_net
    FROM quotes
    WHERE status IN ('pending', 'rejected', 'approved') OR ${matchOpen(transaction.today)}`);
}
