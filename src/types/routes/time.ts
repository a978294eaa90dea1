export interface TimeRoutes {
  Time: undefined;
}
