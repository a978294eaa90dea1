import { createGoal } from '../factories/goals.ts';

export const samples = {
  goal: ({ manager }) => createGoal(manager),
};
