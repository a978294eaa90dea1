import { deleteInvoice, voidInvoice, type Invoice } from '../../api/invoices';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function describeConsequences({ lines }: Invoice): string {
  const entryCount = lines.reduce((count, line) => count + line.timeEntryCount, 0);
  const entries = formatCount(entryCount, 'time entry', 'time entries');
  return joinParts(
    [entryCount > 0 && `Its ${entries} can be invoiced again.`, 'This can’t be undone.'],
    ' ',
  );
}

interface InvoiceRemoval {
  confirmDeletion(): Promise<void>;
  confirmVoiding(): Promise<void>;
}

export function useInvoiceRemoval(invoice: Invoice, onDeleted: () => void): InvoiceRemoval {
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete the draft for ${invoice.accountName}?`,
      message: describeConsequences(invoice),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteInvoice(invoice.id));
      showToast('Draft deleted');
      onDeleted();
    }
  }

  async function confirmVoiding(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Void ${invoice.number}?`,
      message: `The invoice keeps its number and is no longer due. ${describeConsequences(invoice)}`,
      confirmLabel: 'Void invoice',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(voidInvoice(invoice.id));
      showToast('Invoice voided');
    }
  }

  return { confirmDeletion, confirmVoiding };
}
