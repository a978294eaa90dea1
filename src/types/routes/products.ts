export interface ProductRoutes {
  Products: undefined;
  OrderDetail: { orderId: string };
}
