export interface GoalRoutes {
  Goals: { month?: string } | undefined;
}
