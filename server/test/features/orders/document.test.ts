import { expect, test } from 'vitest';
import { createConfirmedOrder, createOrder } from '../../factories/orders.ts';
import { createWorkspace } from '../../support/clients.ts';

test("an order's document shows its number and total", async () => {
  const manager = await createWorkspace();
  const order = await createConfirmedOrder(manager);

  const response = await manager.get(`/orders/${order.id}/document`);

  expect(response.text).toContain('SO-0001');
  expect(response.text).toContain('248.00');
});

test("a draft's document is watermarked", async () => {
  const manager = await createWorkspace();
  const order = await createOrder(manager);

  const response = await manager.get(`/orders/${order.id}/document`);

  expect(response.text).toContain('Draft');
});
