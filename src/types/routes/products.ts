export interface ProductRoutes {
  Products: { view?: 'products' | 'orders' } | undefined;
  ProductDetail: { productId: string };
  OrderDetail: { orderId: string };
  /** Edits `orderId`; without it, creates an order for `dealId`. */
  OrderEditor: { orderId: string; dealId?: undefined } | { orderId?: undefined; dealId: string };
}
