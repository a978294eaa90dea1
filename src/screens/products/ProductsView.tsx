import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getProductListQuery } from '../../api/products';
import { ImportButton } from '../../components/imports/ImportButton';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../context/session';
import { useListExportAction } from '../../hooks/useExportAction';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ListDetailPage } from './ListDetailPage';
import { PRODUCT_FILTER_OPTIONS, PRODUCT_FILTERS } from './listFilters';
import { ProductDetail } from './ProductDetail';
import { ProductFormDialog } from './ProductFormDialog';
import { ProductRow } from './ProductRow';
import { useListState } from './useListState';

export function ProductsView({ viewControl }: { viewControl: ReactNode }): ReactElement {
  const { can } = useSession();
  const navigator = useNavigator();
  const listState = useListState<keyof typeof PRODUCT_FILTERS>('all', productId =>
    navigator.navigate('ProductDetail', { productId }),
  );
  const [isCreating, setIsCreating] = useState(false);

  const { filterKey, search } = listState;
  const { query, empty } = PRODUCT_FILTERS[filterKey];
  const products = usePagedQuery(getProductListQuery({ ...query, search }), {
    keepsPreviousData: true,
  });
  const exportAction = useListExportAction('products', { ...query, search });
  const createAction = can('products:edit') && {
    label: 'New product',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };
  const firstAction = filterKey === 'all' &&
    createAction && { ...createAction, label: 'Add first product' };

  return (
    <Screen
      title="Products"
      subtitle="Prices and stock"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <ListDetailPage
        viewControl={viewControl}
        subject="products"
        state={listState}
        query={products}
        filterOptions={PRODUCT_FILTER_OPTIONS}
        searchPlaceholder="Search by name or SKU"
        empty={{
          icon: Package,
          ...empty,
          action: firstAction,
          children: firstAction && <ImportButton kind="products" />,
        }}
        renderRow={(product, rowProps) => <ProductRow product={product} {...rowProps} />}
        renderDetail={id => (
          <ProductDetail
            key={id}
            productId={id}
            // Pins the default selection, so that a new first row cannot unmount an open form.
            onDialogOpened={() => listState.openRow(id)}
            onDeleted={listState.clearSelection}
          />
        )}
      />
      {isCreating && (
        <ProductFormDialog
          onCreated={product => listState.openRow(product.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
