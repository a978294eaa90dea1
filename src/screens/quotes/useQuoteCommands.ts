import { createInvoice } from '../../api/invoices';
import { createOrder } from '../../api/orders';
import { copyQuote, deleteQuote, submitQuote, withdrawQuote, type Quote } from '../../api/quotes';
import { useFeedback } from '../../context/feedback';
import { useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';

type CommandName =
  | 'submitForApproval'
  | 'copyToDraft'
  | 'startOrder'
  | 'startInvoice'
  | 'confirmWithdrawal'
  | 'confirmDeletion';

/** The quote's requests, each with its confirmation, toast and navigation. */
export function useQuoteCommands(
  { id: quoteId, number, accountName }: Quote,
  onDeleted: () => void,
): Record<CommandName, () => Promise<void>> {
  const { askConfirmation, showToast } = useFeedback();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();

  return {
    async submitForApproval() {
      await sendRequest(submitQuote(quoteId));
      showToast('Submitted for approval');
    },
    async copyToDraft() {
      const copy = await sendRequest(copyQuote(quoteId));
      showToast(`Copied to draft ${copy.number}`);
      navigator.push('QuoteDetail', { quoteId: copy.id });
    },
    async startOrder() {
      const order = await sendRequest(createOrder({ quoteId }));
      showToast('Draft order created');
      navigator.navigate('OrderDetail', { orderId: order.id });
    },
    async startInvoice() {
      const invoice = await sendRequest(createInvoice({ quoteId }));
      showToast('Draft invoice created');
      navigator.navigate('InvoiceDetail', { invoiceId: invoice.id });
    },
    async confirmWithdrawal() {
      const isConfirmed = await askConfirmation({
        title: `Withdraw ${number}?`,
        message: `The link tells ${accountName} that the quote is withdrawn. This can’t be undone.`,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      });
      if (isConfirmed) {
        await sendRequest(withdrawQuote(quoteId));
        showToast('Quote withdrawn');
      }
    },
    async confirmDeletion() {
      const isConfirmed = await askConfirmation({
        title: `Delete ${number}?`,
        message: 'Its cover letter and lines go with it. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await sendRequest(deleteQuote(quoteId));
        showToast('Quote deleted');
        onDeleted();
      }
    },
  };
}
