import type { Invoice } from '../../api/invoices';

export interface InvoiceDialogProps {
  invoice: Invoice;
  onClose(): void;
}
