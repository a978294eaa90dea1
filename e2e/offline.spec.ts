import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { getButton, getVisibleText, openApp, tapButton } from './support/app';
import { createDeals } from './support/deals';
import { PHONE } from './support/environment';
import { restartOffline, waitForCachedUrls, waitForStoredDocument } from './support/offline';

const OFFLINE_BANNER = 'Offline – changes will sync';
function createLines(description) {
  return [{ description, qty: '1', unitPrice: '100' }];
}

async function createRecordOfEachKind(manager) {
  const [{ id: dealId, accountId }] = await createDeals(manager, ['Webshop']);
  const project = await manager.post('/projects', { name: 'Loyalty pilot', accountId });
  const task = await manager.post('/tasks', {
    projectId: project.id,
    title: 'Wireframes',
    description: 'Checkout first',
    assigneeId: manager.member.id,
  });
  const product = await manager.post('/products', { name: 'Kiosk', price: '100' });
  const quote = await manager.post('/quotes', { dealId, lines: createLines('Discovery') });
  const order = await manager.post('/orders', { dealId, lines: createLines('Installation') });
  const invoice = await manager.post('/invoices', { accountId, lines: createLines('Hosting') });
  return { dealId, accountId, project, task, product, quote, order, invoice };
}

async function listStoredKeys(page, user) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter(key => key.includes(user.member.id));
}

test('a cold start without a connection opens the main lists and their details', async ({
  page,
}) => {
  const manager = await createWorkspace();
  const { dealId, accountId, project, task, product, quote, order, invoice } =
    await createRecordOfEachKind(manager);
  await page.setViewportSize(PHONE);
  await openApp(page, manager);
  await waitForCachedUrls(page, [`/projects/${project.id}/board-columns`]);

  await restartOffline(page, '/');

  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  for (const [path, text] of [
    ['/accounts', 'Kivi Lifts'],
    [`/accounts/${accountId}`, 'Webshop'],
    ['/pipelines', 'Webshop'],
    [`/deals/${dealId}`, 'Kivi Lifts'],
    ['/quotes', 'Kivi Lifts'],
    [`/quotes/${quote.id}`, 'Discovery'],
    ['/products', 'Kiosk'],
    [`/products/${product.id}`, 'Kiosk'],
    [`/orders/${order.id}`, 'Installation'],
    ['/projects', 'Loyalty pilot'],
    [`/projects/${project.id}/Board`, 'Wireframes'],
    [`/tasks/${task.id}`, 'Checkout first'],
    ['/invoices', 'Kivi Lifts'],
    [`/invoices/${invoice.id}`, 'Hosting'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(text).filter({ visible: true }).first(), path).toBeVisible();
  }
});

for (const listPath of ['/invoices', '/quotes', '/orders']) {
  test(`the 120th row of ${listPath} opens with its lines after an offline start`, async ({
    page,
  }) => {
    const manager = await createWorkspace();
    const [{ id: dealId, accountId }] = await createDeals(manager, ['Webshop']);
    const parent = listPath === '/invoices' ? { accountId } : { dealId };
    const oldest = await manager.post(listPath, { ...parent, lines: createLines('Oldest line') });
    for (let index = 1; index < 120; index += 1) {
      await manager.post(listPath, { ...parent, lines: createLines('Newer line') });
    }
    await openApp(page, manager);
    await waitForStoredDocument(page, 'Oldest line');

    await restartOffline(page, `${listPath}/${oldest.id}`);

    await expect(getVisibleText(page, 'Oldest line')).toBeVisible();
  });
}

test("an edit of a line's text reaches the offline copy of an invoice", async ({ page }) => {
  const manager = await createWorkspace();
  const { invoice } = await createRecordOfEachKind(manager);
  await openApp(page, manager, `/invoices/${invoice.id}`);
  await waitForStoredDocument(page, 'Hosting');
  await page.goto('/');
  await manager.patch(`/invoices/${invoice.id}`, { lines: createLines('Managed hosting') });
  await waitForStoredDocument(page, 'Managed hosting');

  await restartOffline(page, `/invoices/${invoice.id}`);

  await expect(getVisibleText(page, 'Managed hosting')).toBeVisible();
});

test('a search without a connection says that it covers only saved rows', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, '/accounts');
  await waitForCachedUrls(page, ['/accounts']);
  await restartOffline(page, '/accounts');

  await page.getByLabel('Search accounts').fill('hald');

  await expect(page.getByText('Only the accounts saved on this device are shown.')).toBeVisible();
  await expect(getButton(page, 'Halden Foods')).toBeVisible();
});

test("a board's column whose cards are not cached shows no count", async ({ page }) => {
  const manager = await createWorkspace();
  const { project, task } = await createRecordOfEachKind(manager);
  await manager.patch(`/tasks/${task.id}`, { done: true });
  await page.setViewportSize(PHONE);
  await openApp(page, manager);
  await waitForCachedUrls(page, [`/projects/${project.id}/board-columns`]);

  await restartOffline(page, `/projects/${project.id}/Board`);

  await expect(page.getByRole('tab', { name: /Done/ })).toContainText('–');
});

test("this week's total shows after an offline start", async ({ page }) => {
  const manager = await createWorkspace();
  const { project } = await createRecordOfEachKind(manager);
  const today = new Date().toISOString().slice(0, 10);
  const period = { start: `${today}T00:00:00Z`, end: `${today}T00:30:00Z` };
  await manager.post('/time-entries', { projectId: project.id, ...period });
  await openApp(page, manager);
  await waitForCachedUrls(page, [`/projects/${project.id}/board-columns`]);

  await restartOffline(page, '/time');

  await expect(getVisibleText(page, 'This week').locator('..')).toContainText('0:30');
});

test("signing out removes the member's data from the device", async ({ page }) => {
  const manager = await createWorkspace();
  await openApp(page, manager, '/accounts');
  await waitForCachedUrls(page, ['/accounts']);

  await tapButton(page, 'Your profile');
  await tapButton(page, /^Sign out, /);
  await tapButton(page, 'Sign out');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await listStoredKeys(page, manager)).toEqual([]);
});

test('approving a quote offline says that it needs a connection', async ({ page }) => {
  const manager = await createWorkspace();
  const { quote } = await createRecordOfEachKind(manager);
  await manager.post(`/quotes/${quote.id}/submit`);
  await openApp(page, manager, `/quotes/${quote.id}`);
  await waitForCachedUrls(page, [`/quotes/${quote.id}`]);
  await restartOffline(page, `/quotes/${quote.id}`);

  await tapButton(page, /^Approve/);

  await expect(page.getByText(/^This needs a connection/)).toBeVisible();
});

test('sending an invoice offline says that it needs a connection and keeps the address', async ({
  page,
}) => {
  const manager = await createWorkspace();
  const { invoice } = await createRecordOfEachKind(manager);
  await openApp(page, manager);
  await waitForStoredDocument(page, 'Hosting');
  await restartOffline(page, `/invoices/${invoice.id}`);
  await tapButton(page, /^Send/);
  const addressField = page.getByRole('dialog').getByRole('textbox').first();
  await addressField.fill('billing@kivi.example');

  await tapButton(page, /^Send/);

  await expect(page.getByText(/^This needs a connection/)).toBeVisible();
  await expect(addressField).toHaveValue('billing@kivi.example');
});

test("the dashboard follows another member's payment", async ({ page }) => {
  const manager = await createWorkspace();
  const { invoice } = await createRecordOfEachKind(manager);
  await openApp(page, await addMember(manager, 'finance'));
  await expect(getButton(page, /^Revenue this month/)).toContainText('€0');

  await manager.post(`/invoices/${invoice.id}/send`, { recipientEmails: [] });
  await manager.post(`/invoices/${invoice.id}/payments`, { amount: '100' });

  await expect(getButton(page, /^Revenue this month/)).toContainText('€100');
});

test('a role change removes invoices from the screen and the device', async ({ page }) => {
  const manager = await createWorkspace();
  const { invoice } = await createRecordOfEachKind(manager);
  const finance = await addMember(manager, 'finance');
  await openApp(page, finance, `/invoices/${invoice.id}`);
  await waitForCachedUrls(page, ['/invoices', `/invoices/${invoice.id}`]);
  await waitForStoredDocument(page, 'Hosting');

  await manager.patch(`/members/${finance.member.id}`, { role: 'member' });

  await expect(getVisibleText(page, 'Not allowed')).toBeVisible();
  expect((await listStoredKeys(page, finance)).join()).not.toContain('/invoices');
});
