import { useState, type ReactElement } from 'react';
import { getProductQuery } from '../../api/products';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { ProductFormDialog } from './ProductFormDialog';
import { ProductOrders } from './ProductOrders';
import { ProductSummary, type ProductDialog } from './ProductSummary';
import { StockAdjustmentDialog } from './StockAdjustmentDialog';
import { StockHistory } from './StockHistory';

interface ProductDetailProps {
  productId: string;
  onDialogOpened?(): void;
  onDeleted(): void;
}

export function ProductDetail(props: ProductDetailProps): ReactElement {
  const { productId, onDialogOpened, onDeleted } = props;
  const query = useRecordQuery(getProductQuery(productId));
  const [dialog, setDialog] = useState<ProductDialog | null>(null);

  function openDialog(nextDialog: ProductDialog): void {
    setDialog(nextDialog);
    onDialogOpened?.();
  }

  return (
    <QueryView query={query} subject="this product">
      {product => (
        <ScrollPage isPane>
          <ProductSummary product={product} onOpenDialog={openDialog} onDeleted={onDeleted} />
          {product.type === 'goods' && <StockHistory productId={productId} />}
          <ProductOrders productId={productId} />
          {dialog === 'form' && <ProductFormDialog row={product} onClose={() => setDialog(null)} />}
          {dialog === 'stock' && (
            <StockAdjustmentDialog product={product} onClose={() => setDialog(null)} />
          )}
        </ScrollPage>
      )}
    </QueryView>
  );
}
