import { expect, test } from 'vitest';
import { createProduct, listStockMovements } from '../factories/products.ts';
import { createWorkspace, getErrorFields } from '../support/clients.ts';

test('the opening stock of a product is its first movement', async () => {
  const manager = await createWorkspace();

  const product = await createProduct(manager, { stock: 4 });

  expect(await listStockMovements(manager, product)).toMatchObject([
    { cause: 'opening', qty: 4, stockAfter: 4, memberName: 'Maria Manager' },
  ]);
});

test('a service with stock is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/products', { name: 'Audit', type: 'service', stock: 1 });

  expect(getErrorFields(response)).toEqual(['stock']);
});

test('a SKU that differs from an existing one only in case is refused', async () => {
  const manager = await createWorkspace();
  await createProduct(manager, { sku: 'KT-10' });

  const response = await manager.post('/products', { name: 'Stand', sku: 'kt-10' });

  expect(response.body).toMatchObject({ code: 'already_exists', errors: [{ field: 'sku' }] });
});

test.each([
  { cause: 'received', qty: 3, expectedStock: 13 },
  { cause: 'written_off', qty: 3, expectedStock: 7 },
  { cause: 'counted', qty: 3, expectedStock: 3 },
])('$cause $qty at stock 10 leaves $expectedStock', async ({ cause, qty, expectedStock }) => {
  const manager = await createWorkspace();
  const product = await createProduct(manager, { stock: 10 });

  await manager.post(`/products/${product.id}/adjust-stock`, { cause, qty });

  const [movement] = await listStockMovements(manager, product);
  expect(movement).toMatchObject({ cause, stockAfter: expectedStock });
});

test('writing off more than the stock is refused', async () => {
  const manager = await createWorkspace();
  const product = await createProduct(manager, { stock: 1 });

  const response = await manager.post(`/products/${product.id}/adjust-stock`, {
    cause: 'written_off',
    qty: 2,
  });

  expect(response.body.code).toBe('insufficient_stock');
});

test('a search finds a product by its SKU', async () => {
  const manager = await createWorkspace();
  await createProduct(manager, { name: 'Stand' });
  await createProduct(manager, { name: 'Tablet', sku: 'KT-10' });

  const response = await manager.get('/products?search=kt-');

  expect(response.body.items).toMatchObject([{ name: 'Tablet' }]);
});

test('the outOfStock filter leaves out services and stocked goods', async () => {
  const manager = await createWorkspace();
  await createProduct(manager, { name: 'Audit', type: 'service' });
  await createProduct(manager, { name: 'Stand', stock: 1 });
  await createProduct(manager, { name: 'Tablet' });

  const response = await manager.get('/products?outOfStock=true');

  expect(response.body.items).toMatchObject([{ name: 'Tablet' }]);
});

test('an archived product leaves the default list', async () => {
  const manager = await createWorkspace();
  const product = await createProduct(manager);

  await manager.patch(`/products/${product.id}`, { archived: true });

  expect((await manager.get('/products')).body.items).toEqual([]);
});
