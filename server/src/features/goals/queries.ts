import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, type OptionalCondition } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import { getMonthRange } from '../../domain/periods.ts';
import { requireRow } from '../../errors.ts';
import type { Goal, GoalCopy, GoalListQuery, NewGoal, Prospect } from './schemas.ts';

const NEXT_MONTH_START = sql`(goals.start_date + interval '1 month')::date`;

// Ascending text order puts the latest month first, and within it the members by name.
const GOAL_SORT_KEY = sql`
  (date '9999-01-01' - goals.start_date) || lower(members.name) || goals.metric`;

/** Joins a goal to its prospects: open, qualified deals that can still close within its month. */
function matchProspects({ today }: Transaction): Sql {
  return sql`deals.owner_id = goals.member_id AND deals.status = 'open' AND NOT deals.is_lead
    AND ${today} < ${NEXT_MONTH_START}
    AND (deals.expected_close IS NULL OR deals.expected_close < ${NEXT_MONTH_START})`;
}

function selectGoals(transaction: Transaction, conditions: OptionalCondition[]): Sql {
  const measure = sql`CASE goals.metric WHEN 'dealsWon' THEN count(*)
    ELSE round(coalesce(sum(deals.value * deals.rate_to_base), 0),
      ${getFractionDigits(transaction.baseCurrency)}) END`;
  return sql`
    SELECT goals.id, goals.member_id, members.name AS member_name,
      to_char(goals.start_date, 'YYYY-MM') AS period, goals.metric, goals.target_value,
      (SELECT ${measure} FROM deals
       WHERE deals.owner_id = goals.member_id AND deals.status = 'won'
         AND deals.closed_date >= goals.start_date
         AND deals.closed_date < ${NEXT_MONTH_START}) AS achieved_value,
      (SELECT ${measure} FROM deals WHERE ${matchProspects(transaction)}) AS prospect_value,
      ${GOAL_SORT_KEY} AS sort_key
    FROM goals
    JOIN members ON members.id = goals.member_id
    WHERE ${combineConditions(conditions)}
    ORDER BY sort_key, goals.id`;
}

export async function listGoals(
  transaction: Transaction,
  { period, memberId, metric, cursor, limit }: GoalListQuery,
): Promise<Page<Goal>> {
  const rows = await transaction.queryRows<Sortable<Goal>>(sql`
    ${selectGoals(transaction, [
      period && sql`goals.start_date = ${getMonthRange(period).from}`,
      memberId && sql`goals.member_id = ${memberId}`,
      metric && sql`goals.metric = ${metric}`,
      cursor && sql`(${GOAL_SORT_KEY}, goals.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listGoalsByIds(transaction: Transaction, ids: string[]): Promise<Goal[]> {
  return transaction.queryRows(selectGoals(transaction, [sql`goals.id = ANY(${ids})`]));
}

export async function getGoal(transaction: Transaction, goalId: string): Promise<Goal> {
  const [goal] = await listGoalsByIds(transaction, [goalId]);
  return requireRow(goal, 'Goal', goalId);
}

/** The goal's prospects by probability-weighted value, highest first. */
export async function listProspects(
  transaction: Transaction,
  goalId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Prospect>> {
  await getGoal(transaction, goalId);
  const weightedValue = sql`deals.value * deals.rate_to_base * stages.probability`;
  const rows = await transaction.queryRows<Sortable<Prospect>>(sql`
    SELECT deals.id, deals.title, accounts.name AS account_name, stages.name AS stage_name,
      stages.probability::float AS probability, deals.expected_close, ${weightedValue} AS sort_key,
      round(deals.value * deals.rate_to_base, ${getFractionDigits(transaction.baseCurrency)})
        AS base_value
    FROM goals
    JOIN deals ON ${matchProspects(transaction)}
    JOIN stages ON stages.id = deals.stage_id
    JOIN accounts ON accounts.id = deals.account_id
    WHERE ${combineConditions([
      sql`goals.id = ${goalId}`,
      cursor && sql`(${weightedValue}, deals.id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY sort_key DESC, deals.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export async function insertGoal(
  transaction: Transaction,
  goal: NewGoal & { id: string },
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO goals (id, member_id, start_date, metric, target_value)
    VALUES (${goal.id}, ${goal.memberId}, ${getMonthRange(goal.period).from}, ${goal.metric},
      ${goal.targetValue})`);
}

export async function updateGoal(transaction: Transaction, goal: Goal): Promise<void> {
  await transaction.execute(sql`
    UPDATE goals
    SET member_id = ${goal.memberId},
      start_date = ${getMonthRange(goal.period).from},
      metric = ${goal.metric},
      target_value = ${goal.targetValue}
    WHERE id = ${goal.id}`);
}

/** Skips inactive members and goals that `toPeriod` already has. Returns the number created. */
export function copyGoals(
  transaction: Transaction,
  { fromPeriod, toPeriod }: GoalCopy,
): Promise<number> {
  return transaction.execute(sql`
    INSERT INTO goals (id, member_id, start_date, metric, target_value)
    SELECT gen_random_uuid(), member_id, ${getMonthRange(toPeriod).from}, metric, target_value
    FROM goals
    JOIN members ON members.id = goals.member_id
    WHERE start_date = ${getMonthRange(fromPeriod).from} AND members.active
    ON CONFLICT DO NOTHING`);
}

export async function deleteGoal(transaction: Transaction, goalId: string): Promise<void> {
  await getGoal(transaction, goalId);
  await transaction.execute(sql`DELETE FROM goals WHERE id = ${goalId}`);
}
