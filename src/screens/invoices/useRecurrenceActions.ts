import Repeat from 'lucide-react-native/icons/repeat';
import { replaceRecurrenceSource, type Invoice } from '../../api/invoices';
import type { OptionalActions } from '../../components/ui/ActionMenu';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useSendRequest } from '../../hooks/useSendRequest';

export function useRecurrenceActions(invoice: Invoice, onRepeat: () => void): OptionalActions {
  const { can } = useSession();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Use this invoice from now on?',
      message: `Future drafts for ${invoice.accountName} will copy its lines and note. Their dates stay the same.`,
      confirmLabel: 'Use this invoice',
    });
    if (isConfirmed) {
      await sendRequest(replaceRecurrenceSource(invoice.id));
      showToast('Future drafts will copy this invoice');
    }
  }

  if (!can('invoices:edit') || invoice.status === 'void' || invoice.nextRun) {
    return [];
  }
  return [
    invoice.canReplaceSource
      ? { label: 'Use for future drafts', icon: Repeat, onPress: confirmReplacement }
      : { label: 'Repeat', icon: Repeat, onPress: onRepeat },
  ];
}
