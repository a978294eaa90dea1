import { createProduct } from '../factories/products.ts';

export const samples = {
  product: ({ manager }) => createProduct(manager, { stock: 10 }),
};
