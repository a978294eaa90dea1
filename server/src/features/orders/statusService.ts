import type { Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { applyStockChanges } from '../products/stockQueries.ts';
import { getOrder, updateOrder } from './queries.ts';
import { requireStockQuantities, requireSufficientStock } from './rules.ts';
import type { Order, OrderConfirmation } from './schemas.ts';

export async function confirmOrder(
  transaction: Transaction,
  orderId: string,
  { allowNegativeStock }: OrderConfirmation,
): Promise<Order> {
  const order = await getOrder(transaction, orderId);
  requireStatus('Order', order, ['draft']);
  if (order.lines.length === 0) {
    throw new InvalidFieldError('lines', 'Expected at least 1 line.');
  }
  requireStockQuantities(order);
  if (!allowNegativeStock || !hasPermission(transaction.role, 'stock:allowNegative')) {
    requireSufficientStock(order);
  }

  const changes = order.goods.map(({ productId, qty }) => ({ productId, qty: -qty }));
  await applyStockChanges(transaction, changes, { cause: 'order_confirmed', order });
  await updateOrder(transaction, { ...order, status: 'confirmed', confirmedAt: transaction.now });
  return getOrder(transaction, orderId);
}

export async function deliverOrder(transaction: Transaction, orderId: string): Promise<Order> {
  const order = await getOrder(transaction, orderId);
  requireStatus('Order', order, ['confirmed']);

  const deliveredOrder: Order = { ...order, status: 'delivered', deliveredAt: transaction.now };
  await updateOrder(transaction, deliveredOrder);
  return deliveredOrder;
}

export async function cancelOrder(transaction: Transaction, orderId: string): Promise<Order> {
  const order = await getOrder(transaction, orderId);
  requireStatus('Order', order, ['draft', 'confirmed']);

  if (order.status === 'confirmed') {
    await applyStockChanges(transaction, order.goods, { cause: 'order_cancelled', order });
  }
  await updateOrder(transaction, { ...order, status: 'cancelled', cancelledAt: transaction.now });
  return getOrder(transaction, orderId);
}
