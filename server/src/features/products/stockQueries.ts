import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { StockMovementCause } from '../../domain/products.ts';
import type { StockMovement } from './schemas.ts';

export interface StockChange {
  productId: string;
  /** Negative when stock decreases. */
  qty: number;
}

interface MovementOrigin {
  cause: StockMovementCause;
  note?: string;
  order?: { id: string; number: string };
}

/** Changes the stock of goods and records the movements. `changes` names each product once. */
export async function applyStockChanges(
  transaction: Transaction,
  changes: StockChange[],
  { cause, note = '', order }: MovementOrigin,
): Promise<void> {
  const productIds = changes.map(change => change.productId);
  const quantities = changes.map(change => change.qty);
  await transaction.execute(sql`
    WITH changed_products AS (
      UPDATE products
      SET stock = products.stock + changes.qty
      FROM unnest(${productIds}::uuid[], ${quantities}::integer[]) AS changes (product_id, qty)
      WHERE products.id = changes.product_id
      RETURNING products.id, products.stock, changes.qty
    )
    INSERT INTO stock_movements (id, product_id, cause, qty, stock_after, note, order_id,
      order_number, member_id, created_at)
    SELECT gen_random_uuid(), id, ${cause}, qty, stock, ${note}, ${order?.id}, ${order?.number},
      ${transaction.memberId}, ${transaction.now}
    FROM changed_products`);
}

export async function listStockMovements(
  transaction: Transaction,
  productId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<StockMovement>> {
  const rows = await transaction.queryRows<Sortable<StockMovement>>(sql`
    SELECT id, product_id, cause, qty, stock_after, note, order_id, order_number, created_at,
      (SELECT name FROM members WHERE id = stock_movements.member_id) AS member_name,
      sequence_number AS sort_key
    FROM stock_movements
    WHERE ${combineConditions([
      sql`product_id = ${productId}`,
      cursor && sql`sequence_number < ${cursor.sortKey}`,
    ])}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}
