import { findShortages } from '../../../server/src/domain/orders.ts';
import type { Order } from '../../api/orders';
import { formatNumber } from '../../utils/numbers';

/** One line for each product that is short; empty when the stock covers the order. */
export function describeShortages({ goods }: Order): string {
  return findShortages(goods)
    .map(
      ({ productName, qty, stock }) =>
        `${productName}: ${formatNumber(qty)} ordered, ${formatNumber(stock)} in stock`,
    )
    .join('\n');
}
