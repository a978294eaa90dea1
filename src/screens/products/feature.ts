import Package from 'lucide-react-native/icons/package';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import { getOrderListQuery } from '../../api/orders';
import { getProductListQuery } from '../../api/products';
import type { AppFeature } from '../../types/feature';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrderEditorScreen } from './OrderEditorScreen';
import { OrdersSection } from './OrdersSection';
import { ProductDetailScreen } from './ProductDetailScreen';
import { ProductsScreen } from './ProductsScreen';

export const productsFeature: AppFeature = {
  screens: [
    { name: 'Products', component: ProductsScreen, path: 'products', permission: 'products:read' },
    {
      name: 'ProductDetail',
      component: ProductDetailScreen,
      path: 'products/:productId',
      permission: 'products:read',
    },
    {
      name: 'OrderDetail',
      component: OrderDetailScreen,
      path: 'orders/:orderId',
      permission: 'sales:read',
    },
    {
      name: 'OrderEditor',
      component: OrderEditorScreen,
      path: 'order-editor',
      permission: 'sales:edit',
    },
  ],
  sidebarItems: [
    {
      route: 'Products',
      label: 'Products & orders',
      icon: Package,
      section: 'Sales',
      order: 50,
      permission: 'products:read',
    },
  ],
  dealSections: [{ component: OrdersSection, order: 30 }],
  getPrefetchQueries: ({ member }) =>
    hasPermission(member.role, 'products:read')
      ? [getProductListQuery({}), getOrderListQuery({})]
      : [],
};
