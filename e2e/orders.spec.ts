import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { fillField, getVisibleText, openApp, tapButton } from './support/app';
import { PHONE } from './support/environment';

/** A workspace with a deal and a product of which 1 is in stock. */
async function createStockedWorkspace() {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  const { items: pipelines } = await manager.get('/pipelines?kind=sales');
  const deal = await manager.post('/deals', {
    title: 'Store kiosks',
    accountId: account.id,
    stageId: pipelines[0].stages[0].id,
  });
  const product = await manager.post('/products', { name: 'Kiosk', price: '100', stock: 1 });

  const createOrder = qty =>
    manager.post('/orders', {
      dealId: deal.id,
      lines: [{ productId: product.id, description: 'Kiosk', qty, unitPrice: '100' }],
    });
  const getStock = async () => (await manager.get(`/products/${product.id}`)).stock;
  return { manager, deal, createOrder, getStock };
}

test('acceptance check 10: a shortage warns a salesperson and blocks the confirmation', async ({
  page,
}) => {
  const { manager, createOrder, getStock } = await createStockedWorkspace();
  const order = await createOrder('2');
  await openApp(page, await addMember(manager, 'sales'), `/orders/${order.id}`);

  await tapButton(page, 'Confirm order');

  await expect(page.getByText('Only a manager can confirm this order.')).toBeVisible();
  await expect(getVisibleText(page, 'Kiosk: 2 ordered, 1 in stock')).toBeVisible();
  await expect(getVisibleText(page, 'Draft')).toBeVisible();
  expect(await getStock()).toBe(1);
});

test('a manager who accepts the shortage warning takes stock below zero', async ({ page }) => {
  const { manager, createOrder, getStock } = await createStockedWorkspace();
  await openApp(page, manager, `/orders/${(await createOrder('2')).id}`);

  await tapButton(page, 'Confirm order');
  await tapButton(page, 'Confirm anyway');

  await expect.poll(getStock).toBe(-1);
});

test("an order created from a deal on a phone reduces its product's stock", async ({ page }) => {
  const { manager, deal, getStock } = await createStockedWorkspace();
  await page.setViewportSize(PHONE);
  await openApp(page, manager, `/deals/${deal.id}`);

  await tapButton(page, 'Create order');
  await tapButton(page, 'Add product');
  await page.getByRole('radio', { name: /^Kiosk/ }).tap();
  await tapButton(page, 'Save order');
  await tapButton(page, 'Confirm order');

  await expect.poll(getStock).toBe(0);
});

test('an invoice created from a confirmed order is linked from the order', async ({ page }) => {
  const { manager, createOrder } = await createStockedWorkspace();
  const order = await manager.post(`/orders/${(await createOrder('1')).id}/confirm`);
  await openApp(page, manager, `/orders/${order.id}`);

  await tapButton(page, 'Order actions');
  await tapButton(page, 'Create invoice');
  await expect(page).toHaveURL(/\/invoices\//);
  await page.goBack();

  await expect(getVisibleText(page, 'The invoice for this order')).toBeVisible();
});

test("goods received are added to a new product's opening stock", async ({ page }) => {
  await openApp(page, await createWorkspace(), '/products');
  await tapButton(page, 'Add first product');
  await fillField(page, 'Name', 'Floor stand');
  await fillField(page, 'Price before VAT', '240');
  await fillField(page, 'Opening stock', '3');
  await tapButton(page, 'Save');

  await tapButton(page, 'Adjust stock');
  await fillField(page, 'Quantity', '4');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, '7 in stock')).toBeVisible();
});

test('a fractional quantity of goods is refused with its line number', async ({ page }) => {
  const { manager, createOrder } = await createStockedWorkspace();
  await openApp(page, manager, `/orders/${(await createOrder('1')).id}`);
  await tapButton(page, 'Edit order');

  await page.getByRole('textbox', { name: /Qty/ }).fill('1.5');
  await tapButton(page, 'Save order');

  await expect(page.getByText('Line 1: goods are ordered in whole numbers')).toBeVisible();
});
