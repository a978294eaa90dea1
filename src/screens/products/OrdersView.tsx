import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getOrderListQuery } from '../../api/orders';
import { DEAL_SOURCE } from '../../components/deals/DealField';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { Screen } from '../../components/layout/Screen';
import { OrderRow } from '../../components/orders/OrderRow';
import { useSession } from '../../context/session';
import { useListExportAction } from '../../hooks/useExportAction';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ListDetailPage } from './ListDetailPage';
import { EMPTY_ORDER_TEXTS, ORDER_FILTER_OPTIONS } from './listFilters';
import { OrderDetail } from './OrderDetail';
import { useListState } from './useListState';

export function OrdersView({ viewControl }: { viewControl: ReactNode }): ReactElement {
  const { can } = useSession();
  const navigator = useNavigator();
  const listState = useListState<keyof typeof EMPTY_ORDER_TEXTS>('all', orderId =>
    navigator.navigate('OrderDetail', { orderId }),
  );
  const [isChoosingDeal, setIsChoosingDeal] = useState(false);

  const { filterKey, search } = listState;
  const status = filterKey === 'all' ? undefined : filterKey;
  const orders = usePagedQuery(getOrderListQuery({ status, search }), { keepsPreviousData: true });
  const exportAction = useListExportAction('orders', { status, search });
  const createAction = can('sales:edit') && {
    label: 'New order',
    icon: Plus,
    onPress: () => setIsChoosingDeal(true),
  };
  const firstAction = !status && createAction && { ...createAction, label: 'Add first order' };

  return (
    <Screen
      title="Orders"
      subtitle="From draft to delivery"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <ListDetailPage
        viewControl={viewControl}
        subject="orders"
        state={listState}
        query={orders}
        filterOptions={ORDER_FILTER_OPTIONS}
        searchPlaceholder="Search orders"
        empty={{ icon: ShoppingCart, ...EMPTY_ORDER_TEXTS[filterKey], action: firstAction }}
        renderRow={(order, rowProps) => <OrderRow order={order} {...rowProps} />}
        renderDetail={id => (
          <OrderDetail key={id} orderId={id} onDeleted={listState.clearSelection} />
        )}
      />
      {isChoosingDeal && (
        <RecordPicker
          title="Which deal is the order for?"
          source={DEAL_SOURCE}
          onSelect={deal => deal && navigator.navigate('OrderEditor', { dealId: deal.id })}
          onClose={() => setIsChoosingDeal(false)}
        />
      )}
    </Screen>
  );
}
