import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { unscheduleInvoice, type Invoice } from '../../api/invoices';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import type { InvoiceDialog } from './InvoiceDialogs';

interface StatusNoticeProps {
  invoice: Invoice;
  onOpenDialog(dialog: InvoiceDialog): void;
}

/** What is about to happen to the invoice, or what it needs from the user. */
export function StatusNotice({ invoice, onOpenDialog }: StatusNoticeProps): ReactElement | null {
  const { id: invoiceId, status, issueDate, balance, currency, recurrenceSourceId } = invoice;
  const canSend = useSession().can('invoices:send');
  const { showToast } = useFeedback();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const amount = formatMoney(balance.replace('-', ''), currency);

  async function cancelSchedule(): Promise<void> {
    await sendRequest(unscheduleInvoice(invoiceId));
    showToast('The invoice is a draft again');
  }

  if (status === 'scheduled' && issueDate) {
    const recipients = invoice.scheduledRecipientEmails?.join(', ');
    return (
      <Notice
        tone="accent"
        icon={CalendarClock}
        title={`Sends on ${formatDate(issueDate)}`}
        message={recipients ? `To ${recipients}` : 'Issued without an e-mail'}
        actions={
          canSend && [
            { label: 'Reschedule', onPress: () => onOpenDialog({ type: 'schedule' }) },
            { label: 'Back to draft', onPress: cancelSchedule },
          ]
        }
      />
    );
  }
  if (invoice.isRateRequired) {
    return (
      <Notice
        tone="warning"
        title={`This draft needs a current ${currency} rate`}
        message="Your rate table had none when it was created."
        actions={
          canSend && [
            {
              label: 'Enter rate',
              onPress: () => navigator.navigate('InvoiceEditor', { invoiceId }),
            },
          ]
        }
      />
    );
  }
  if (status === 'draft' && recurrenceSourceId) {
    return (
      <Notice
        tone="info"
        icon={Repeat}
        title="Created by a recurring invoice"
        message="Review it, then send it."
      />
    );
  }
  if (invoice.overdueDayCount > 0) {
    return (
      <Notice
        icon={BellRing}
        title={`${amount} is overdue`}
        actions={
          canSend && [{ label: 'Send reminder', onPress: () => onOpenDialog({ type: 'reminder' }) }]
        }
      />
    );
  }
  if (status === 'paid' && balance.startsWith('-')) {
    return (
      <Notice
        tone="warning"
        icon={Undo}
        title={`You owe the customer ${amount}`}
        actions={
          canSend && [
            {
              label: 'Record refund',
              onPress: () => onOpenDialog({ type: 'payment', isRefund: true }),
            },
          ]
        }
      />
    );
  }
  return null;
}
