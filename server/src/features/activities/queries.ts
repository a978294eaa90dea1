import sql, { type Sql } from 'sql-template-tag';
import {
  combineConditions,
  createSearchPattern,
  selectIfPermitted,
  type OptionalCondition,
} from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Actor, Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { requireRow } from '../../errors.ts';
import type { Activity, ActivityListQuery, ActivityRecord } from './schemas.ts';

// 1e11 seconds exceeds twice every supported due time, so all done activities follow the open ones.
const SORT_KEYS: Record<ActivityListQuery['sort'], Sql> = {
  dueAt: sql`activities.due_at`,
  openFirst: sql`CASE WHEN activities.done THEN 1e11 - extract(epoch FROM activities.due_at)
    ELSE extract(epoch FROM activities.due_at) END`,
};

/** The activities that match `conditions` and that `actor` may read. */
function selectActivities(
  actor: Actor,
  conditions: OptionalCondition[],
  sortKey = SORT_KEYS.dueAt,
): Sql {
  const readsAll = hasPermission(actor.role, 'activities:editAll');
  return sql`
    SELECT activities.id, activities.type, activities.title, activities.note, activities.due_at,
      activities.done, activities.owner_id, members.name AS owner_name, activities.deal_id,
      accounts.id AS account_id, accounts.name AS account_name, ${sortKey} AS sort_key
      ${selectIfPermitted(actor.role, 'sales:read', sql`deals.title AS deal_title`)}
    FROM activities
    JOIN members ON members.id = activities.owner_id
    LEFT JOIN deals ON deals.id = activities.deal_id
    -- CASE, because row-level security keeps a condition with coalesce from using an index.
    LEFT JOIN accounts ON accounts.id =
      CASE WHEN deals.id IS NULL THEN activities.account_id ELSE deals.account_id END
    WHERE ${combineConditions([
      !readsAll && sql`activities.owner_id = ${actor.memberId}`,
      ...conditions,
    ])}`;
}

function matchSearch(search: string): Sql {
  const pattern = createSearchPattern(search);
  return sql`activities.title ILIKE ${pattern} OR activities.note ILIKE ${pattern}
    OR accounts.name ILIKE ${pattern}`;
}

export async function listActivities(
  transaction: Transaction,
  query: ActivityListQuery,
): Promise<Page<Activity>> {
  const { ownerId, dealId, accountId, type, done, dueFrom, dueBefore, search, cursor } = query;
  const sortKey = SORT_KEYS[query.sort];
  const conditions = [
    ownerId && sql`activities.owner_id = ${ownerId}`,
    dealId && sql`activities.deal_id = ${dealId}`,
    accountId &&
      sql`activities.account_id = ${accountId}
        OR activities.deal_id = ANY(ARRAY(SELECT id FROM deals WHERE account_id = ${accountId}))`,
    type && sql`activities.type = ${type}`,
    done !== undefined && (done ? sql`activities.done` : sql`NOT activities.done`),
    dueFrom && sql`activities.due_at >= ${dueFrom}`,
    dueBefore && sql`activities.due_at < ${dueBefore}`,
    search && matchSearch(search),
    cursor && sql`(${sortKey}, activities.id) > (${cursor.sortKey}, ${cursor.id})`,
  ] satisfies OptionalCondition[];
  const rows = await transaction.queryRows<Sortable<Activity>>(sql`
    ${selectActivities(transaction, conditions, sortKey)}
    ORDER BY sort_key, activities.id
    LIMIT ${query.limit + 1}`);
  return createPage(rows, query.limit);
}

export function listActivitiesByIds(transaction: Transaction, ids: string[]): Promise<Activity[]> {
  return transaction.queryRows(selectActivities(transaction, [sql`activities.id = ANY(${ids})`]));
}

export async function getActivity(transaction: Transaction, activityId: string): Promise<Activity> {
  const activity = await transaction.queryOptionalRow<Activity>(
    selectActivities(transaction, [sql`activities.id = ${activityId}`]),
  );
  return requireRow(activity, 'Activity', activityId);
}

export async function insertActivity(
  transaction: Transaction,
  activity: ActivityRecord,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO activities (id, deal_id, account_id, owner_id, type, title, note, due_at, done,
      created_at)
    VALUES (${activity.id}, ${activity.dealId}, ${activity.dealId ? null : activity.accountId},
      ${activity.ownerId}, ${activity.type}, ${activity.title}, ${activity.note}, ${activity.dueAt},
      ${activity.done}, ${transaction.now})`);
}

export async function updateActivity(
  transaction: Transaction,
  activity: ActivityRecord,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE activities
    SET deal_id = ${activity.dealId},
      account_id = ${activity.dealId ? null : activity.accountId},
      owner_id = ${activity.ownerId},
      type = ${activity.type},
      title = ${activity.title},
      note = ${activity.note},
      due_at = ${activity.dueAt},
      done = ${activity.done}
    WHERE id = ${activity.id}`);
}

export async function deleteActivity(transaction: Transaction, activityId: string): Promise<void> {
  await getActivity(transaction, activityId);
  await transaction.execute(sql`DELETE FROM activities WHERE id = ${activityId}`);
}
