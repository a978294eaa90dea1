export interface GoalRoutes {
  Goals: { month?: string; goalId?: string } | undefined;
}
