import type { ReactElement } from 'react';
import { getOrderListQuery } from '../../api/orders';
import { OrderRow } from '../../components/orders/OrderRow';
import { SectionCard } from '../../components/states/SectionCard';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function OrdersSection({ deal }: { deal: { id: string } }): ReactElement {
  const { can } = useSession();
  const navigator = useNavigator();
  const orders = usePagedQuery(getOrderListQuery({ dealId: deal.id }));
  return (
    <SectionCard
      title="Orders"
      query={orders}
      emptyMessage="No orders yet."
      addAction={
        can('sales:edit') && {
          label: 'Create order',
          onPress: () => navigator.navigate('OrderEditor', { dealId: deal.id }),
        }
      }
      renderItem={order => (
        <OrderRow
          order={order}
          isDealHidden
          onPress={() => navigator.navigate('OrderDetail', { orderId: order.id })}
        />
      )}
    />
  );
}
