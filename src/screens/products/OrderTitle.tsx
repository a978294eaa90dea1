import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OrderHeader } from '../../api/orders';
import { ORDER_BADGES } from '../../components/orders/orderLabels';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';

export function OrderTitle({ order }: { order: OrderHeader }): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      <View style={tw`flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pb-0.5`}>
        <Text variant="title" role="heading">
          {order.number}
        </Text>
        <Badge {...ORDER_BADGES[order.status]} />
      </View>
      <Text variant="caption">{order.accountName}</Text>
    </View>
  );
}
