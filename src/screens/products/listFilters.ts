export const PRODUCT_FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'goods', label: 'Goods' },
  { value: 'services', label: 'Services' },
  { value: 'outOfStock', label: 'Out of stock' },
  { value: 'archived', label: 'Archived' },
] as const;

export const PRODUCT_FILTERS = {
  all: {
    query: {},
    empty: {
      title: 'No products yet',
      message: 'List what you sell, then add it to quotes and orders with one tap.',
    },
  },
  goods: {
    query: { type: 'goods' },
    empty: { title: 'No goods', message: 'Goods are products whose stock you follow.' },
  },
  services: {
    query: { type: 'service' },
    empty: { title: 'No services', message: 'Services have a price but no stock.' },
  },
  outOfStock: {
    query: { outOfStock: 'true' },
    empty: { title: 'Everything is in stock', message: 'Goods that run out show here.' },
  },
  archived: {
    query: { archived: 'true' },
    empty: { title: 'Nothing archived', message: 'Archive a product that you no longer sell.' },
  },
} as const;

export const ORDER_FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'confirmed', label: 'To deliver' },
  { value: 'delivered', label: 'Delivered' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

export const EMPTY_ORDER_TEXTS = {
  all: { title: 'No orders yet', message: 'An order starts from a deal or an approved quote.' },
  draft: { title: 'No drafts', message: 'Orders wait here until they are confirmed.' },
  confirmed: { title: 'Nothing to deliver', message: 'Confirmed orders show here.' },
  delivered: { title: 'Nothing delivered yet', message: 'Delivered orders show here.' },
  cancelled: { title: 'Nothing cancelled', message: 'Cancelled orders show here.' },
};
