import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getOrderListQuery } from '../../api/orders';
import { DEAL_SOURCE } from '../../components/deals/DealField';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { Screen } from '../../components/layout/Screen';
import { OrderRow } from '../../components/orders/OrderRow';
import { PagedList } from '../../components/states/PagedList';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { ListDetailPage } from './ListDetailPage';
import { EMPTY_ORDER_TEXTS, ORDER_FILTER_OPTIONS } from './listFilters';
import { OrderDetail } from './OrderDetail';

export function OrdersView({ viewControl }: { viewControl: ReactNode }): ReactElement {
  const { can } = useSession();
  const { isWide } = useLayout();
  const navigator = useNavigator();
  const { inputProps, search } = useSearch();
  const [filterKey, setFilterKey] = useState<keyof typeof EMPTY_ORDER_TEXTS>('all');
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosingDeal, setIsChoosingDeal] = useState(false);

  const status = filterKey === 'all' ? undefined : filterKey;
  const orders = usePagedQuery(getOrderListQuery({ status, search }), { keepsPreviousData: true });
  const selectedId = isWide ? (chosenId ?? orders.data?.[0]?.id) : undefined;
  const exportAction = useListExportAction('orders', { status, search });
  const createAction = can('sales:edit') && {
    label: 'New order',
    icon: Plus,
    onPress: () => setIsChoosingDeal(true),
  };
  const firstAction = !status && createAction && { ...createAction, label: 'Add first order' };

  function openOrder(orderId: string): void {
    if (isWide) {
      setChosenId(orderId);
    } else {
      navigator.navigate('OrderDetail', { orderId });
    }
  }

  return (
    <Screen
      title="Orders"
      subtitle="From draft to delivery"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <ListDetailPage
        viewControl={viewControl}
        filterControl={
          <ChipGroup
            label="Orders shown"
            options={ORDER_FILTER_OPTIONS}
            value={filterKey}
            onChange={nextKey => {
              setFilterKey(nextKey);
              setChosenId(undefined);
            }}
          />
        }
        searchInput={
          <SearchInput placeholder="Search by number, account or deal" {...inputProps} />
        }
        list={
          <PagedList
            query={orders}
            subject="orders"
            search={search}
            empty={{ icon: ShoppingCart, ...EMPTY_ORDER_TEXTS[filterKey], action: firstAction }}
            renderItem={order => (
              <OrderRow
                order={order}
                isSelected={order.id === selectedId}
                onPress={() => openOrder(order.id)}
              />
            )}
          />
        }
        detail={
          selectedId ? (
            <OrderDetail
              key={selectedId}
              orderId={selectedId}
              onDeleted={() => setChosenId(undefined)}
            />
          ) : null
        }
        noSelection={{
          icon: ShoppingCart,
          title: 'No order selected',
          message: 'An order’s lines, stock and delivery show here.',
        }}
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
