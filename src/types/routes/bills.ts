export type BillView = 'bills' | 'expenses' | 'unpaid' | 'overdue' | 'reimburse';

export interface BillListParams {
  /** `YYYY-MM`; narrows the list to the bills and expenses dated in that month. */
  month?: string;
  view?: BillView;
  projectId?: string;
  /** The row that is selected beside the list. */
  billId?: string;
}

export interface BillRoutes {
  Bills: BillListParams | undefined;
  BillDetail: { billId: string };
  BillSplits: { billId: string };
}
