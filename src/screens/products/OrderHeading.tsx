import type { ReactElement } from 'react';
import type { Order } from '../../api/orders';
import { DocumentHeader } from '../../components/lines/DocumentHeader';
import { OrderTitle } from './OrderTitle';
import { useOrderActions } from './useOrderActions';

interface OrderHeadingProps {
  order: Order;
  onDeleted(): void;
}

export function OrderHeading({ order, onDeleted }: OrderHeadingProps): ReactElement {
  const actions = useOrderActions(order, onDeleted);
  return (
    <DocumentHeader actions={actions} menuTitle={`Order ${order.number}`} menuLabel="Order actions">
      <OrderTitle order={order} />
    </DocumentHeader>
  );
}
