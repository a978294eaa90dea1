import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount } from '../../domain/money.ts';
import { InvalidFieldError } from '../../errors.ts';
import { requireDateOrder } from '../../rules.ts';
import { getFixedCost, insertFixedCost, updateFixedCost, upsertOpeningBalance } from './queries.ts';
import type {
  FixedCost,
  FixedCostChanges,
  NewFixedCost,
  OpeningBalance,
  OpeningBalanceInput,
} from './schemas.ts';

function normalizeFixedCost(cost: FixedCost, currency: string): FixedCost {
  requireDateOrder(cost, 'start', 'end');
  return { ...cost, amount: roundAmount(cost.amount, currency) };
}

export async function createFixedCost(
  transaction: Transaction,
  input: NewFixedCost,
): Promise<FixedCost> {
  const defaults = { id: randomUUID(), start: transaction.today, end: null };
  const cost = normalizeFixedCost({ ...defaults, ...input }, transaction.baseCurrency);
  await insertFixedCost(transaction, cost);
  return cost;
}

export async function changeFixedCost(
  transaction: Transaction,
  costId: string,
  changes: FixedCostChanges,
): Promise<FixedCost> {
  const storedCost = await getFixedCost(transaction, costId);
  const cost = normalizeFixedCost({ ...storedCost, ...changes }, transaction.baseCurrency);
  await updateFixedCost(transaction, cost);
  return cost;
}

export function setOpeningBalance(
  transaction: Transaction,
  { date, amount }: OpeningBalanceInput,
): Promise<OpeningBalance> {
  const { today, baseCurrency } = transaction;
  if (date > today) {
    throw new InvalidFieldError('date', `Expected a date on or before today (${today}).`);
  }
  return upsertOpeningBalance(transaction, { date, amount: roundAmount(amount, baseCurrency) });
}
