import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { selectVersion } from '../../documents/version.ts';
import { calculateDocumentTotals } from '../../domain/totals.ts';
import { requireRow } from '../../errors.ts';
import { matchDealSearch } from '../deals/filters.ts';
import { listLines, replaceLines, type LineTable } from '../lines/queries.ts';
import type { LineRecord } from '../lines/schemas.ts';
import type { Order, OrderedGoods, OrderHeader, OrderListQuery } from './schemas.ts';

const ORDER_LINES: LineTable = { table: 'order_lines', parentColumn: 'order_id' };

const SELECT_ORDERS = sql`
  SELECT orders.id, orders.number, orders.status, orders.deal_id, deals.title AS deal_title,
    deals.account_id, accounts.name AS account_name, orders.quote_id, orders.delivery_date,
    orders.note, orders.currency, orders.rate_to_base, orders.net, orders.vat, orders.total,
    orders.created_at, orders.confirmed_at, orders.delivered_at, orders.cancelled_at,
    ${selectVersion('orders')}, orders.sequence_number AS sort_key
  FROM orders
  JOIN deals ON deals.id = orders.deal_id
  JOIN accounts ON accounts.id = deals.account_id`;

export type OrderRecord = Pick<
  OrderHeader,
  'id' | 'dealId' | 'quoteId' | 'deliveryDate' | 'note' | 'currency' | 'rateToBase'
>;

export async function listOrders(
  transaction: Transaction,
  { status, dealId, quoteId, productId, search, cursor, limit }: OrderListQuery,
): Promise<Page<OrderHeader>> {
  const rows = await transaction.queryRows<Sortable<OrderHeader>>(sql`
    ${SELECT_ORDERS}
    WHERE ${combineConditions([
      status && sql`orders.status = ${status}`,
      dealId && sql`orders.deal_id = ${dealId}`,
      quoteId && sql`orders.quote_id = ${quoteId}`,
      productId &&
        sql`orders.id IN (SELECT order_id FROM order_lines WHERE product_id = ${productId})`,
      search &&
        sql`orders.number ILIKE ${createSearchPattern(search)}
          OR orders.deal_id IN (SELECT id FROM deals WHERE ${matchDealSearch(search)})`,
      cursor && sql`orders.sequence_number < ${cursor.sortKey}`,
    ])}
    ORDER BY orders.sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listOrdersByIds(transaction: Transaction, ids: string[]): Promise<OrderHeader[]> {
  return transaction.queryRows(sql`${SELECT_ORDERS} WHERE orders.id = ANY(${ids})`);
}

export async function getOrderHeader(
  transaction: Transaction,
  orderId: string,
): Promise<OrderHeader> {
  const header = await transaction.queryOptionalRow<OrderHeader>(
    sql`${SELECT_ORDERS} WHERE orders.id = ${orderId}`,
  );
  return requireRow(header, 'Order', orderId);
}

function listOrderedGoods(transaction: Transaction, orderId: string): Promise<OrderedGoods[]> {
  return transaction.queryRows(sql`
    SELECT products.id AS product_id, products.name AS product_name, products.stock,
      sum(order_lines.qty)::double precision AS qty
    FROM order_lines
    JOIN products ON products.id = order_lines.product_id
    WHERE order_lines.order_id = ${orderId} AND products.type = 'goods'
    GROUP BY products.workspace_id, products.id
    ORDER BY min(order_lines.position)`);
}

async function findOrderInvoiceId(
  transaction: Transaction,
  orderId: string,
): Promise<string | null> {
  const invoice = await transaction.queryOptionalRow<{ id: string }>(sql`
    SELECT id
    FROM invoices
    WHERE order_id = ${orderId} AND status <> 'void' AND NOT is_credited
    ORDER BY created_at DESC
    LIMIT 1`);
  return invoice?.id ?? null;
}

export async function getOrder(transaction: Transaction, orderId: string): Promise<Order> {
  const header = await getOrderHeader(transaction, orderId);
  return {
    ...header,
    lines: await listLines(transaction, ORDER_LINES, header),
    goods: await listOrderedGoods(transaction, orderId),
    invoiceId: await findOrderInvoiceId(transaction, orderId),
  };
}

export async function insertOrder(transaction: Transaction, order: OrderRecord): Promise<void> {
  await transaction.execute(sql`
    WITH counter AS (
      INSERT INTO order_counters (last_sequence_number)
      VALUES (1)
      ON CONFLICT (workspace_id) DO UPDATE
      SET last_sequence_number = order_counters.last_sequence_number + 1
      RETURNING last_sequence_number
    )
    INSERT INTO orders (id, sequence_number, deal_id, quote_id, delivery_date, note, currency,
      rate_to_base, created_at)
    SELECT ${order.id}, last_sequence_number, ${order.dealId}, ${order.quoteId},
      ${order.deliveryDate}, ${order.note}, ${order.currency}, ${order.rateToBase},
      ${transaction.now}
    FROM counter`);
}

export async function updateOrder(transaction: Transaction, order: OrderHeader): Promise<void> {
  await transaction.execute(sql`
    UPDATE orders
    SET status = ${order.status},
      delivery_date = ${order.deliveryDate},
      note = ${order.note},
      confirmed_at = ${order.confirmedAt},
      delivered_at = ${order.deliveredAt},
      cancelled_at = ${order.cancelledAt}
    WHERE id = ${order.id}`);
}

/** Also stores the totals of `lines` on the order. */
export async function replaceOrderLines(
  transaction: Transaction,
  { id, currency }: OrderRecord,
  lines: readonly LineRecord[],
): Promise<void> {
  const { net, vat, total } = calculateDocumentTotals(lines, currency);
  await replaceLines(transaction, ORDER_LINES, id, lines);
  await transaction.execute(
    sql`UPDATE orders SET net = ${net}, vat = ${vat}, total = ${total} WHERE id = ${id}`,
  );
}

export async function deleteOrder(transaction: Transaction, orderId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM orders WHERE id = ${orderId}`);
}
