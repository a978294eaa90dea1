import sql, { type Sql } from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { CardTable } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import { getDealConditions, matchDealSearch } from './filters.ts';
import type { Deal, DealListQuery, DealRecord } from './schemas.ts';

export const DEAL_CARDS: CardTable = { table: 'deals', groupColumn: 'stage_id' };

const RECORD_COLUMNS = sql`
  deals.id, deals.account_id, deals.stage_id, deals.position AS order, deals.owner_id, deals.title,
  deals.note, deals.value, deals.currency, deals.rate_to_base, deals.is_lead, deals.status,
  deals.lost_reason, deals.expected_close, deals.closed_date, deals.project_id`;

function selectDeals(sortKey = sql`deals.position`): Sql {
  return sql`
    SELECT ${RECORD_COLUMNS}, ${sortKey} AS sort_key, deals.updated_at, deals.updated_by_id,
      stages.pipeline_id, stages.name AS stage_name,
      (SELECT name FROM accounts WHERE id = deals.account_id) AS account_name,
      (SELECT name FROM members WHERE id = deals.owner_id) AS owner_name,
      (SELECT name FROM members WHERE id = deals.updated_by_id) AS updated_by_name,
      next_activity.type AS next_activity_type, next_activity.due_at AS next_activity_due_at
    FROM deals
    JOIN stages ON stages.id = deals.stage_id
    LEFT JOIN LATERAL (
      SELECT type, due_at
      FROM activities
      WHERE deal_id = deals.id AND NOT done
      ORDER BY due_at
      LIMIT 1) AS next_activity ON true`;
}

interface ListOrder {
  sortKey: Sql;
  orderBy: Sql;
  afterCursor: Sql | undefined;
}

/** A stage's deals are in card order; any other list has the newest first. */
function getListOrder({ stageId, cursor }: DealListQuery): ListOrder {
  if (stageId) {
    return {
      sortKey: sql`deals.position`,
      orderBy: sql`deals.position, deals.id`,
      afterCursor: cursor && sql`(deals.position, deals.id) > (${cursor.sortKey}, ${cursor.id})`,
    };
  }
  return {
    sortKey: sql`deals.sort_time::text`,
    orderBy: sql`deals.sort_time DESC, deals.id DESC`,
    afterCursor: cursor && sql`(deals.sort_time, deals.id) < (${cursor.sortKey}, ${cursor.id})`,
  };
}

export async function listDeals(
  transaction: Transaction,
  query: DealListQuery,
): Promise<Page<Deal>> {
  const { search, accountId, pipelineId, stageId, isLead, limit } = query;
  const { sortKey, orderBy, afterCursor } = getListOrder(query);
  const rows = await transaction.queryRows<Sortable<Deal>>(sql`
    ${selectDeals(sortKey)}
    WHERE ${combineConditions([
      ...getDealConditions(query),
      accountId && sql`deals.account_id = ${accountId}`,
      pipelineId && sql`stages.pipeline_id = ${pipelineId}`,
      stageId && sql`deals.stage_id = ${stageId}`,
      isLead !== undefined && sql`deals.is_lead = ${isLead}`,
      search && matchDealSearch(search),
      afterCursor,
    ])}
    ORDER BY ${orderBy}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listDealsByIds(transaction: Transaction, ids: string[]): Promise<Deal[]> {
  return transaction.queryRows(sql`${selectDeals()} WHERE deals.id = ANY(${ids})`);
}

export async function getDeal(transaction: Transaction, dealId: string): Promise<Deal> {
  const deal = await transaction.queryOptionalRow<Deal>(
    sql`${selectDeals()} WHERE deals.id = ${dealId}`,
  );
  return requireRow(deal, 'Deal', dealId);
}

/** Cheaper than `getDeal`. For business rules. */
export async function getDealRecord(transaction: Transaction, dealId: string): Promise<DealRecord> {
  const deal = await transaction.queryOptionalRow<DealRecord>(
    sql`SELECT ${RECORD_COLUMNS} FROM deals WHERE id = ${dealId}`,
  );
  return requireRow(deal, 'Deal', dealId);
}

export async function insertDeal(transaction: Transaction, deal: DealRecord): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO deals (id, account_id, stage_id, position, owner_id, title, note, value, currency,
      rate_to_base, is_lead, expected_close, created_at)
    VALUES (${deal.id}, ${deal.accountId}, ${deal.stageId}, ${deal.order}, ${deal.ownerId},
      ${deal.title}, ${deal.note}, ${deal.value}, ${deal.currency}, ${deal.rateToBase},
      ${deal.isLead}, ${deal.expectedClose}, ${transaction.now})`);
}

export async function updateDeal(transaction: Transaction, deal: DealRecord): Promise<void> {
  await transaction.execute(sql`
    UPDATE deals
    SET account_id = ${deal.accountId},
      stage_id = ${deal.stageId},
      position = ${deal.order},
      owner_id = ${deal.ownerId},
      title = ${deal.title},
      note = ${deal.note},
      value = ${deal.value},
      currency = ${deal.currency},
      rate_to_base = ${deal.rateToBase},
      is_lead = ${deal.isLead},
      status = ${deal.status},
      lost_reason = ${deal.lostReason},
      expected_close = ${deal.expectedClose},
      closed_date = ${deal.closedDate},
      project_id = ${deal.projectId},
      updated_at = ${transaction.now},
      updated_by_id = ${transaction.memberId}
    WHERE id = ${deal.id}`);
}

export async function deleteDeal(transaction: Transaction, dealId: string): Promise<void> {
  await getDealRecord(transaction, dealId);
  await transaction.execute(sql`DELETE FROM deals WHERE id = ${dealId}`);
}
