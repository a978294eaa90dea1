import type { Product } from '../../api/products';
import { formatNumber, formatUnitPrice } from '../../utils/numbers';
import type { BadgeProps } from '../ui/Badge';

/** `€95.00 / hour`; a price per piece has no suffix. */
export function formatProductPrice({ price, unit }: Product, baseCurrency: string): string {
  const priceText = formatUnitPrice(price, baseCurrency);
  return unit === 'piece' ? priceText : `${priceText} / ${unit}`;
}

export function getStockBadge({ stock }: Product): BadgeProps {
  if (stock === null) {
    return { label: 'Service', tone: 'neutral' };
  }
  if (stock > 0) {
    return { label: `${formatNumber(stock)} in stock`, tone: 'success' };
  }
  return { label: stock === 0 ? 'Out of stock' : `${formatNumber(-stock)} short`, tone: 'danger' };
}
