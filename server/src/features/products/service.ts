import type { Transaction } from '../../database/transaction.ts';
import { calculateStockChange } from '../../domain/products.ts';
import { ApiError, createFieldError, InvalidFieldError } from '../../errors.ts';
import { getProduct, insertProduct } from './queries.ts';
import type { NewProduct, Product, StockAdjustment } from './schemas.ts';
import { applyStockChanges } from './stockQueries.ts';

export async function createProduct(
  transaction: Transaction,
  { stock, ...newProduct }: NewProduct,
): Promise<Product> {
  if (stock && newProduct.type === 'service') {
    throw new InvalidFieldError('stock', 'Expected no stock for type "service".');
  }

  const product = await insertProduct(transaction, newProduct);
  if (!stock) {
    return product;
  }
  await applyStockChanges(transaction, [{ productId: product.id, qty: stock }], {
    cause: 'opening',
  });
  return { ...product, stock };
}

export async function adjustStock(
  transaction: Transaction,
  productId: string,
  adjustment: StockAdjustment,
): Promise<Product> {
  const product = await getProduct(transaction, productId);
  if (product.stock === null) {
    throw new ApiError('invalid_status', `Product ${productId} is a service; expected goods.`);
  }
  if (adjustment.cause === 'written_off' && adjustment.qty > product.stock) {
    throw createFieldError(
      'insufficient_stock',
      'qty',
      `Expected at most the stock of ${product.stock}.`,
    );
  }

  const qty = calculateStockChange(product.stock, adjustment);
  await applyStockChanges(transaction, [{ productId, qty }], adjustment);
  return { ...product, stock: product.stock + qty };
}
