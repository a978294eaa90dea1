import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { getDealRecord } from '../deals/queries.ts';
import { getVatDefaults } from '../lines/queries.ts';
import { buildLineRecords } from '../lines/rules.ts';
import { getQuote } from '../quotes/queries.ts';
import { requireApprovedQuote } from '../quotes/rules.ts';
import { findRateToBase } from '../rates/queries.ts';
import {
  deleteOrder,
  getOrder,
  getOrderHeader,
  insertOrder,
  replaceOrderLines,
  updateOrder,
} from './queries.ts';
import { requireStockQuantities } from './rules.ts';
import type { NewOrder, Order, OrderChanges } from './schemas.ts';

/** What an order takes from its deal or quote. */
type OrderSource = Pick<Order, 'dealId' | 'accountId' | 'currency' | 'rateToBase' | 'lines'>;

async function getQuoteSource(
  transaction: Transaction,
  quoteId: string,
  dealId: string | undefined,
): Promise<OrderSource> {
  const quote = await getQuote(transaction, quoteId);
  if (dealId && (await getDealRecord(transaction, dealId)).id !== quote.dealId) {
    throw new InvalidFieldError('quoteId', `Expected a quote of deal ${dealId}.`);
  }
  requireApprovedQuote(quote);
  return quote;
}

async function getDealSource(
  transaction: Transaction,
  dealId: string | undefined,
): Promise<OrderSource> {
  if (!dealId) {
    throw new InvalidFieldError('dealId', 'Expected dealId or quoteId.');
  }
  const { accountId, currency, rateToBase } = await getDealRecord(transaction, dealId);
  const currentRate = await findRateToBase(transaction, currency, transaction.today);
  return { dealId, accountId, currency, rateToBase: currentRate ?? rateToBase, lines: [] };
}

export async function createOrder(transaction: Transaction, newOrder: NewOrder): Promise<Order> {
  const source = newOrder.quoteId
    ? await getQuoteSource(transaction, newOrder.quoteId, newOrder.dealId)
    : await getDealSource(transaction, newOrder.dealId);
  const record = {
    id: newOrder.id ?? randomUUID(),
    dealId: source.dealId,
    quoteId: newOrder.quoteId ?? null,
    deliveryDate: newOrder.deliveryDate ?? null,
    note: newOrder.note ?? '',
    currency: source.currency,
    rateToBase: source.rateToBase,
  };
  const vatDefaults = await getVatDefaults(transaction, source.accountId);
  const lines = buildLineRecords(newOrder.lines ?? source.lines, vatDefaults);
  await insertOrder(transaction, record);
  await replaceOrderLines(transaction, record, lines);

  const order = await getOrder(transaction, record.id);
  // Lines copied from a quote are checked at confirmation, after the user could correct them.
  if (newOrder.lines) {
    requireStockQuantities(order);
  }
  return order;
}

export async function changeOrder(
  transaction: Transaction,
  orderId: string,
  { lines, ...changes }: OrderChanges,
): Promise<Order> {
  const order = { ...(await getOrder(transaction, orderId)), ...changes };
  requireStatus('Order', order, lines ? ['draft'] : ['draft', 'confirmed']);
  await updateOrder(transaction, order);
  if (!lines) {
    return order;
  }

  const vatDefaults = await getVatDefaults(transaction, order.accountId);
  await replaceOrderLines(transaction, order, buildLineRecords(lines, vatDefaults, order.lines));
  const changedOrder = await getOrder(transaction, orderId);
  requireStockQuantities(changedOrder);
  return changedOrder;
}

export async function removeOrder(transaction: Transaction, orderId: string): Promise<void> {
  requireStatus('Order', await getOrderHeader(transaction, orderId), ['draft', 'cancelled']);
  await deleteOrder(transaction, orderId);
}
