import { createConfirmedOrder, createOrder } from '../factories/orders.ts';
import { createApprovedQuote } from '../factories/quotes.ts';

export const samples = {
  order: async ({ manager, getId }) => createOrder(manager, { dealId: await getId('deal') }),
  confirmedOrder: async ({ manager, getId }) =>
    createConfirmedOrder(manager, { dealId: await getId('deal') }),
  orderableQuote: async ({ manager, getId }) =>
    createApprovedQuote(manager, { dealId: await getId('deal') }),
};

export const aliases = {
  'createOrder.quoteId': 'orderableQuote',
  'deliverOrder.{id}': 'confirmedOrder',
};

export const overrides = {
  createOrder: async ({ getId }) => ({ body: { dealId: await getId('deal') } }),
};
