import { getBody } from '../support/clients.ts';

export function createProduct(client, fields = {}) {
  return getBody(client.post('/products', { name: 'Kiosk tablet', price: '100', ...fields }));
}

export async function getStock(client, product) {
  return (await getBody(client.get(`/products/${product.id}`))).stock;
}

export async function listStockMovements(client, product) {
  return (await getBody(client.get(`/products/${product.id}/movements`))).items;
}
