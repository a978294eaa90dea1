import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import type { Order } from '../../api/orders';
import type { HeaderActions } from '../../components/lines/DocumentHeader';
import { useSession } from '../../context/session';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useNavigator } from '../../hooks/useNavigator';
import { useOrderCommands } from './useOrderCommands';

export function useOrderActions(order: Order, onDeleted: () => void): HeaderActions {
  const { can } = useSession();
  const navigator = useNavigator();
  const commands = useOrderCommands(order, onDeleted);
  const { print, sharePdf } = useDocumentActions(`/orders/${order.id}`, `Order ${order.number}`);

  const canEdit = can('sales:edit');
  const edit = canEdit && {
    label: 'Edit order',
    icon: Pencil,
    onPress: () => navigator.navigate('OrderEditor', { orderId: order.id }),
  };
  const confirm = canEdit && {
    label: 'Confirm order',
    icon: Check,
    onPress: commands.confirmDraft,
  };
  const deliver = canEdit && {
    label: 'Mark delivered',
    icon: Truck,
    onPress: commands.markDelivered,
  };
  const cancel = canEdit && {
    label: 'Cancel order',
    icon: Ban,
    isDestructive: true,
    onPress: commands.requestCancellation,
  };
  const remove = canEdit && {
    label: 'Delete order',
    icon: Trash,
    isDestructive: true,
    onPress: commands.requestDeletion,
  };
  const invoice = can('invoices:edit') &&
    order.invoiceId === null && {
      label: 'Create invoice',
      icon: ReceiptText,
      onPress: commands.openNewInvoice,
    };

  const actionsByStatus: Record<Order['status'], HeaderActions> = {
    draft: {
      mainAction: confirm,
      quickAction: edit || sharePdf,
      menuActions: [print, edit && sharePdf, cancel, remove],
    },
    confirmed: {
      mainAction: deliver || invoice,
      quickAction: sharePdf,
      menuActions: [deliver && invoice, edit, print, cancel],
    },
    delivered: { mainAction: invoice, quickAction: sharePdf, menuActions: [print] },
    cancelled: { mainAction: false, quickAction: sharePdf, menuActions: [print, remove] },
  };
  return actionsByStatus[order.status];
}
