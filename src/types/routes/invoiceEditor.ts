export interface InvoiceEditorRoutes {
  InvoiceCreator: { accountId?: string; projectId?: string } | undefined;
  ReadyToInvoice: { until?: string };
  InvoiceEditor: { invoiceId: string; origin?: 'creator' };
}
