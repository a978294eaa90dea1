import sql, { type Sql } from 'sql-template-tag';
import { createSearchPattern, type OptionalCondition } from '../../database/fragments.ts';
import type { DealFilter } from './schemas.ts';

/** Uses a literal for open deals, so that a prepared statement can match their partial index. */
function matchStatus(status: string): Sql {
  return status === 'open' ? sql`deals.status = 'open'` : sql`deals.status = ${status}`;
}

function matchClosedMonth(month: string): Sql {
  const firstDay = `${month}-01`;
  return sql`deals.closed_date >= ${firstDay}::date
    AND deals.closed_date < (${firstDay}::date + interval '1 month')::date`;
}

/** Matches a row of `deals` by its title or its account's name. */
export function matchDealSearch(search: string): Sql {
  const pattern = sql`(SELECT lower(${createSearchPattern(search)}))`;
  return sql`lower(deals.title) LIKE ${pattern}
    OR deals.account_id IN (SELECT id FROM accounts WHERE sort_name LIKE ${pattern})`;
}

/** The conditions on `deals` that the list and the summary share. */
export function getDealConditions(filter: DealFilter): OptionalCondition[] {
  const { ownerId, status, closedMonth } = filter;
  return [
    status && matchStatus(status),
    ownerId && sql`deals.owner_id = ${ownerId}`,
    closedMonth && matchClosedMonth(closedMonth),
  ];
}
