import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { InvoiceStatus, InvoiceStatusFilter } from '../../domain/invoices.ts';
import { getFractionDigits, roundAmount, sumAmounts } from '../../domain/money.ts';
import type {
  InvoiceFilters,
  InvoiceListItem,
  InvoiceListQuery,
  InvoiceSummary,
  InvoiceSums,
} from './schemas.ts';

export const INVOICE_TABLES = sql`
  invoices
  JOIN accounts ON accounts.id = invoices.account_id
  LEFT JOIN projects ON projects.id = invoices.project_id`;

function buildOverdueCondition(today: string): Sql {
  return sql`invoices.status = 'sent' AND invoices.due_date < ${today}`;
}

export function selectListColumns(today: string): Sql {
  return sql`
    invoices.id, invoices.account_id, accounts.name AS account_name, invoices.project_id,
    projects.name AS project_name, invoices.number, invoices.status, invoices.issue_date,
    invoices.due_date, invoices.paid_date, invoices.currency, invoices.rate_to_base,
    invoices.net, invoices.vat, invoices.total, invoices.balance,
    CASE WHEN ${buildOverdueCondition(today)} THEN ${today}::date - invoices.due_date ELSE 0 END
      AS overdue_day_count`;
}

function buildSearchCondition(search: string): Sql {
  const pattern = sql`(SELECT lower(${createSearchPattern(search)}))`;
  return sql`
    lower(invoices.number) LIKE ${pattern}
    OR invoices.account_id IN (SELECT id FROM accounts WHERE sort_name LIKE ${pattern})
    OR invoices.project_id IN (SELECT id FROM projects WHERE sort_name LIKE ${pattern})`;
}

function buildFilterCondition(filters: InvoiceFilters, today: string): Sql {
  const { status, search, accountId, projectId, issuedFrom, issuedTo, paidFrom, paidTo } = filters;
  return combineConditions([
    status === 'overdue' && buildOverdueCondition(today),
    status && status !== 'overdue' && sql`invoices.status = ${status}`,
    search && buildSearchCondition(search),
    accountId && sql`invoices.account_id = ${accountId}`,
    projectId &&
      sql`invoices.project_id = ${projectId}
        OR invoices.id IN (SELECT invoice_id FROM invoice_lines WHERE project_id = ${projectId})`,
    issuedFrom && sql`invoices.issue_date >= ${issuedFrom}`,
    issuedTo && sql`invoices.issue_date <= ${issuedTo}`,
    paidFrom && sql`invoices.paid_date >= ${paidFrom}`,
    paidTo && sql`invoices.paid_date <= ${paidTo}`,
  ]);
}

/** Newest first, by the time of sending or, for a draft, of creation. */
export async function listInvoices(
  transaction: Transaction,
  { cursor, limit, ...filters }: InvoiceListQuery,
): Promise<Page<InvoiceListItem>> {
  const rows = await transaction.queryRows<Sortable<InvoiceListItem>>(sql`
    SELECT ${selectListColumns(transaction.today)}, invoices.sort_time AS sort_key
    FROM ${INVOICE_TABLES}
    WHERE ${combineConditions([
      buildFilterCondition(filters, transaction.today),
      cursor && sql`(invoices.sort_time, invoices.id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY invoices.sort_time DESC, invoices.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listInvoicesByIds(
  transaction: Transaction,
  ids: string[],
): Promise<InvoiceListItem[]> {
  return transaction.queryRows(sql`
    SELECT ${selectListColumns(transaction.today)}
    FROM ${INVOICE_TABLES}
    WHERE invoices.id = ANY(${ids})`);
}

interface StatusGroup extends InvoiceSums {
  status: InvoiceStatus;
  isOverdue: boolean;
}

function sumGroups(
  allGroups: StatusGroup[],
  status: InvoiceStatusFilter | undefined,
  currency: string,
): InvoiceSums {
  const groups = allGroups.filter(
    group => !status || group.status === status || (status === 'overdue' && group.isOverdue),
  );
  return {
    count: groups.reduce((count, group) => count + group.count, 0),
    net: roundAmount(sumAmounts(groups.map(group => group.net)), currency),
    total: roundAmount(sumAmounts(groups.map(group => group.total)), currency),
    balance: roundAmount(sumAmounts(groups.map(group => group.balance)), currency),
  };
}

/** Sums in the base currency. Each invoice is converted and rounded before it is added. */
export async function getInvoiceSummary(
  transaction: Transaction,
  { status, ...filters }: InvoiceFilters,
): Promise<InvoiceSummary> {
  const { baseCurrency, today } = transaction;
  const fractionDigits = getFractionDigits(baseCurrency);
  const groups = await transaction.queryRows<StatusGroup>(sql`
    SELECT status, ${buildOverdueCondition(today)} AS is_overdue, count(*),
      sum(round(net * rate_to_base, ${fractionDigits})) AS net,
      sum(round(total * rate_to_base, ${fractionDigits})) AS total,
      sum(round(balance * rate_to_base, ${fractionDigits})) AS balance
    FROM invoices
    WHERE ${buildFilterCondition(filters, today)}
    GROUP BY status, is_overdue`);
  return {
    ...sumGroups(groups, status, baseCurrency),
    currency: baseCurrency,
    byStatus: {
      draft: sumGroups(groups, 'draft', baseCurrency),
      scheduled: sumGroups(groups, 'scheduled', baseCurrency),
      sent: sumGroups(groups, 'sent', baseCurrency),
      overdue: sumGroups(groups, 'overdue', baseCurrency),
      paid: sumGroups(groups, 'paid', baseCurrency),
      void: sumGroups(groups, 'void', baseCurrency),
    },
  };
}
