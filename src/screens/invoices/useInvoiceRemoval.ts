import { createCreditNote } from '../../api/creditNotes';
import { deleteInvoice, voidInvoice, type Invoice } from '../../api/invoices';
import { describeLockedWork } from '../../components/invoices/invoiceLabels';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function describeConsequences({ lines, nextRun }: Invoice): string {
  const lockedWork = describeLockedWork(lines);
  return joinParts(
    [
      lockedWork && `Its ${lockedWork} can be invoiced again.`,
      nextRun && 'It stops repeating.',
      'This can’t be undone.',
    ],
    ' ',
  );
}

interface InvoiceRemoval {
  confirmDeletion(): Promise<void>;
  confirmVoiding(): Promise<void>;
  confirmWriteOff(): Promise<void>;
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

  async function confirmWriteOff(): Promise<void> {
    const balance = formatMoney(invoice.balance, invoice.currency);
    const isConfirmed = await askConfirmation({
      title: `Write off ${balance}?`,
      message: `A credit note settles ${invoice.number}. The customer isn’t e-mailed. This can’t be undone.`,
      confirmLabel: 'Write off',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(createCreditNote(invoice.id, { kind: 'write_off' }));
      showToast(`${balance} written off`);
    }
  }

  return { confirmDeletion, confirmVoiding, confirmWriteOff };
}
