export interface InvoiceEditorRoutes {
  InvoiceCreator: { accountId?: string; projectId?: string } | undefined;
  ReadyToInvoice: undefined;
  InvoiceEditor: { invoiceId: string; origin?: 'creator' };
}
