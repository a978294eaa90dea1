export interface ReportRoutes {
  Reports: undefined;
}
