import { getBody } from '../support/clients.ts';
import { createDeal } from './deals.ts';

export function buildProductLine(product, qty) {
  return { productId: product.id, description: product.name, qty, unitPrice: product.price };
}

/** By default one line without a product, totalling 248.00. */
export async function createOrder(client, fields = {}) {
  const dealId = fields.dealId ?? (await createDeal(client)).id;
  const lines = [{ description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24' }];
  return getBody(client.post('/orders', { lines, ...fields, dealId }));
}

export async function createConfirmedOrder(client, fields = {}) {
  const order = await createOrder(client, fields);
  return getBody(client.post(`/orders/${order.id}/confirm`));
}
