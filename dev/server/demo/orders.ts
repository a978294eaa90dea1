import type { Product } from '../../../server/src/features/products/schemas.ts';
import type { DemoContext } from './context.ts';

const DAYS_BETWEEN_ACTIONS = 2;
const DELIVERY_DAY_COUNT = 14;

const ORDERS = [
  {
    dealTitle: 'Brand refresh',
    dayOffset: -34,
    quantitiesByProductName: { 'Printed brand book': 25 },
    actions: ['confirm', 'deliver'],
  },
  {
    dealTitle: 'Booking portal',
    dayOffset: -21,
    quantitiesByProductName: { 'Kiosk tablet 13″': 6, 'Floor stand': 6, 'On-site installation': 2 },
    actions: ['confirm', 'deliver'],
  },
  {
    dealTitle: 'Fleet dashboard',
    dayOffset: -14,
    quantitiesByProductName: { 'Kiosk tablet 13″': 2, 'Floor stand': 2 },
    actions: ['confirm', 'cancel'],
  },
  {
    dealTitle: 'Loyalty programme',
    dayOffset: -5,
    quantitiesByProductName: { 'NFC reader': 14, 'Loyalty cards, box of 500': 8, 'Floor stand': 4 },
    actions: ['confirm'],
  },
  {
    dealTitle: 'Field service app',
    dayOffset: -1,
    quantitiesByProductName: {
      'Rugged field tablet': 6,
      'NFC reader': 6,
      'On-site installation': 1,
    },
    actions: [],
  },
];

export async function seedOrders({
  clients,
  getDate,
  getId,
  setClock,
}: DemoContext): Promise<void> {
  const salesperson = clients.jonas;
  for (const { dealTitle, dayOffset, quantitiesByProductName, actions } of ORDERS) {
    setClock(`${getDate(dayOffset)}T09:40:00Z`);
    const lines = await Promise.all(
      Object.entries(quantitiesByProductName).map(async ([name, qty]) => {
        const productId = getId(`product:${name}`);
        const { unit, price } = await salesperson.get<Product>(`/products/${productId}`);
        return { productId, description: name, qty: String(qty), unit, unitPrice: price };
      }),
    );
    const order = await salesperson.post('/orders', {
      dealId: getId(`deal:${dealTitle}`),
      deliveryDate: getDate(dayOffset + DELIVERY_DAY_COUNT),
      lines,
    });
    for (const [index, action] of actions.entries()) {
      setClock(`${getDate(dayOffset + (index + 1) * DAYS_BETWEEN_ACTIONS)}T12:15:00Z`);
      await salesperson.post(`/orders/${order.id}/${action}`);
    }
  }
}
