import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { FixedCost, OpeningBalance, OpeningBalanceInput } from './schemas.ts';

const SELECT_FIXED_COSTS = sql`
  SELECT id, name, amount, start_date AS start, end_date AS end FROM fixed_costs`;

export function listFixedCosts(transaction: Transaction): Promise<FixedCost[]> {
  return transaction.queryRows(sql`${SELECT_FIXED_COSTS} ORDER BY amount DESC, name, id`);
}

export function listFixedCostsByIds(transaction: Transaction, ids: string[]): Promise<FixedCost[]> {
  return transaction.queryRows(sql`${SELECT_FIXED_COSTS} WHERE id = ANY(${ids})`);
}

export async function getFixedCost(transaction: Transaction, costId: string): Promise<FixedCost> {
  const [cost] = await listFixedCostsByIds(transaction, [costId]);
  return requireRow(cost, 'Fixed cost', costId);
}

export async function insertFixedCost(transaction: Transaction, cost: FixedCost): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO fixed_costs (id, name, amount, start_date, end_date)
    VALUES (${cost.id}, ${cost.name}, ${cost.amount}, ${cost.start}, ${cost.end})`);
}

export async function updateFixedCost(transaction: Transaction, cost: FixedCost): Promise<void> {
  await transaction.execute(sql`
    UPDATE fixed_costs
    SET name = ${cost.name}, amount = ${cost.amount}, start_date = ${cost.start},
      end_date = ${cost.end}
    WHERE id = ${cost.id}`);
}

export async function deleteFixedCost(transaction: Transaction, costId: string): Promise<void> {
  await getFixedCost(transaction, costId);
  await transaction.execute(sql`DELETE FROM fixed_costs WHERE id = ${costId}`);
}

/** At most one row. */
export function listOpeningBalances(transaction: Transaction): Promise<OpeningBalance[]> {
  return transaction.queryRows(sql`SELECT id, date, amount FROM opening_balances`);
}

export async function findOpeningBalance(
  transaction: Transaction,
): Promise<OpeningBalance | undefined> {
  const [openingBalance] = await listOpeningBalances(transaction);
  return openingBalance;
}

export function upsertOpeningBalance(
  transaction: Transaction,
  { date, amount }: OpeningBalanceInput,
): Promise<OpeningBalance> {
  return transaction.queryRow(sql`
    INSERT INTO opening_balances (id, date, amount)
    VALUES (gen_random_uuid(), ${date}, ${amount})
    ON CONFLICT (workspace_id) DO UPDATE SET date = excluded.date, amount = excluded.amount
    RETURNING id, date, amount`);
}
