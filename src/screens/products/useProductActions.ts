import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { hasErrorCode, UserFacingError } from '../../api/errors';
import { deleteProduct, updateProduct, type Product } from '../../api/products';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { Action } from '../../types/action';

export function useProductActions(product: Product, onDeleted: () => void): Action[] {
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();

  async function setArchived(archived: boolean): Promise<void> {
    await sendRequest(updateProduct(product.id, { archived }));
    showToast(archived ? 'Product archived' : 'Product restored');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${product.name}?`,
      message: 'Its stock history is deleted with it. Quotes and invoices keep their lines.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await sendRequest(deleteProduct(product.id));
    } catch (error) {
      throw hasErrorCode(error, 'record_in_use')
        ? new UserFacingError(`${product.name} is on an order, so it can only be archived.`)
        : error;
    }
    showToast('Product deleted');
    onDeleted();
  }

  return [
    product.archived
      ? { label: 'Restore', icon: ArchiveRestore, onPress: () => setArchived(false) }
      : { label: 'Archive', icon: Archive, onPress: () => setArchived(true) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
}
