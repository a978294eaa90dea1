import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Order } from '../../api/orders';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { describeShortages } from './shortageText';

export function ShortageNotice({ order }: { order: Order }): ReactElement | null {
  const { can } = useSession();
  const shortages = describeShortages(order);
  if (order.status !== 'draft' || !shortages) {
    return null;
  }
  return (
    <Notice tone="warning" icon={TriangleAlert} title="Not enough in stock" message={shortages}>
      <Text variant="caption" color="primary">
        {can('stock:allowNegative')
          ? 'You can still confirm the order. Stock then goes below zero.'
          : 'Lower the quantity, wait for a delivery or ask a manager to confirm the order.'}
      </Text>
    </Notice>
  );
}
