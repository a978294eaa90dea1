import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { getAccountQuery } from '../../api/accounts';
import { getInvoiceQuery } from '../../api/invoices';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceEditorForm } from './InvoiceEditorForm';

export function InvoiceEditorScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { invoiceId } = route.params;
  const { workspace } = useSession();
  const invoiceQuery = useApiQuery(getInvoiceQuery(invoiceId));
  const invoice = invoiceQuery.data;
  const accountQuery = useRecordQuery(getAccountQuery(invoice?.accountId ?? ''), {
    enabled: Boolean(invoice),
  });
  const account = accountQuery.data;

  function openInvoice(): void {
    navigation.replace('InvoiceDetail', { invoiceId });
  }

  if (!invoice || !account) {
    return (
      <Screen title="Edit invoice">
        <MissingDataView query={invoice ? accountQuery : invoiceQuery} subject="this invoice" />
      </Screen>
    );
  }
  if (invoice.status !== 'draft') {
    return (
      <Screen title="Edit invoice">
        <StateMessage
          icon={Lock}
          tone="neutral"
          title="This invoice is no longer a draft"
          message="Only a draft can be edited."
          action={{ label: 'Open invoice', icon: ReceiptText, onPress: openInvoice }}
        />
      </Screen>
    );
  }

  const defaultVat = {
    vatPct: account.defaultVatPct ?? workspace.defaultVatPct,
    vatExemptionReason: account.vatExemptionReason,
  };
  // An invoice that was just created has no detail screen beneath the editor to return to.
  const returnsToInvoice = navigation.canGoBack() && route.params.origin !== 'creator';
  return (
    <InvoiceEditorForm
      invoice={invoice}
      defaultVat={defaultVat}
      onSaved={returnsToInvoice ? navigation.goBack : openInvoice}
    />
  );
}
