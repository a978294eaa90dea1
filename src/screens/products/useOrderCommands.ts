import { hasErrorCode, UserFacingError } from '../../api/errors';
import { createInvoice } from '../../api/invoices';
import {
  cancelOrder,
  confirmOrder,
  deleteOrder,
  deliverOrder,
  getOrderQuery,
  type Order,
} from '../../api/orders';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';
import { describeShortages } from './shortageText';

type OrderCommands = Record<
  'confirmDraft' | 'markDelivered' | 'requestCancellation' | 'requestDeletion' | 'openNewInvoice',
  () => Promise<void>
>;

export function useOrderCommands(order: Order, onDeleted: () => void): OrderCommands {
  const { id, number } = order;
  const { can } = useSession();
  const { askConfirmation, showToast } = useFeedback();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();

  async function confirmDespiteShortage(): Promise<void> {
    if (!can('stock:allowNegative')) {
      throw new UserFacingError('Not enough in stock. Only a manager can confirm this order.');
    }
    // The stock on the screen may be older than the refusal.
    const currentOrder = await sendRequest(getOrderQuery(id).request);
    const isConfirmed = await askConfirmation({
      title: 'Take stock below zero?',
      message: describeShortages(currentOrder),
      confirmLabel: 'Confirm anyway',
    });
    if (isConfirmed) {
      await sendRequest(confirmOrder(id, true));
      showToast('Order confirmed');
    }
  }

  async function confirmDraft(): Promise<void> {
    try {
      await sendRequest(confirmOrder(id, false));
      showToast('Order confirmed');
    } catch (error) {
      if (hasErrorCode(error, 'invalid_input')) {
        throw new UserFacingError('An order needs at least one line, and whole numbers of goods.');
      }
      if (!hasErrorCode(error, 'insufficient_stock')) {
        throw error;
      }
      await confirmDespiteShortage();
    }
  }

  async function markDelivered(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Mark ${number} as delivered?`,
      message: 'A delivered order can no longer be changed or cancelled.',
      confirmLabel: 'Mark delivered',
    });
    if (isConfirmed) {
      await sendRequest(deliverOrder(id));
      showToast('Order delivered');
    }
  }

  async function requestCancellation(): Promise<void> {
    const returnsStock = order.status === 'confirmed' && order.goods.length > 0;
    const isConfirmed = await askConfirmation({
      title: `Cancel ${number}?`,
      message: joinParts(
        [
          returnsStock && 'Its goods go back into stock.',
          order.invoiceId && 'Its invoice stays; void or credit it separately.',
          'This can’t be undone.',
        ],
        ' ',
      ),
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(cancelOrder(id));
      showToast('Order cancelled');
    }
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${number}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteOrder(id));
      showToast('Order deleted');
      onDeleted();
    }
  }

  async function openNewInvoice(): Promise<void> {
    const invoice = await sendRequest(createInvoice({ orderId: id }));
    navigator.navigate('InvoiceDetail', { invoiceId: invoice.id });
  }

  return { confirmDraft, markDelivered, requestCancellation, requestDeletion, openNewInvoice };
}
