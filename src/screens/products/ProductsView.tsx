import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getProductListQuery } from '../../api/products';
import { ImportButton } from '../../components/imports/ImportButton';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { ListDetailPage } from './ListDetailPage';
import { PRODUCT_FILTER_OPTIONS, PRODUCT_FILTERS } from './listFilters';
import { ProductDetail } from './ProductDetail';
import { ProductFormDialog } from './ProductFormDialog';
import { ProductRow } from './ProductRow';

export function ProductsView({ viewControl }: { viewControl: ReactNode }): ReactElement {
  const { can } = useSession();
  const { isWide } = useLayout();
  const navigator = useNavigator();
  const { inputProps, search } = useSearch();
  const [filterKey, setFilterKey] = useState<keyof typeof PRODUCT_FILTERS>('all');
  const [chosenId, setChosenId] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);

  const { query, empty } = PRODUCT_FILTERS[filterKey];
  const products = usePagedQuery(getProductListQuery({ ...query, search }), {
    keepsPreviousData: true,
  });
  const selectedId = isWide ? (chosenId ?? products.data?.[0]?.id) : undefined;
  const exportAction = useListExportAction('products', { ...query, search });
  const createAction = can('products:edit') && {
    label: 'New product',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };
  const firstAction = filterKey === 'all' &&
    createAction && { ...createAction, label: 'Add first product' };

  function openProduct(productId: string): void {
    if (isWide) {
      setChosenId(productId);
    } else {
      navigator.navigate('ProductDetail', { productId });
    }
  }

  return (
    <Screen
      title="Products"
      subtitle="Prices and stock"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <ListDetailPage
        viewControl={viewControl}
        filterControl={
          <ChipGroup
            label="Products shown"
            options={PRODUCT_FILTER_OPTIONS}
            value={filterKey}
            onChange={nextKey => {
              setFilterKey(nextKey);
              setChosenId(undefined);
            }}
          />
        }
        searchInput={<SearchInput placeholder="Search by name or SKU" {...inputProps} />}
        list={
          <PagedList
            query={products}
            subject="products"
            search={search}
            empty={{
              icon: Package,
              ...empty,
              action: firstAction,
              children: firstAction && <ImportButton kind="products" />,
            }}
            renderItem={product => (
              <ProductRow
                product={product}
                isSelected={product.id === selectedId}
                onPress={() => openProduct(product.id)}
              />
            )}
          />
        }
        detail={
          selectedId ? (
            <ProductDetail
              key={selectedId}
              productId={selectedId}
              // Pins the default selection, so that a new first row cannot unmount an open form.
              onDialogOpened={() => setChosenId(selectedId)}
              onDeleted={() => setChosenId(undefined)}
            />
          ) : null
        }
        noSelection={{
          icon: Package,
          title: 'No product selected',
          message: 'A product’s price, stock and stock history show here.',
        }}
      />
      {isCreating && (
        <ProductFormDialog
          onCreated={product => openProduct(product.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
