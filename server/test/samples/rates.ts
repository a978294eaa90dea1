import { createExchangeRate } from '../factories/rates.ts';

export const samples = {
  exchangeRate: ({ manager }) => createExchangeRate(manager),
};

export const overrides = {
  createExchangeRate: () => ({ body: { currency: 'USD' } }),
};
