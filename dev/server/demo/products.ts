import type { DemoContext } from './context.ts';

const PRODUCTS = [
  { name: 'Kiosk tablet 13″', sku: 'KT-13', price: '690', stock: 12 },
  { name: 'Floor stand', sku: 'FS-01', price: '240', stock: 18 },
  { name: 'NFC reader', sku: 'NFC-2', price: '85', stock: 40 },
  { name: 'Rugged field tablet', sku: 'RT-10', price: '1140', stock: 4 },
  { name: 'Loyalty cards, box of 500', sku: 'LC-500', price: '165', stock: 20 },
  { name: 'Printed brand book', sku: 'BB-01', price: '48', stock: 25 },
  { name: 'UX design', sku: 'S-DES', price: '110', type: 'service', unit: 'hour' },
  { name: 'Web development', sku: 'S-DEV', price: '100', type: 'service', unit: 'hour' },
  { name: 'On-site installation', sku: 'S-INS', price: '780', type: 'service', unit: 'day' },
  { name: 'Hosting and support', sku: 'S-HOST', price: '450', type: 'service', unit: 'month' },
];

const ADJUSTMENTS = [
  { name: 'Floor stand', dayOffset: -52, cause: 'written_off', qty: 1, note: 'Bent in transit' },
  { name: 'Kiosk tablet 13″', dayOffset: -45, cause: 'received', qty: 10, note: 'Delivery 4471' },
  { name: 'Floor stand', dayOffset: -44, cause: 'received', qty: 6, note: 'Delivery 4480' },
  { name: 'NFC reader', dayOffset: -41, cause: 'counted', qty: 38, note: 'Quarterly count' },
];

export async function seedProducts(context: DemoContext): Promise<void> {
  const { clients, getDate, getId, setClock, setId } = context;
  setClock(`${getDate(-90)}T08:00:00Z`);
  for (const product of PRODUCTS) {
    setId(`product:${product.name}`, (await clients.helmi.post('/products', product)).id);
  }
  for (const { name, dayOffset, ...adjustment } of ADJUSTMENTS) {
    setClock(`${getDate(dayOffset)}T11:20:00Z`);
    await clients.helmi.post(`/products/${getId(`product:${name}`)}/adjust-stock`, adjustment);
  }
}
