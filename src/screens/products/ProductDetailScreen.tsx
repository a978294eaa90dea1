import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import type { ScreenProps } from '../../types/navigation';
import { ProductDetail } from './ProductDetail';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const navigator = useNavigator();
  return (
    <Screen title="Product">
      <FixedPage>
        <ProductDetail
          productId={route.params.productId}
          onDeleted={() => leaveScreen(navigator)}
        />
      </FixedPage>
    </Screen>
  );
}
