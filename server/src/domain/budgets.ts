/** The used fraction of a budget from which an active project shows a warning. */
export const NEAR_BUDGET_FRACTION = 0.85;
