import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OrderHeader } from '../../api/orders';
import { MissingDataView } from '../../components/states/QueryView';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { useTheme } from '../../context/theme';
import type { DataState } from '../../hooks/useApiQuery';
import { getCachedRows } from '../../sync/cachedRows';
import { formatMoney } from '../../utils/numbers';
import { OrderTitle } from './OrderTitle';

interface OrderPlaceholderProps {
  orderId: string;
  query: DataState<unknown>;
}

/** Shows the cached list row of an order while its lines are loading or unavailable offline. */
export function OrderPlaceholder({ orderId, query }: OrderPlaceholderProps): ReactElement {
  const { tw } = useTheme();
  const cachedRows = getCachedRows<OrderHeader>(useQueryClient(), '/orders');
  const row = query.error ? undefined : cachedRows.find(({ id }) => id === orderId);
  return (
    <Card style={tw`flex-1`}>
      {row && (
        <View style={tw`gap-4 p-4`}>
          <OrderTitle order={row} />
          <Facts
            facts={[
              { label: 'Deal', value: row.dealTitle },
              { label: 'Total', value: formatMoney(row.total, row.currency) },
            ]}
          />
        </View>
      )}
      <MissingDataView query={query} subject={row ? 'the rest of this order' : 'this order'} />
    </Card>
  );
}
