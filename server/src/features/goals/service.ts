import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { InvalidFieldError } from '../../errors.ts';
import { getGoal, insertGoal, updateGoal } from './queries.ts';
import type { Goal, GoalChanges, NewGoal } from './schemas.ts';

function validateTarget({ metric, targetValue }: NewGoal): void {
  if (Number(targetValue) === 0) {
    throw new InvalidFieldError('targetValue', 'Expected a value above 0.');
  }
  if (metric === 'dealsWon' && !Number.isInteger(Number(targetValue))) {
    throw new InvalidFieldError('targetValue', 'Expected an integer for metric "dealsWon".');
  }
}

export async function createGoal(transaction: Transaction, fields: NewGoal): Promise<Goal> {
  validateTarget(fields);
  const id = randomUUID();
  await insertGoal(transaction, { ...fields, id });
  return getGoal(transaction, id);
}

export async function changeGoal(
  transaction: Transaction,
  goalId: string,
  changes: GoalChanges,
): Promise<Goal> {
  const goal = { ...(await getGoal(transaction, goalId)), ...changes };
  validateTarget(goal);
  await updateGoal(transaction, goal);
  return getGoal(transaction, goalId);
}
