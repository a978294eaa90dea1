/** Dates are work dates. Without `memberId` the list holds everyone's time. */
export interface TimeFilterParams {
  from?: string;
  to?: string;
  memberId?: string;
  projectId?: string;
  accountId?: string;
  billable?: 'true' | 'false';
  uninvoiced?: 'true' | 'false';
}

export interface TimeRoutes {
  /** Without parameters it shows the member's own week. */
  Time: TimeFilterParams | undefined;
}
