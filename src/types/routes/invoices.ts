export interface InvoiceRoutes {
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
}
