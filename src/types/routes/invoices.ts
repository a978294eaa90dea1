import type { InvoiceStatusFilter } from '../../../server/src/domain/invoices.ts';

export interface InvoiceListParams {
  status?: InvoiceStatusFilter;
  /** `YYYY-MM`: only the invoices that became paid in this month. */
  paidMonth?: string;
  accountId?: string;
  projectId?: string;
  /** The invoice shown beside the list on a wide layout. */
  invoiceId?: string;
}

export interface InvoiceRoutes {
  Invoices: InvoiceListParams | undefined;
  InvoiceDetail: { invoiceId: string };
}
