import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building-complex';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Invoice } from '../../api/invoices';
import type { Payment } from '../../api/payments';
import { getInvoiceTitle } from '../../components/invoices/invoiceLabels';
import type { OptionalActions } from '../../components/ui/ActionMenu';
import { useSession } from '../../context/session';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useNavigator } from '../../hooks/useNavigator';
import type { Action } from '../../types/action';
import { useInvoiceRemoval } from './useInvoiceRemoval';

export type InvoiceDialog =
  { type: 'send' } | { type: 'payment'; payment?: Payment; isRefund?: boolean };

export interface InvoiceActionOptions {
  invoice: Invoice;
  hasPayments: boolean;
  onOpenDialog(dialog: InvoiceDialog): void;
  onDeleted(): void;
}

interface InvoiceActions {
  /** The next step in the invoice's life. */
  mainAction: Action | false;
  quickAction: Action | false;
  menuActions: OptionalActions;
}

export function useInvoiceActions(options: InvoiceActionOptions): InvoiceActions {
  const { invoice, hasPayments, onOpenDialog, onDeleted } = options;
  const { can } = useSession();
  const navigator = useNavigator();
  const { print, sharePdf, shareLink } = useDocumentActions(
    `/invoices/${invoice.id}`,
    getInvoiceTitle(invoice),
  );
  const { confirmDeletion, confirmVoiding } = useInvoiceRemoval(invoice, onDeleted);
  const canEdit = can('invoices:edit');
  const canSend = can('invoices:send');
  const accountAction = {
    label: 'Open account',
    icon: Building,
    onPress: () => navigator.navigate('AccountDetail', { accountId: invoice.accountId }),
  };

  if (invoice.number === null) {
    return {
      mainAction: canSend && {
        label: 'Send',
        icon: Send,
        disabledReason: invoice.lines.length === 0 ? 'Add a line before sending.' : undefined,
        onPress: () => onOpenDialog({ type: 'send' }),
      },
      quickAction: canEdit && {
        label: 'Edit draft',
        icon: Pencil,
        onPress: () => navigator.navigate('InvoiceEditor', { invoiceId: invoice.id }),
      },
      menuActions: [
        print,
        accountAction,
        canEdit && {
          label: 'Delete draft',
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    };
  }

  const isVoid = invoice.status === 'void';
  const isRefundable = hasPayments || invoice.total.startsWith('-');
  return {
    mainAction: canEdit &&
      invoice.status === 'sent' && {
        label: 'Record payment',
        icon: Check,
        onPress: () => onOpenDialog({ type: 'payment' }),
      },
    quickAction: { ...sharePdf, icon: Share },
    menuActions: [
      print,
      canSend && !isVoid && shareLink,
      canSend &&
        !isVoid && {
          label: invoice.latestMail ? 'E-mail again' : 'Send by e-mail',
          icon: Mail,
          onPress: () => onOpenDialog({ type: 'send' }),
        },
      canEdit &&
        !isVoid &&
        isRefundable && {
          label: 'Record refund',
          icon: Undo,
          onPress: () => onOpenDialog({ type: 'payment', isRefund: true }),
        },
      accountAction,
      canSend &&
        !isVoid && {
          label: 'Void invoice',
          icon: Ban,
          isDestructive: true,
          disabledReason: hasPayments ? 'An invoice with payments can’t be voided.' : undefined,
          onPress: confirmVoiding,
        },
    ],
  };
}
