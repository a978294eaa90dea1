import type { ReactElement } from 'react';
import { getOrderListQuery } from '../../api/orders';
import { OrderRow } from '../../components/orders/OrderRow';
import { SectionCard } from '../../components/states/SectionCard';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function ProductOrders({ productId }: { productId: string }): ReactElement {
  const navigator = useNavigator();
  const orders = usePagedQuery(getOrderListQuery({ productId }));
  return (
    <SectionCard
      title="Orders"
      query={orders}
      emptyMessage="Nobody has ordered this yet."
      renderItem={order => (
        <OrderRow
          order={order}
          onPress={() => navigator.navigate('OrderDetail', { orderId: order.id })}
        />
      )}
    />
  );
}
