import type { ReactElement } from 'react';
import type { Product } from '../../api/products';
import { formatProductPrice, getStockBadge } from '../../components/products/productLabels';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { joinParts } from '../../utils/text';
import { ProductIcon } from './ProductIcon';

interface ProductRowProps {
  product: Product;
  isSelected: boolean;
  onPress(): void;
}

export function ProductRow({ product, isSelected, onPress }: ProductRowProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  return (
    <ListRow
      leading={<ProductIcon type={product.type} size={36} />}
      title={product.name}
      subtitle={joinParts([formatProductPrice(product, baseCurrency), product.sku])}
      trailing={<Badge {...getStockBadge(product)} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
