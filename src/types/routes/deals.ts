export type PipelineView = 'deals' | 'leads' | 'won' | 'lost';

export interface PipelinesParams {
  pipelineId?: string;
  /** The stage that a phone shows first. */
  stageId?: string;
  ownerId?: string;
  view?: PipelineView;
  /** `YYYY-MM`. Limits the won and lost lists; without `pipelineId` they cover every pipeline. */
  closedMonth?: string;
}

export interface DealRoutes {
  Pipelines: PipelinesParams | undefined;
  DealDetail: { dealId: string };
}
