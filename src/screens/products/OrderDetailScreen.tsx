import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import type { ScreenProps } from '../../types/navigation';
import { OrderDetail } from './OrderDetail';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const navigator = useNavigator();
  return (
    <Screen title="Order">
      <FixedPage>
        <OrderDetail orderId={route.params.orderId} onDeleted={() => leaveScreen(navigator)} />
      </FixedPage>
    </Screen>
  );
}
