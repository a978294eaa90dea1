import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { NewProduct, Product, ProductChanges, ProductListQuery } from './schemas.ts';

const PRODUCT_COLUMNS = sql`id, type, name, sku, unit, price, stock, archived`;

export async function listProducts(
  transaction: Transaction,
  { search, type, outOfStock, archived, cursor, limit }: ProductListQuery,
): Promise<Page<Product>> {
  const pattern = search && createSearchPattern(search);
  const rows = await transaction.queryRows<Sortable<Product>>(sql`
    SELECT ${PRODUCT_COLUMNS}, sort_name AS sort_key
    FROM products
    WHERE ${combineConditions([
      sql`archived = ${archived}`,
      type && sql`type = ${type}`,
      outOfStock !== undefined && sql`coalesce(stock <= 0, false) = ${outOfStock}`,
      pattern && sql`sort_name LIKE (SELECT lower(${pattern})) OR sku ILIKE ${pattern}`,
      cursor && sql`(sort_name, id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY sort_name, id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listProductsByIds(transaction: Transaction, ids: string[]): Promise<Product[]> {
  return transaction.queryRows(sql`SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = ANY(${ids})`);
}

export async function getProduct(transaction: Transaction, productId: string): Promise<Product> {
  const [product] = await listProductsByIds(transaction, [productId]);
  return requireRow(product, 'Product', productId);
}

/** Goods start at stock 0, since only a stock movement changes it. */
export function insertProduct(
  transaction: Transaction,
  product: Omit<NewProduct, 'stock'>,
): Promise<Product> {
  return transaction.queryRow(sql`
    INSERT INTO products (id, type, name, sku, unit, price, stock, archived, created_at)
    VALUES (${product.id ?? randomUUID()}, ${product.type}, ${product.name}, ${product.sku},
      ${product.unit ?? 'piece'}, ${product.price ?? '0'}, ${product.type === 'goods' ? 0 : null},
      ${product.archived ?? false}, ${transaction.now})
    RETURNING ${PRODUCT_COLUMNS}`);
}

export async function updateProduct(
  transaction: Transaction,
  productId: string,
  changes: ProductChanges,
): Promise<Product> {
  const product = { ...(await getProduct(transaction, productId)), ...changes };
  return transaction.queryRow(sql`
    UPDATE products
    SET name = ${product.name},
      sku = ${product.sku},
      unit = ${product.unit},
      price = ${product.price},
      archived = ${product.archived}
    WHERE id = ${productId}
    RETURNING ${PRODUCT_COLUMNS}`);
}

/** Foreign keys refuse with `record_in_use` when an order has a line of the product. */
export async function deleteProduct(transaction: Transaction, productId: string): Promise<void> {
  await getProduct(transaction, productId);
  await transaction.execute(sql`DELETE FROM products WHERE id = ${productId}`);
}
