export interface ProcessRoutes {
  ProcessReport: { templateId?: string } | undefined;
}
