export const overrides = {
  listInvoiceDetails: async ({ getId }) => ({ query: { ids: await getId('invoice') } }),
  listQuoteDetails: async ({ getId }) => ({ query: { ids: await getId('quote') } }),
  listOrderDetails: async ({ getId }) => ({ query: { ids: await getId('order') } }),
};
