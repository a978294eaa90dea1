export const BILLING_TYPES = ['hourly', 'fixed', 'retainer', 'internal'] as const;
export type BillingType = (typeof BILLING_TYPES)[number];

export const PROJECT_STATUSES = ['active', 'done', 'archived'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

/** Whether two optional `YYYY-MM-DD` dates are in order. */
export function isValidDateRange(start?: string | null, end?: string | null): boolean {
  return !start || !end || start <= end;
}
