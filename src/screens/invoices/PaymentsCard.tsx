import Big from 'big.js';
import Banknote from 'lucide-react-native/icons/banknote';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { Invoice } from '../../api/invoices';
import type { Payment } from '../../api/payments';
import type { Page } from '../../api/queries';
import { hasCreditNotes } from '../../components/invoices/invoiceLabels';
import { QueryView } from '../../components/states/QueryView';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import type { DataState } from '../../hooks/useApiQuery';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function describeBalance(invoice: Invoice): string {
  const { balance, currency } = invoice;
  const amount = formatMoney(new Big(balance).abs().toFixed(), currency);
  if (new Big(balance).eq(0)) {
    return hasCreditNotes(invoice) ? 'Settled' : 'Paid in full';
  }
  return new Big(balance).gt(0) ? `${amount} still due` : `${amount} overpaid`;
}

interface PaymentsCardProps {
  invoice: Invoice;
  query: DataState<Page<Payment>>;
  onEdit(payment: Payment): void;
}

export function PaymentsCard({ invoice, query, onEdit }: PaymentsCardProps): ReactElement {
  const canEdit = useSession().can('invoices:edit');

  function renderPayment(payment: Payment): ReactElement {
    const isRefund = new Big(payment.amount).lt(0);
    return (
      <ListRow
        key={payment.id}
        leading={
          <IconTile icon={isRefund ? Undo : Banknote} tone={isRefund ? 'warning' : 'success'} />
        }
        title={isRefund ? 'Refund' : 'Payment'}
        subtitle={joinParts([formatDate(payment.date), payment.note])}
        trailing={<Text variant="strong">{formatMoney(payment.amount, invoice.currency)}</Text>}
        hasChevron={canEdit}
        onPress={canEdit ? () => onEdit(payment) : undefined}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        title="Payments"
        trailing={
          <Text variant="strong" color={invoice.status === 'paid' ? 'success' : 'warning'}>
            {describeBalance(invoice)}
          </Text>
        }
      />
      <QueryView query={query} subject="payments" skeletonRowCount={1}>
        {({ items }) => items.map(renderPayment)}
      </QueryView>
    </Card>
  );
}
