import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Order } from '../../api/orders';
import { ORDER_BADGES } from '../../components/orders/orderLabels';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useOrderActions } from './useOrderActions';

interface OrderHeadingProps {
  order: Order;
  onDeleted(): void;
}

export function OrderHeading({ order, onDeleted }: OrderHeadingProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { mainAction, quickAction, menuActions } = useOrderActions(order, onDeleted);
  return (
    <View style={tw.style('gap-3', !isCompact && 'flex-row items-start')}>
      <View style={tw.style(!isCompact && 'flex-1')}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
          <Text variant="title" role="heading">
            {order.number}
          </Text>
          <Badge {...ORDER_BADGES[order.status]} />
        </View>
        <Text variant="caption">{order.accountName}</Text>
      </View>
      <View style={tw`flex-row gap-2`}>
        <IconButton {...quickAction} />
        <ActionMenu title={`Order ${order.number}`} label="Order actions" actions={menuActions} />
        {mainAction && (
          <Button
            {...mainAction}
            variant={isCompact ? 'primary' : 'secondary'}
            style={tw.style(isCompact && 'flex-1')}
          />
        )}
      </View>
    </View>
  );
}
