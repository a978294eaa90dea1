export interface ScheduleRoutes {
  Schedule: undefined;
}
