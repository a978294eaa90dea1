import { findShortages } from '../../domain/orders.ts';
import { MAX_STOCK_QUANTITY } from '../../domain/products.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import type { Order } from './schemas.ts';

function isStockQuantity(qty: number): boolean {
  return Number.isInteger(qty) && Math.abs(qty) <= MAX_STOCK_QUANTITY;
}

/** Stock is an integer, so a line of goods needs an integer `qty`. */
export function requireStockQuantities({ lines, goods }: Order): void {
  const goodsIds = new Set(goods.map(item => item.productId));
  const invalidIndex = lines.findIndex(
    ({ productId, qty }) => productId && goodsIds.has(productId) && !isStockQuantity(Number(qty)),
  );
  if (invalidIndex >= 0) {
    throw new InvalidFieldError(
      `lines.${invalidIndex}.qty`,
      `Expected an integer of at most ${MAX_STOCK_QUANTITY} for a product of type "goods".`,
    );
  }
}

export function requireSufficientStock({ goods }: Order): void {
  const shortages = findShortages(goods).map(
    ({ productId, qty, stock }) => `Product ${productId} has stock ${stock}; expected ${qty}.`,
  );
  if (shortages.length > 0) {
    throw new ApiError('insufficient_stock', shortages.join(' '));
  }
}
