import { expect, test } from 'vitest';
import { buildProductLine, createConfirmedOrder, createOrder } from '../../factories/orders.ts';
import { createProduct, getStock, listStockMovements } from '../../factories/products.ts';
import { addMember, createWorkspace } from '../../support/clients.ts';

async function createStockedOrder({ stock, quantities }) {
  const manager = await createWorkspace();
  const product = await createProduct(manager, { stock });
  const lines = quantities.map(qty => buildProductLine(product, qty));
  const order = await createOrder(manager, { lines });
  return { manager, product, order, path: `/orders/${order.id}` };
}

test('confirming records one movement for the sum of the lines of a product', async () => {
  const { manager, product, path } = await createStockedOrder({ stock: 9, quantities: ['2', '3'] });

  await manager.post(`${path}/confirm`);

  expect(await listStockMovements(manager, product)).toMatchObject([
    { cause: 'order_confirmed', qty: -5, stockAfter: 4, orderNumber: 'SO-0001' },
    { cause: 'opening' },
  ]);
});

test('confirming twice reduces stock once', async () => {
  const { manager, product, path } = await createStockedOrder({ stock: 9, quantities: ['2'] });

  await Promise.all([manager.post(`${path}/confirm`), manager.post(`${path}/confirm`)]);

  expect(await getStock(manager, product)).toBe(7);
});

test('lines that together exceed the stock are refused without allowNegativeStock', async () => {
  const { manager, path } = await createStockedOrder({ stock: 3, quantities: ['2', '2'] });

  const response = await manager.post(`${path}/confirm`);

  expect(response.body.code).toBe('insufficient_stock');
});

test('a shortage blocks a salesperson who sends allowNegativeStock', async () => {
  const { manager, path } = await createStockedOrder({ stock: 1, quantities: ['2'] });
  const salesperson = await addMember(manager, 'sales');

  const response = await salesperson.post(`${path}/confirm`, { allowNegativeStock: true });

  expect(response.body.code).toBe('insufficient_stock');
});

test('a manager who sends allowNegativeStock takes stock below zero', async () => {
  const { manager, product, path } = await createStockedOrder({ stock: 1, quantities: ['2'] });

  await manager.post(`${path}/confirm`, { allowNegativeStock: true });

  expect(await getStock(manager, product)).toBe(-1);
});

test('12 concurrent confirmations by a salesperson stop at stock 0', async () => {
  const manager = await createWorkspace();
  const salesperson = await addMember(manager, 'sales');
  const product = await createProduct(manager, { stock: 5 });
  const lines = [buildProductLine(product, '1')];
  const orders = await Promise.all(
    Array.from({ length: 12 }, () => createOrder(manager, { lines })),
  );

  const responses = await Promise.all(
    orders.map(order => salesperson.post(`/orders/${order.id}/confirm`)),
  );

  expect(responses.filter(response => response.ok)).toHaveLength(5);
  expect(await getStock(manager, product)).toBe(0);
});

test('an order of a service is confirmed without a stock movement', async () => {
  const manager = await createWorkspace();
  const service = await createProduct(manager, { type: 'service' });

  await createConfirmedOrder(manager, { lines: [buildProductLine(service, '1.5')] });

  expect(await listStockMovements(manager, service)).toEqual([]);
});

test('cancelling a confirmed order returns its stock', async () => {
  const { manager, product, path } = await createStockedOrder({ stock: 5, quantities: ['2'] });
  await manager.post(`${path}/confirm`);

  await manager.post(`${path}/cancel`);

  const [movement] = await listStockMovements(manager, product);
  expect(movement).toMatchObject({ cause: 'order_cancelled', qty: 2, stockAfter: 5 });
});

test('cancelling a draft leaves stock unchanged', async () => {
  const { manager, product, path } = await createStockedOrder({ stock: 5, quantities: ['2'] });

  await manager.post(`${path}/cancel`);

  expect(await getStock(manager, product)).toBe(5);
});

test('cancelling a delivered order is refused', async () => {
  const { manager, path } = await createStockedOrder({ stock: 5, quantities: ['2'] });
  await manager.post(`${path}/confirm`);
  await manager.post(`${path}/deliver`);

  const response = await manager.post(`${path}/cancel`);

  expect(response.body.code).toBe('invalid_status');
});

test('deleting a product that is on an order is refused', async () => {
  const { manager, product } = await createStockedOrder({ stock: 5, quantities: ['2'] });

  const response = await manager.delete(`/products/${product.id}`);

  expect(response.body.code).toBe('record_in_use');
});

test('deleting the deal of a confirmed order is refused', async () => {
  const { manager, order, path } = await createStockedOrder({ stock: 5, quantities: ['2'] });
  await manager.post(`${path}/confirm`);

  const response = await manager.delete(`/deals/${order.dealId}`);

  expect(response.body.code).toBe('record_in_use');
});
