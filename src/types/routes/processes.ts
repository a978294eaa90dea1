export interface ProcessRoutes {
  ProcessReport: undefined;
}
