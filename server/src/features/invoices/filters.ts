import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import type { InvoiceStatusFilter } from '../../domain/invoices.ts';
import type { InvoiceFilters } from './schemas.ts';

export function buildOverdueCondition(today: string): Sql {
  return sql`invoices.status = 'sent' AND invoices.due_date < ${today}`;
}

function buildSearchCondition(search: string): Sql {
  const pattern = sql`(SELECT lower(${createSearchPattern(search)}))`;
  return sql`
    lower(invoices.number) LIKE ${pattern}
    OR invoices.account_id IN (SELECT id FROM accounts WHERE sort_name LIKE ${pattern})
    OR invoices.project_id IN (SELECT id FROM projects WHERE sort_name LIKE ${pattern})`;
}

function buildStatusCondition(status: InvoiceStatusFilter, today: string): Sql {
  switch (status) {
    case 'overdue':
      return buildOverdueCondition(today);
    case 'recurring':
      return sql`invoices.next_run IS NOT NULL`;
    default:
      return sql`invoices.status = ${status}`;
  }
}

export function buildFilterCondition(filters: InvoiceFilters, today: string): Sql {
  const { status, search, accountId, projectId, issuedFrom, issuedTo, paidFrom, paidTo } = filters;
  return combineConditions([
    status && buildStatusCondition(status, today),
    search && buildSearchCondition(search),
    accountId && sql`invoices.account_id = ${accountId}`,
    projectId &&
      sql`invoices.project_id = ${projectId}
        OR invoices.id IN (SELECT invoice_id FROM invoice_lines WHERE project_id = ${projectId})`,
    filters.quoteId && sql`invoices.quote_id = ${filters.quoteId}`,
    filters.orderId && sql`invoices.order_id = ${filters.orderId}`,
    issuedFrom && sql`invoices.issue_date >= ${issuedFrom}`,
    issuedTo && sql`invoices.issue_date <= ${issuedTo}`,
    paidFrom && sql`invoices.paid_date >= ${paidFrom}`,
    paidTo && sql`invoices.paid_date <= ${paidTo}`,
  ]);
}
