import Big from 'big.js';
import sql, { type Sql } from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { selectVersion } from '../../documents/version.ts';
import type { InvoiceStatus, InvoiceStatusFilter } from '../../domain/invoices.ts';
import { getFractionDigits, roundAmount, sumAmounts } from '../../domain/money.ts';
import { sumCreditNotes } from '../creditNotes/queries.ts';
import { buildFilterCondition, buildOverdueCondition } from './filters.ts';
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

export function selectListColumns(today: string): Sql {
  return sql`
    invoices.id, invoices.account_id, accounts.name AS account_name, invoices.project_id,
    projects.name AS project_name, invoices.number, invoices.status, invoices.issue_date,
    invoices.due_date, invoices.paid_date, invoices.currency, invoices.rate_to_base,
    invoices.net, invoices.vat, invoices.total, invoices.balance, invoices.credited_total,
    invoices.quote_id, invoices.order_id, ${selectVersion('invoices')},
    invoices.is_credited, invoices.recurrence, invoices.next_run,
    CASE WHEN ${buildOverdueCondition(today)} THEN ${today}::date - invoices.due_date ELSE 0 END
      AS overdue_day_count`;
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

const NO_CREDIT_NOTES = { count: 0, net: '0', total: '0' };

interface StatusGroup extends InvoiceSums {
  status: InvoiceStatus;
  isOverdue: boolean;
  isRecurring: boolean;
}

function sumGroups(
  allGroups: StatusGroup[],
  status: InvoiceStatusFilter | undefined,
  currency: string,
): InvoiceSums {
  const groups = allGroups.filter(
    group =>
      !status ||
      group.status === status ||
      (status === 'overdue' && group.isOverdue) ||
      (status === 'recurring' && group.isRecurring),
  );
  return {
    count: groups.reduce((count, group) => count + group.count, 0),
    net: roundAmount(sumAmounts(groups.map(group => group.net)), currency),
    total: roundAmount(sumAmounts(groups.map(group => group.total)), currency),
    balance: roundAmount(sumAmounts(groups.map(group => group.balance)), currency),
  };
}

/**
 * Sums in the base currency. Each invoice is converted and rounded before it is added.
 * With `paidFrom` or `paidTo`, `net` and `total` are the revenue of that period.
 */
export async function getInvoiceSummary(
  transaction: Transaction,
  { status, ...filters }: InvoiceFilters,
): Promise<InvoiceSummary> {
  const { baseCurrency, today } = transaction;
  const fractionDigits = getFractionDigits(baseCurrency);
  const groups = await transaction.queryRows<StatusGroup>(sql`
    SELECT status, ${buildOverdueCondition(today)} AS is_overdue,
      next_run IS NOT NULL AS is_recurring, count(*),
      sum(round(net * rate_to_base, ${fractionDigits})) AS net,
      sum(round(total * rate_to_base, ${fractionDigits})) AS total,
      sum(round(balance * rate_to_base, ${fractionDigits})) AS balance
    FROM invoices
    WHERE ${buildFilterCondition(filters, today)}
    GROUP BY status, is_overdue, is_recurring`);
  const sums = sumGroups(groups, status, baseCurrency);
  const credits =
    filters.paidFrom || filters.paidTo
      ? await sumCreditNotes(transaction, { ...filters, status })
      : NO_CREDIT_NOTES;
  return {
    ...sums,
    net: roundAmount(new Big(sums.net).minus(credits.net), baseCurrency),
    total: roundAmount(new Big(sums.total).minus(credits.total), baseCurrency),
    creditNoteCount: credits.count,
    currency: baseCurrency,
    byStatus: {
      draft: sumGroups(groups, 'draft', baseCurrency),
      scheduled: sumGroups(groups, 'scheduled', baseCurrency),
      sent: sumGroups(groups, 'sent', baseCurrency),
      overdue: sumGroups(groups, 'overdue', baseCurrency),
      paid: sumGroups(groups, 'paid', baseCurrency),
      void: sumGroups(groups, 'void', baseCurrency),
      recurring: sumGroups(groups, 'recurring', baseCurrency),
    },
  };
}
