import { expect, test } from 'vitest';
import { createDeal } from '../../factories/deals.ts';
import { buildProductLine, createConfirmedOrder, createOrder } from '../../factories/orders.ts';
import { createProduct } from '../../factories/products.ts';
import { createApprovedQuote, createQuote } from '../../factories/quotes.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

test('an order from a deal is a numbered draft with the totals of its lines', async () => {
  const manager = await createWorkspace();

  const order = await createOrder(manager);

  expect(order).toMatchObject({ number: 'SO-0001', status: 'draft', total: '248.00' });
});

test("an order from an approved quote copies the quote's lines with their products", async () => {
  const manager = await createWorkspace();
  const product = await createProduct(manager);
  const quote = await createApprovedQuote(manager, { lines: [buildProductLine(product, '2')] });

  const response = await manager.post('/orders', { quoteId: quote.id });

  expect(response.body).toMatchObject({
    dealId: quote.dealId,
    total: quote.total,
    lines: [{ productId: product.id, qty: '2' }],
  });
});

test('an order from a draft quote is refused', async () => {
  const manager = await createWorkspace();
  const quote = await createQuote(manager);

  const response = await manager.post('/orders', { quoteId: quote.id });

  expect(response.status).toBe(409);
});

test("an order from another deal's quote is refused", async () => {
  const manager = await createWorkspace();
  const quote = await createApprovedQuote(manager);
  const otherDeal = await createDeal(manager);

  const response = await manager.post('/orders', { quoteId: quote.id, dealId: otherDeal.id });

  expect(getErrorFields(response)).toEqual(['quoteId']);
});

test('an order without a deal or a quote is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/orders', {});

  expect(getErrorFields(response)).toEqual(['dealId']);
});

test("an order takes its deal's currency and rate when the rate table has none", async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager, { currency: 'USD', rateToBase: '0.8' });

  const order = await createOrder(manager, { dealId: deal.id });

  expect(order).toMatchObject({ currency: 'USD', rateToBase: '0.8' });
});

test('a fractional quantity of goods is refused', async () => {
  const manager = await createWorkspace();
  const order = await createOrder(manager);
  const lines = [buildProductLine(await createProduct(manager), '1.5')];

  const response = await manager.patch(`/orders/${order.id}`, { lines });

  expect(getErrorFields(response)).toEqual(['lines.0.qty']);
});

test('changing the lines of a draft recalculates its total', async () => {
  const manager = await createWorkspace();
  const order = await createOrder(manager);
  const lines = [{ description: 'Audit', qty: '1.5', unitPrice: '33.33', vatPct: '24' }];

  const response = await manager.patch(`/orders/${order.id}`, { lines });

  expect(response.body.total).toBe('62.00');
});

test('changing the lines of a confirmed order is refused', async () => {
  const manager = await createWorkspace();
  const order = await createConfirmedOrder(manager);

  const response = await manager.patch(`/orders/${order.id}`, { lines: [] });

  expect(response.body.code).toBe('invalid_status');
});

test('confirming an order without lines is refused', async () => {
  const manager = await createWorkspace();
  const order = await createOrder(manager, { lines: [] });

  const response = await manager.post(`/orders/${order.id}/confirm`);

  expect(getErrorFields(response)).toEqual(['lines']);
});

test('deleting a confirmed order is refused', async () => {
  const manager = await createWorkspace();
  const order = await createConfirmedOrder(manager);

  const response = await manager.delete(`/orders/${order.id}`);

  expect(response.body.code).toBe('invalid_status');
});

test('the number of a deleted order is not reused', async () => {
  const manager = await createWorkspace();
  await getBody(manager.delete(`/orders/${(await createOrder(manager)).id}`));

  const order = await createOrder(manager);

  expect(order.number).toBe('SO-0002');
});

test('the second page of orders continues with the older ones', async () => {
  const manager = await createWorkspace();
  await createOrder(manager);
  await createOrder(manager);
  const { nextCursor } = await getBody(manager.get('/orders?limit=1'));

  const response = await manager.get(`/orders?limit=1&cursor=${nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ number: 'SO-0001' }], nextCursor: null });
});

test('an order names the invoice that was created from it', async () => {
  const manager = await createWorkspace();
  const order = await createConfirmedOrder(manager);

  const invoice = await getBody(manager.post('/invoices', { orderId: order.id }));

  expect((await manager.get(`/orders/${order.id}`)).body.invoiceId).toBe(invoice.id);
});

test('the productId filter lists only the orders with a line of that product', async () => {
  const manager = await createWorkspace();
  const product = await createProduct(manager);
  const order = await createOrder(manager, { lines: [buildProductLine(product, '1')] });
  await createOrder(manager);

  const response = await manager.get(`/orders?productId=${product.id}`);

  expect(response.body.items).toMatchObject([{ id: order.id }]);
});
