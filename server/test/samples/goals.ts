import { createGoal } from '../factories/goals.ts';

export const samples = {
  // A new member each time, because a member has one goal for a month and a metric.
  goal: async ({ manager, getId }) => createGoal(manager, { memberId: await getId('member') }),
};
