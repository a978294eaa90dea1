import type { OrderHeader } from '../../api/orders';
import type { BadgeProps } from '../ui/Badge';

export const ORDER_BADGES: Record<OrderHeader['status'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  confirmed: { label: 'Confirmed', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};
