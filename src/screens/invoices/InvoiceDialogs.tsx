import { useState, type ReactElement } from 'react';
import type { Invoice } from '../../api/invoices';
import type { Payment } from '../../api/payments';
import { EInvoiceDialog } from '../../components/exports/EInvoiceDialog';
import { getInvoiceTitle } from '../../components/invoices/invoiceLabels';
import { SendInvoiceDialog } from '../../components/invoices/SendInvoiceDialog';
import { CreditNoteDialog } from './CreditNoteDialog';
import { PaymentDialog } from './PaymentDialog';
import { RecurrenceDialog } from './RecurrenceDialog';
import { ReminderDialog } from './ReminderDialog';
import { ScheduleDialog } from './ScheduleDialog';

const DIALOGS_BY_TYPE = {
  send: SendInvoiceDialog,
  schedule: ScheduleDialog,
  reminder: ReminderDialog,
  recurrence: RecurrenceDialog,
  credit: CreditNoteDialog,
};

export type InvoiceDialog =
  | { type: keyof typeof DIALOGS_BY_TYPE | 'eInvoice' }
  | { type: 'payment'; payment?: Payment; isRefund?: boolean };

interface InvoiceDialogsProps {
  invoice: Invoice;
  dialog: InvoiceDialog;
  onClose(): void;
}

export function InvoiceDialogs({ dialog, onClose, ...props }: InvoiceDialogsProps): ReactElement {
  // Fixed at mount: saving refetches the invoice before the dialog closes.
  const [invoice] = useState(props.invoice);
  if (dialog.type === 'payment') {
    return (
      <PaymentDialog
        invoice={invoice}
        payment={dialog.payment}
        isRefund={dialog.isRefund}
        onClose={onClose}
      />
    );
  }
  if (dialog.type === 'eInvoice') {
    return (
      <EInvoiceDialog
        recordPath={`/invoices/${invoice.id}`}
        name={getInvoiceTitle(invoice)}
        invoice={invoice}
        onClose={onClose}
      />
    );
  }
  const Dialog = DIALOGS_BY_TYPE[dialog.type];
  return <Dialog invoice={invoice} onClose={onClose} />;
}
