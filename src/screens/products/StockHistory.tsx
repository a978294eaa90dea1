import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStockMovementListQuery, type StockMovement } from '../../api/products';
import { SectionCard } from '../../components/states/SectionCard';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatInstant } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { CAUSE_PRESENTATIONS } from './stockLabels';

function MovementRow({ movement }: { movement: StockMovement }): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const { qty, orderId } = movement;
  const { label, icon, tone } = CAUSE_PRESENTATIONS[movement.cause];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={joinParts([label, movement.note])}
      subtitle={joinParts([
        movement.orderNumber,
        formatInstant(movement.createdAt),
        movement.memberName,
      ])}
      trailing={
        <View style={tw`items-end`}>
          <Text variant="strong" color={qty > 0 ? 'success' : 'primary'}>
            {`${qty > 0 ? '+' : ''}${formatNumber(qty)}`}
          </Text>
          <Text variant="caption">{`Stock ${formatNumber(movement.stockAfter)}`}</Text>
        </View>
      }
      onPress={orderId ? () => navigator.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}

export function StockHistory({ productId }: { productId: string }): ReactElement {
  const movements = usePagedQuery(getStockMovementListQuery(productId));
  return (
    <SectionCard
      title="Stock history"
      query={movements}
      emptyMessage="Deliveries, counts and confirmed orders show here."
      renderItem={movement => <MovementRow movement={movement} />}
    />
  );
}
