import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { deleteAccount, getAccountUsage, updateAccount, type Account } from '../../api/accounts';
import { useFeedback } from '../../context/feedback';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { Action } from '../../types/action';
import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function describeDeletion({
  contactCount,
  dealCount,
  projectCount,
}: Schemas['AccountUsage']): string {
  const dependents = joinParts(
    [
      contactCount > 0 && formatCount(contactCount, 'contact'),
      dealCount > 0 && formatCount(dealCount, 'deal'),
      projectCount > 0 && formatCount(projectCount, 'project'),
    ],
    ', ',
  );
  return joinParts([dependents && `Deleted with it: ${dependents}.`, 'This can’t be undone.'], ' ');
}

export function useAccountActions(account: Account, onDeleted: () => void): Action[] {
  const { askConfirmation, showToast } = useFeedback();
  const saveChange = useSaveChange();
  const sendRequest = useSendRequest();

  function setArchived(archived: boolean): Promise<void> {
    return saveChange(
      updateAccount(account, { archived }),
      archived ? 'Account archived' : 'Account restored',
    );
  }

  async function offerArchiving(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `${account.name} can only be archived`,
      message:
        'It has invoices, orders, sent quotes, tracked time or costs. Archiving keeps that history and hides the account from lists.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await setArchived(true);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const usage = await sendRequest(getAccountUsage(account.id));
    if (!usage.isDeletable) {
      await offerArchiving();
      return;
    }
    const isConfirmed = await askConfirmation({
      title: `Delete ${account.name}?`,
      message: describeDeletion(usage),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteAccount(account.id));
      showToast('Account deleted');
      onDeleted();
    }
  }

  return [
    account.archived
      ? { label: 'Restore', icon: ArchiveRestore, onPress: () => setArchived(false) }
      : { label: 'Archive', icon: Archive, onPress: () => setArchived(true) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
}
