export const PRODUCT_TYPES = ['goods', 'service'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const STOCK_ADJUSTMENT_CAUSES = ['received', 'written_off', 'counted'] as const;
export type StockAdjustmentCause = (typeof STOCK_ADJUSTMENT_CAUSES)[number];

export const STOCK_MOVEMENT_CAUSES = [
  'opening',
  ...STOCK_ADJUSTMENT_CAUSES,
  'order_confirmed',
  'order_cancelled',
] as const;
export type StockMovementCause = (typeof STOCK_MOVEMENT_CAUSES)[number];

/** The largest quantity of one adjustment or order line. */
export const MAX_STOCK_QUANTITY = 1_000_000;

/** The signed change of `stock`. With cause `counted`, `qty` is the stock that was counted. */
export function calculateStockChange(
  stock: number,
  { cause, qty }: { cause: StockAdjustmentCause; qty: number },
): number {
  const changeByCause = { received: qty, written_off: -qty, counted: qty - stock };
  return changeByCause[cause];
}
