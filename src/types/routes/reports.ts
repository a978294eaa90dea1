import type { ReportName } from '../../../server/src/domain/reports.ts';

export interface ReportParams {
  name: ReportName;
  /** Without them the report shows its default period. */
  from?: string;
  to?: string;
  /** Limits the rows to those of one bar, such as a `YYYY-MM` month. */
  barKey?: string;
}

export interface ReportRoutes {
  Reports: undefined;
  Report: ReportParams;
  CashPlan: undefined;
}
