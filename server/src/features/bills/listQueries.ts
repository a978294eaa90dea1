import sql, { empty, type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import { createVisibilityCondition, SELECT_BILLS } from './queries.ts';
import type { Bill, BillFilter, BillListQuery, BillSummary } from './schemas.ts';

const IS_UNPAID = sql`bills.paid_date IS NULL`;

function createOverdueCondition({ today }: Transaction): Sql {
  return sql`${IS_UNPAID} AND bills.due_date < ${today}`;
}

function createFilterCondition(transaction: Transaction, filter: BillFilter): Sql {
  const { kind, status, from, to, projectId, submitterId, search } = filter;
  return combineConditions([
    createVisibilityCondition(transaction),
    kind && sql`bills.kind = ${kind}`,
    status === 'unpaid' && IS_UNPAID,
    status === 'overdue' && createOverdueCondition(transaction),
    status === 'paid' && sql`bills.paid_date IS NOT NULL`,
    from && sql`bills.date >= ${from}`,
    to && sql`bills.date <= ${to}`,
    submitterId && sql`bills.submitter_id = ${submitterId}`,
    projectId && sql`bills.id IN (SELECT bill_id FROM splits WHERE project_id = ${projectId})`,
    search &&
      sql`lower(bills.supplier || ' ' || bills.description)
        LIKE (SELECT lower(${createSearchPattern(search)}))`,
  ]);
}

export async function listBills(
  transaction: Transaction,
  { cursor, limit, ...filter }: BillListQuery,
): Promise<Page<Bill>> {
  const rows = await transaction.queryRows<Sortable<Bill>>(sql`
    ${SELECT_BILLS}
    WHERE ${combineConditions([
      createFilterCondition(transaction, filter),
      cursor && sql`(bills.date, bills.id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY bills.date DESC, bills.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/**
 * Each bill is converted to the base currency and rounded before it is summed.
 * With `projectId`, only that project's share of it counts.
 */
export function getBillSummary(transaction: Transaction, filter: BillFilter): Promise<BillSummary> {
  const { baseCurrency } = transaction;
  const digits = sql`${getFractionDigits(baseCurrency)}::integer`;

  const shareJoin = sql`
    CROSS JOIN LATERAL (
      SELECT sum(amount) AS amount, sum(net) AS net
      FROM splits
      WHERE bill_id = bills.id AND project_id = ${filter.projectId}) AS share`;
  const source = filter.projectId ? sql`share` : sql`bills`;

  function sumInBaseCurrency(column: Sql, condition = sql`true`): Sql {
    return sql`round(coalesce(
      sum(round(${column} * rate_to_base, ${digits})) FILTER (WHERE ${condition}), 0), ${digits})`;
  }

  return transaction.queryRow(sql`
    SELECT ${baseCurrency}::text AS currency, count(*) AS count,
      ${sumInBaseCurrency(sql`${source}.net`)} AS net,
      ${sumInBaseCurrency(sql`${source}.amount`)} AS total,
      ${sumInBaseCurrency(sql`${source}.amount`, IS_UNPAID)} AS unpaid_total,
      count(*) FILTER (WHERE ${IS_UNPAID} AND kind = 'bill') AS unpaid_bill_count,
      count(*) FILTER (WHERE ${IS_UNPAID} AND kind = 'expense') AS unreimbursed_count,
      count(*) FILTER (WHERE ${createOverdueCondition(transaction)}) AS overdue_count
    FROM bills ${filter.projectId ? shareJoin : empty}
    WHERE ${createFilterCondition(transaction, filter)}`);
}
