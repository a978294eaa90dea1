import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Order } from '../../api/orders';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Button, IconButton } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { OrderTitle } from './OrderTitle';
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
        <OrderTitle order={order} />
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
