export interface InvoiceEditorRoutes {
  InvoiceCreator: { accountId?: string; projectId?: string } | undefined;
  InvoiceEditor: { invoiceId: string; origin?: 'creator' };
}
