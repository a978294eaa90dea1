import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';

const RECEIPT = { name: 'taxi.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };

async function createBillOf300() {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Fjell Hotels' });
  await manager.post('/projects', { name: 'Booking portal', accountId: account.id });
  await manager.post('/projects', { name: 'Webshop', accountId: account.id });
  const bill = await manager.post('/bills', { kind: 'bill', supplier: 'Cloudyard', amount: '300' });
  return { manager, bill };
}

async function addShare(page, projectName, text) {
  await tapButton(page, 'Add project');
  await page.getByRole('radio', { name: projectName }).last().tap();
  await fillField(page, `Share of ${projectName}`, text);
}

async function listSplitAmounts(manager, bill) {
  const { splits } = await manager.get(`/bills/${bill.id}`);
  return splits.map(split => split.amount);
}

async function attachReceipt(page, buttonLabel) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonLabel);
  await (await fileChooser).setFiles(RECEIPT);
}

test('a bill of 300 is refused as 100 and 150, and saved as 100 and 200', async ({ page }) => {
  const { manager, bill } = await createBillOf300();
  await openApp(page, manager, `/bills/${bill.id}`);
  await tapButton(page, 'Split');
  await addShare(page, 'Booking portal', '100');
  await addShare(page, 'Webshop', '150');

  await tapButton(page, 'Save');
  await expect(getVisibleText(page, '€50.00 is not allocated yet')).toBeVisible();
  await expect(getVisibleText(page, 'Not saved: the shares don’t add up yet.')).toBeVisible();
  expect(await listSplitAmounts(manager, bill)).toEqual([]);

  await fillField(page, 'Share of Webshop', '200');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Split saved')).toBeVisible();
  expect(await listSplitAmounts(manager, bill)).toEqual(['100.00', '200.00']);
});

test('percentages completed with the rest are saved as amounts', async ({ page }) => {
  const { manager, bill } = await createBillOf300();
  await openApp(page, manager, `/bills/${bill.id}/splits`);
  await page.getByRole('radio', { name: 'Percentages' }).tap();
  await addShare(page, 'Booking portal', '25');
  await addShare(page, 'Webshop', '50');

  await tapButton(page, 'Add the rest to Webshop');
  await tapButton(page, 'Save');

  await expect.poll(() => listSplitAmounts(manager, bill)).toEqual(['75.00', '225.00']);
});

test('editing the amount of a split bill keeps the proportions', async ({ page }) => {
  const { manager, bill } = await createBillOf300();
  await manager.patch(`/bills/${bill.id}`, { splits: [{ amount: '100' }, { amount: '200' }] });
  await openApp(page, manager, `/bills/${bill.id}`);

  await tapButton(page, 'Edit bill');
  await fillField(page, 'Amount with VAT', '600');
  await tapButton(page, 'Save');

  await expect.poll(() => listSplitAmounts(manager, bill)).toEqual(['200.00', '400.00']);
});

test('an expense with a receipt made offline survives a reload and syncs', async ({
  page,
  context,
}) => {
  const manager = await createWorkspace();
  await context.grantPermissions(['camera']);
  await openApp(page, manager, '/bills');
  await expect(getVisibleText(page, 'No costs recorded')).toBeVisible();
  await context.setOffline(true);
  await tapButton(page, 'New expense');
  await attachReceipt(page, 'Take photo');
  await fillField(page, 'Amount with VAT', '45');
  await fillField(page, 'Supplier', 'City Taxi');
  await tapButton(page, 'Save');
  await expect(getButton(page, /^City Taxi/)).toContainText('Pending');

  // The reload needs the network for the app itself, so only the upload stays unreachable.
  await page.route('**/files', route => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(getButton(page, /^City Taxi/)).toContainText('Pending');
  await page.unrouteAll();
  await page.reload();

  await expect
    .poll(async () => (await manager.get('/bills')).items)
    .toMatchObject([{ supplier: 'City Taxi', amount: '45.00', receiptName: 'taxi.pdf' }]);
});

test('an expense with its receipt is captured in four taps', async ({ page, context }) => {
  const manager = await createWorkspace();
  await context.grantPermissions(['camera']);
  await openApp(page, manager, '/bills');

  await tapButton(page, 'New expense');
  await expect(page.getByRole('textbox', { name: 'Amount with VAT' })).toBeFocused();
  await page.keyboard.type('45');
  await page.getByRole('textbox', { name: 'Supplier', exact: true }).tap();
  await page.keyboard.type('City Taxi');
  await attachReceipt(page, 'Take photo');
  await tapButton(page, 'Save');

  await expect
    .poll(async () => (await manager.get('/bills')).items)
    .toMatchObject([{ supplier: 'City Taxi', amount: '45.00', receiptName: 'taxi.pdf' }]);
});

test('a denied camera offers the file picker', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, await createWorkspace(), '/bills');
  await tapButton(page, 'New expense');

  await tapButton(page, 'Take photo');
  await expect(getVisibleText(page, 'The camera isn’t available')).toBeVisible();
  await attachReceipt(page, 'Choose a file');

  await expect(getVisibleText(page, 'taxi.pdf')).toBeVisible();
});
