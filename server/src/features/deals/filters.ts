import sql, { type Sql } from 'sql-template-tag';
import type { OptionalCondition } from '../../database/fragments.ts';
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

/** The conditions on `deals` that the list and the summary share. */
export function getDealConditions(filter: DealFilter): OptionalCondition[] {
  const { ownerId, status, closedMonth } = filter;
  return [
    status && matchStatus(status),
    ownerId && sql`deals.owner_id = ${ownerId}`,
    closedMonth && matchClosedMonth(closedMonth),
  ];
}
