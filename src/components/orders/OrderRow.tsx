import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OrderHeader } from '../../api/orders';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ORDER_BADGES } from './orderLabels';

interface OrderRowProps {
  order: OrderHeader;
  /** For a list of one deal's orders, where the number leads. */
  isDealHidden?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export function OrderRow({
  order,
  isDealHidden,
  isSelected,
  onPress,
}: OrderRowProps): ReactElement {
  const { tw } = useTheme();
  const { number, accountName, dealTitle } = order;
  return (
    <ListRow
      leading={!isDealHidden && <Avatar name={accountName} />}
      title={isDealHidden ? number : accountName}
      subtitle={isDealHidden ? formatDate(order.createdAt) : joinParts([number, dealTitle])}
      trailing={
        <View style={tw`items-end gap-0.5`}>
          <Text variant="strong">{formatMoney(order.total, order.currency)}</Text>
          <Badge {...ORDER_BADGES[order.status]} />
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
