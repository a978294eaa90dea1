import Receipt from 'lucide-react-native/icons/receipt-text';
import { getUninvoicedWorkQuery } from '../../api/invoices';
import type { Project } from '../../api/projects';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import type { Action } from '../../types/action';
import { formatWholeMoney } from '../../utils/numbers';

/** Opens the invoice creator. The label has the uninvoiced net amount, except on a phone. */
export function useInvoiceAction({ id: projectId, accountId }: Project): Action | false {
  const { can } = useSession();
  const { isCompact } = useLayout();
  const navigator = useNavigator();
  const canInvoice = can('invoices:edit') && accountId !== null;
  const { data: work } = useApiQuery(getUninvoicedWorkQuery({ projectId }), {
    enabled: canInvoice && !isCompact,
  });
  const hasAmount = work !== undefined && Number(work.net) > 0;
  return (
    canInvoice && {
      label: hasAmount ? `Invoice ${formatWholeMoney(work.net, work.currency)}` : 'Invoice',
      icon: Receipt,
      onPress: () => navigator.navigate('InvoiceCreator', { accountId, projectId }),
    }
  );
}
