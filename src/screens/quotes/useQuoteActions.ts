import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import {
  EDITABLE_STATUSES,
  getQuoteState,
  isQuoteBillable,
  UNAPPROVED_STATUSES,
  type QuoteState,
} from '../../../server/src/domain/quotes.ts';
import { describeFailureCode } from '../../api/errorMessages';
import { getInvoiceListQuery } from '../../api/invoices';
import { getOrderListQuery } from '../../api/orders';
import type { Quote } from '../../api/quotes';
import type { HeaderActions } from '../../components/lines/DocumentHeader';
import { getQuoteTitle } from '../../components/quotes/quoteLabels';
import { useSession } from '../../context/session';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { Action } from '../../types/action';
import { useQuoteCommands } from './useQuoteCommands';

export type QuoteDialog = 'send' | 'preview' | 'response';

export interface QuoteActionOptions {
  quote: Quote;
  onOpenDialog(dialog: QuoteDialog): void;
  onDeleted(): void;
}

function describeObstacle({ status, lines, validUntil }: Quote, today: string): string | undefined {
  if (status === 'pending') {
    return describeFailureCode('approval_required');
  }
  if (lines.length === 0) {
    return 'Add a line first.';
  }
  return validUntil < today ? 'The validity date has passed. Edit the quote first.' : undefined;
}

export function useQuoteActions(options: QuoteActionOptions): HeaderActions {
  const { quote, onOpenDialog, onDeleted } = options;
  const { can } = useSession();
  const navigator = useNavigator();
  const today = useToday();
  const commands = useQuoteCommands(quote, onDeleted);
  const { print, sharePdf, shareLink } = useDocumentActions(
    `/quotes/${quote.id}`,
    getQuoteTitle(quote),
  );
  const state = getQuoteState(quote, today);
  const canEdit = can('sales:edit');
  const isEditable = canEdit && EDITABLE_STATUSES.includes(quote.status);
  const isBillable = isQuoteBillable(quote);
  const orders = usePagedQuery(getOrderListQuery({ quoteId: quote.id }), { enabled: isBillable });
  const existingOrder = orders.data?.find(({ status }) => status !== 'cancelled');
  const invoices = usePagedQuery(getInvoiceListQuery({ quoteId: quote.id }), {
    enabled: isBillable,
  });
  const existingInvoice = invoices.data?.find(
    invoice => invoice.quoteId === quote.id && invoice.status !== 'void',
  );
  const disabledReason = describeObstacle(quote, today);
  const outputRestriction = UNAPPROVED_STATUSES.includes(quote.status) && {
    disabledReason: 'Needs approval first',
  };

  const submit = {
    label: 'Submit for approval',
    icon: FileCheck,
    disabledReason,
    onPress: commands.submitForApproval,
  };
  const send = { label: 'Send', icon: Send, disabledReason, onPress: () => onOpenDialog('send') };
  const copy = { label: 'Copy to new draft', icon: Copy, onPress: commands.copyToDraft };
  const order = existingOrder
    ? {
        label: 'Open order',
        icon: Package,
        onPress: () => navigator.navigate('OrderDetail', { orderId: existingOrder.id }),
      }
    : { label: 'Create order', icon: Package, onPress: commands.startOrder };
  const mainActionsByState: Record<QuoteState, Action | false> = {
    draft: submit,
    rejected: submit,
    // An approver's next step is the review panel.
    pending: !can('quotes:approve') && send,
    approved: send,
    sent: shareLink,
    accepted: order,
    declined: copy,
    expired: copy,
    withdrawn: copy,
  };
  const mainAction = canEdit && mainActionsByState[state];

  const menuActions = [
    { label: 'Preview', icon: Eye, onPress: () => onOpenDialog('preview') },
    { ...print, ...outputRestriction },
    { ...sharePdf, ...outputRestriction },
    canEdit &&
      state === 'sent' && {
        label: quote.mailStatus ? 'E-mail again' : 'Send by e-mail',
        icon: Mail,
        onPress: () => onOpenDialog('send'),
      },
    canEdit &&
      (state === 'sent' || state === 'expired') && {
        label: 'Record answer',
        icon: MessageSquare,
        onPress: () => onOpenDialog('response'),
      },
    canEdit && isBillable && order,
    existingInvoice && {
      label: 'Open invoice',
      icon: ReceiptText,
      onPress: () => navigator.navigate('InvoiceDetail', { invoiceId: existingInvoice.id }),
    },
    can('invoices:edit') &&
      isBillable && {
        label: existingInvoice ? 'Create another invoice' : 'Create invoice',
        icon: ReceiptText,
        onPress: commands.startInvoice,
      },
    canEdit && copy,
    {
      label: 'Open deal',
      icon: Handshake,
      onPress: () => navigator.navigate('DealDetail', { dealId: quote.dealId }),
    },
    canEdit &&
      quote.status === 'sent' && {
        label: 'Withdraw',
        icon: Ban,
        isDestructive: true,
        onPress: commands.confirmWithdrawal,
      },
    isEditable && {
      label: 'Delete quote',
      icon: Trash,
      isDestructive: true,
      onPress: commands.confirmDeletion,
    },
  ];

  return {
    mainAction,
    quickAction: isEditable && {
      label: 'Edit quote',
      icon: Pencil,
      onPress: () => navigator.navigate('QuoteEditor', { quoteId: quote.id }),
    },
    menuActions: menuActions.filter(action => action !== mainAction),
  };
}
