import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getOrderQuery, type Order } from '../../api/orders';
import { ScrollPage } from '../../components/layout/Page';
import { LineTable } from '../../components/lines/LineTable';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { Card } from '../../components/ui/Card';
import { Facts, type Fact } from '../../components/ui/Facts';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLayout } from '../../hooks/useLayout';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { OrderHeading } from './OrderHeading';
import { OrderLinks } from './OrderLinks';
import { OrderPlaceholder } from './OrderPlaceholder';
import { ShortageNotice } from './ShortageNotice';

function getOrderFacts(order: Order): Fact[] {
  const datesByLabel = {
    Created: order.createdAt,
    Confirmed: order.confirmedAt,
    'Deliver by': order.deliveredAt ? null : order.deliveryDate,
    Delivered: order.deliveredAt,
    Cancelled: order.cancelledAt,
  };
  return Object.entries(datesByLabel).map(([label, date]) => ({
    label,
    value: date && formatDate(date),
  }));
}

function describeStock({ status, goods }: Order, productId: string | null): string | null {
  const stock = goods.find(item => item.productId === productId)?.stock;
  return status === 'draft' && stock !== undefined ? `${formatNumber(stock)} in stock` : null;
}

interface OrderDetailProps {
  orderId: string;
  onDeleted(): void;
}

export function OrderDetail({ orderId, onDeleted }: OrderDetailProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const query = useApiQuery(getOrderQuery(orderId));
  const order = query.data;

  if (!order) {
    return <OrderPlaceholder orderId={orderId} query={query} />;
  }
  return (
    <ScrollPage isPane>
      <Card style={tw`gap-4 p-4`}>
        <OrderHeading order={order} onDeleted={onDeleted} />
        <ShortageNotice order={order} />
        <Facts facts={getOrderFacts(order)} />
        <LineTable
          lines={order.lines}
          currency={order.currency}
          getCaption={line => describeStock(order, line.productId)}
        />
        <View style={tw`flex-row flex-wrap justify-end gap-4`}>
          {order.note ? (
            <View style={tw`min-w-56 flex-1 gap-1`}>
              <Text variant="overline">Note</Text>
              <Text selectable>{order.note}</Text>
            </View>
          ) : null}
          <View style={tw.style('px-3.5', isCompact ? 'w-full' : 'w-72')}>
            <TotalsSummary lines={order.lines} currency={order.currency} />
          </View>
        </View>
      </Card>
      <OrderLinks order={order} />
    </ScrollPage>
  );
}
