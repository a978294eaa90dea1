import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { deleteBill, updateBill, type Bill } from '../../api/bills';
import { BILL_KIND_APPEARANCES } from '../../components/bills/billLabels';
import { hasInvoicedSplit } from '../../components/bills/splitRows';
import type { OptionalActions } from '../../components/ui/ActionMenu';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useToday } from '../../hooks/useToday';
import type { Action } from '../../types/action';

/** Why the signed-in member cannot change `bill`, or undefined when they can. */
export function useEditRestriction(bill: Bill): string | undefined {
  const { can } = useSession();
  return bill.paidDate && !can('bills:edit')
    ? 'This expense has been reimbursed. Ask finance to change it.'
    : undefined;
}

export function useBillActions(
  bill: Bill,
  onDeleted: () => void,
): { payAction: Action | false; menuActions: OptionalActions } {
  const { can } = useSession();
  const { askConfirmation } = useFeedback();
  const saveChange = useSaveChange();
  const today = useToday();
  const editRestriction = useEditRestriction(bill);
  const { label, paidLabel } = BILL_KIND_APPEARANCES[bill.kind];
  const paidText = paidLabel.toLowerCase();

  function setPaidDate(paidDate: string | null): Promise<void> {
    const message = paidDate ? `Marked as ${paidText}` : `Marked as not ${paidText}`;
    return saveChange(updateBill(bill, { fields: { paidDate } }), message);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete the ${bill.kind} from ${bill.supplier}?`,
      message: 'It also leaves the cost of its projects. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChange(deleteBill(bill), `${label} deleted`);
      onDeleted();
    }
  }

  const isPaid = bill.paidDate !== null;
  return {
    payAction: can('bills:edit') &&
      !isPaid && { label: `Mark as ${paidText}`, icon: Check, onPress: () => setPaidDate(today) },
    menuActions: [
      can('bills:edit') &&
        isPaid && {
          label: `Mark as not ${paidText}`,
          icon: Undo,
          onPress: () => setPaidDate(null),
        },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        disabledReason: hasInvoicedSplit(bill)
          ? 'A share of it is on an invoice.'
          : editRestriction,
        onPress: confirmDeletion,
      },
    ],
  };
}
