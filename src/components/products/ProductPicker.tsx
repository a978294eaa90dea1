import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { convertListPrice } from '../../../server/src/domain/quotes.ts';
import { getProductListQuery, type Product } from '../../api/products';
import { useSession } from '../../context/session';
import { formatAmountInput } from '../../utils/amountInput';
import { joinParts } from '../../utils/text';
import { RecordPicker, type RecordSource } from '../forms/RecordPicker';
import type { LineValues } from '../lines/lineForm';
import { Button } from '../ui/Button';
import { formatProductPrice, getStockBadge } from './productLabels';

function createProductSource(baseCurrency: string): RecordSource<Product> {
  return {
    subject: 'products',
    getQuery: search => getProductListQuery({ search }),
    getLabel: product => product.name,
    getDescription: product =>
      joinParts([
        product.sku,
        formatProductPrice(product, baseCurrency),
        getStockBadge(product).label,
      ]),
  };
}

interface ProductPickerProps {
  /** The document's currency and rate, into which the product's price is converted. */
  currency: string;
  rateToBase: string;
  onAdd(fields: Partial<LineValues> & { productId: string }): void;
}

/** The "Add product" button of a `LineEditor`. */
export function ProductPicker({ currency, rateToBase, onAdd }: ProductPickerProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const [isOpen, setIsOpen] = useState(false);

  function addProduct(product: Product): void {
    const { id, name, sku, unit, price } = product;
    const unitPrice = convertListPrice(price, { currency, rateToBase });
    onAdd({
      productId: id,
      description: name,
      caption: joinParts([sku, getStockBadge(product).label]),
      unit,
      unitPrice: formatAmountInput(unitPrice),
    });
  }

  return (
    <>
      <Button label="Add product" icon={Package} variant="link" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <RecordPicker
          title="Add product"
          source={createProductSource(baseCurrency)}
          onSelect={product => product && addProduct(product)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
