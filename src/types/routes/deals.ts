export interface DealRoutes {
  Pipelines: undefined;
  DealDetail: { dealId: string };
}
