import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import type { Order } from '../../api/orders';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useNavigator } from '../../hooks/useNavigator';

export function OrderLinks({ order }: { order: Order }): ReactElement {
  const navigator = useNavigator();
  const { dealId, quoteId, invoiceId } = order;
  return (
    <Card>
      <ListRow
        isFirst
        hasChevron
        leading={<IconTile icon={Handshake} />}
        title="Deal"
        subtitle={order.dealTitle}
        onPress={() => navigator.navigate('DealDetail', { dealId })}
      />
      {quoteId ? (
        <ListRow
          hasChevron
          leading={<IconTile icon={FileText} tone="info" />}
          title="Quote"
          subtitle="The quote that this order was made from"
          onPress={() => navigator.navigate('QuoteDetail', { quoteId })}
        />
      ) : null}
      {invoiceId ? (
        <ListRow
          hasChevron
          leading={<IconTile icon={ReceiptText} tone="success" />}
          title="Invoice"
          subtitle="The invoice for this order"
          onPress={() => navigator.navigate('InvoiceDetail', { invoiceId })}
        />
      ) : null}
    </Card>
  );
}
