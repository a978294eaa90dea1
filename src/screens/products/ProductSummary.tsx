import Diff from 'lucide-react-native/icons/diff';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Product } from '../../api/products';
import { formatProductPrice } from '../../components/products/productLabels';
import { RecordHeader } from '../../components/records/RecordHeader';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { ProductIcon } from './ProductIcon';
import { useProductActions } from './useProductActions';

export type ProductDialog = 'form' | 'stock';

interface ProductSummaryProps {
  product: Product;
  onOpenDialog(dialog: ProductDialog): void;
  onDeleted(): void;
}

export function ProductSummary(props: ProductSummaryProps): ReactElement {
  const { product, onOpenDialog, onDeleted } = props;
  const { name, sku, type, stock } = product;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { can, workspace } = useSession();
  const actions = useProductActions(product, onDeleted);
  const canEdit = can('products:edit');

  return (
    <Card style={tw`gap-4 p-4`}>
      <RecordHeader
        name={name}
        caption={joinParts([type === 'goods' ? 'Goods' : 'Service', sku])}
        leading={<ProductIcon type={type} size={44} />}
        badges={product.archived && <Badge label="Archived" />}
        controls={
          canEdit && (
            <>
              <IconButton icon={Pencil} label="Edit product" onPress={() => onOpenDialog('form')} />
              <ActionMenu title={name} label="Product actions" actions={actions} />
            </>
          )
        }
      />
      <View style={tw`flex-row flex-wrap items-center gap-x-10 gap-y-3`}>
        <View accessible>
          <Text variant="caption">Price before VAT</Text>
          <Text variant="metric">{formatProductPrice(product, workspace.baseCurrency)}</Text>
        </View>
        {stock !== null && (
          <View accessible>
            <Text variant="caption">In stock</Text>
            <Text variant="metric" color={stock > 0 ? 'primary' : 'danger'}>
              {formatNumber(stock)}
            </Text>
          </View>
        )}
        {stock !== null && canEdit && (
          <Button
            label="Adjust stock"
            icon={Diff}
            variant="secondary"
            onPress={() => onOpenDialog('stock')}
            style={isCompact ? tw`w-full` : tw`ml-auto`}
          />
        )}
      </View>
    </Card>
  );
}
