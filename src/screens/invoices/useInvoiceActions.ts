import Big from 'big.js';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import FileCode from 'lucide-react-native/icons/file-code';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Invoice } from '../../api/invoices';
import { getInvoiceTitle, hasCreditNotes } from '../../components/invoices/invoiceLabels';
import type { HeaderActions } from '../../components/lines/DocumentHeader';
import { useSession } from '../../context/session';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useNavigator } from '../../hooks/useNavigator';
import type { InvoiceDialog } from './InvoiceDialogs';
import { useInvoiceRemoval } from './useInvoiceRemoval';
import { useRecurrenceActions } from './useRecurrenceActions';

export interface InvoiceActionOptions {
  invoice: Invoice;
  hasPayments: boolean;
  onOpenDialog(dialog: InvoiceDialog): void;
  onDeleted(): void;
}

function describeVoidObstacle(invoice: Invoice, hasPayments: boolean): string | undefined {
  if (hasPayments) {
    return 'An invoice with payments can’t be voided.';
  }
  return hasCreditNotes(invoice) ? 'An invoice with a credit note can’t be voided.' : undefined;
}

export function useInvoiceActions(options: InvoiceActionOptions): HeaderActions {
  const { invoice, hasPayments, onOpenDialog, onDeleted } = options;
  const { can } = useSession();
  const navigator = useNavigator();
  const { print, sharePdf, shareLink } = useDocumentActions(
    `/invoices/${invoice.id}`,
    getInvoiceTitle(invoice),
  );
  const { confirmDeletion, confirmVoiding, confirmWriteOff } = useInvoiceRemoval(
    invoice,
    onDeleted,
  );
  const recurrenceActions = useRecurrenceActions(invoice, () =>
    onOpenDialog({ type: 'recurrence' }),
  );
  const canEdit = can('invoices:edit');
  const canSend = can('invoices:send');
  const accountAction = {
    label: 'Open account',
    icon: Building,
    onPress: () => navigator.navigate('AccountDetail', { accountId: invoice.accountId }),
  };

  if (invoice.number === null) {
    const isDraft = invoice.status === 'draft';
    const disabledReason = invoice.lines.length === 0 ? 'Add a line before sending.' : undefined;
    return {
      mainAction: canSend && {
        label: isDraft ? 'Send' : 'Send now',
        icon: Send,
        disabledReason,
        onPress: () => onOpenDialog({ type: 'send' }),
      },
      quickAction: canEdit &&
        isDraft && {
          label: 'Edit draft',
          icon: Pencil,
          onPress: () => navigator.navigate('InvoiceEditor', { invoiceId: invoice.id }),
        },
      menuActions: [
        canSend &&
          isDraft && {
            label: 'Schedule',
            icon: CalendarClock,
            disabledReason,
            onPress: () => onOpenDialog({ type: 'schedule' }),
          },
        ...recurrenceActions,
        print,
        accountAction,
        canEdit &&
          isDraft && {
            label: 'Delete draft',
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
      ],
    };
  }

  const isVoid = invoice.status === 'void';
  const isOpen = invoice.status === 'sent';
  const isCreditable = !isVoid && new Big(invoice.total).gt(invoice.creditedTotal);
  const isRefundable = hasPayments || invoice.total.startsWith('-');
  return {
    mainAction: canEdit &&
      isOpen && {
        label: 'Record payment',
        icon: Check,
        onPress: () => onOpenDialog({ type: 'payment' }),
      },
    quickAction: { ...sharePdf, icon: Share },
    menuActions: [
      print,
      canSend && !isVoid && shareLink,
      !isVoid && {
        label: 'E-invoice',
        icon: FileCode,
        onPress: () => onOpenDialog({ type: 'eInvoice' }),
      },
      canSend &&
        !isVoid && {
          label: invoice.latestMail ? 'E-mail again' : 'Send by e-mail',
          icon: Mail,
          onPress: () => onOpenDialog({ type: 'send' }),
        },
      canSend &&
        isOpen && {
          label: 'Send reminder',
          icon: BellRing,
          onPress: () => onOpenDialog({ type: 'reminder' }),
        },
      ...recurrenceActions,
      canSend &&
        isCreditable && {
          label: 'Issue credit note',
          icon: FileMinus,
          onPress: () => onOpenDialog({ type: 'credit' }),
        },
      canSend && isOpen && { label: 'Write off balance', icon: Eraser, onPress: confirmWriteOff },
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
          disabledReason: describeVoidObstacle(invoice, hasPayments),
          onPress: confirmVoiding,
        },
    ],
  };
}
