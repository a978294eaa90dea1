export const GOAL_METRICS = ['wonValue', 'dealsWon'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];
