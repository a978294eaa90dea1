import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { ScreenProps } from '../../types/navigation';
import { OrdersView } from './OrdersView';
import { ProductsView } from './ProductsView';

const VIEWS = [
  { value: 'products', label: 'Products' },
  { value: 'orders', label: 'Orders' },
] as const;

export function ProductsScreen({ navigation, route }: ScreenProps<'Products'>): ReactElement {
  const view = route.params?.view === 'orders' ? 'orders' : 'products';
  const viewControl = (
    <SegmentedControl
      label="View"
      options={VIEWS}
      value={view}
      onChange={nextView => navigation.setParams({ view: nextView })}
    />
  );
  const SelectedView = view === 'orders' ? OrdersView : ProductsView;
  return <SelectedView viewControl={viewControl} />;
}
