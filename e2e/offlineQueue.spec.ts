import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import {
  chooseOption,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
} from './support/app';
import { getDealCard } from './support/deals';
import { restoreConnection, restartOffline, waitForCachedUrls } from './support/offline';

const REFUSAL_BANNER = '1 change couldn’t be saved Review';

/** Leaves the device offline on the account list, with a new account in the queue. */
async function addAccountOffline(page, user) {
  await openApp(page, user, '/accounts');
  await waitForCachedUrls(page, ['/accounts']);
  await restartOffline(page, '/accounts');
  await tapButton(page, 'New account');
  await fillField(page, 'Name', 'Halden Foods');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
}

/** Opens Pending changes with an edit that the server refused, since the account was deleted. */
async function openRefusedEdit(page, manager) {
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, '/accounts');
  await waitForCachedUrls(page, ['/accounts']);
  await restartOffline(page, '/accounts');
  await manager.delete(`/accounts/${account.id}`);
  await tapButton(page, 'Edit account');
  await fillField(page, 'City', 'Turku');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await restoreConnection(page);
  await tapButton(page, REFUSAL_BANNER);
  await expect(page.getByText('This has been removed.')).toBeVisible();
  return account;
}

test('the top bar search finds an account that is still in the queue', async ({ page }) => {
  await addAccountOffline(page, await createWorkspace());

  await page.goto('/search');
  await fillField(page, 'Name, title or number', 'hald');

  await expect(getButton(page, 'Halden Foods')).toBeVisible();
});

test('a queued account survives a restart and syncs once', async ({ page }) => {
  const manager = await createWorkspace();
  await addAccountOffline(page, manager);

  await page.reload();
  await expect(getButton(page, 'Halden Foods')).toContainText('Pending');
  await restoreConnection(page);

  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  expect((await manager.get('/accounts')).items).toHaveLength(1);
});

test('a queued deal and its logged call survive a restart and sync once', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, '/pipelines');
  await waitForCachedUrls(page, ['/accounts', '/pipelines', '/deals', '/activities', '/members']);
  await restartOffline(page, '/pipelines');
  await tapButton(page, 'New deal');
  await fillField(page, 'Title', 'Webshop');
  await chooseOption(page, 'Account', 'Halden Foods');
  await tapButton(page, 'Save');
  await getDealCard(page, 'Webshop').tap();
  await tapButton(page, 'Log call');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Next step with Halden Foods?')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Pending').filter({ visible: true })).toHaveCount(2);
  await restoreConnection(page);

  await expect
    .poll(async () => (await manager.get('/activities')).items)
    .toMatchObject([{ dealTitle: 'Webshop' }]);
});

test('a refused change is edited and then saved', async ({ page }) => {
  const manager = await createWorkspace();
  const { id, name } = await openRefusedEdit(page, manager);
  await manager.post('/accounts', { id, name });

  await tapButton(page, 'Edit');
  await fillField(page, 'Name', 'Halden Foods Oy');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
  expect(await manager.get(`/accounts/${id}`)).toMatchObject({
    name: 'Halden Foods Oy',
    city: 'Turku',
  });
});

test('a refused new deal is saved after choosing another account', async ({ page }) => {
  const manager = await createWorkspace();
  const removedAccount = await manager.post('/accounts', { name: 'Halden Foods' });
  await manager.post('/accounts', { name: 'Orbit Marine' });
  await openApp(page, manager, '/pipelines');
  await waitForCachedUrls(page, ['/accounts', '/pipelines', '/deals']);
  await restartOffline(page, '/pipelines');
  await manager.delete(`/accounts/${removedAccount.id}`);
  await tapButton(page, 'New deal');
  await fillField(page, 'Title', 'Webshop');
  await chooseOption(page, 'Account', 'Halden Foods');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await restoreConnection(page);

  await tapButton(page, REFUSAL_BANNER);
  await tapButton(page, 'Edit');
  await chooseOption(page, 'Account', 'Orbit Marine');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
  expect((await manager.get('/deals')).items).toMatchObject([
    { title: 'Webshop', accountName: 'Orbit Marine' },
  ]);
});

test('a refused change is discarded after a confirmation', async ({ page }) => {
  await openRefusedEdit(page, await createWorkspace());

  await tapButton(page, 'Discard');
  await expect(getVisibleText(page, 'Discard this change?')).toBeVisible();
  await tapButton(page, 'Discard');

  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
});

test('signing out with an unsynced change warns first', async ({ page }) => {
  await addAccountOffline(page, await createWorkspace());

  await tapButton(page, 'Your profile');
  await tapButton(page, /^Sign out, /);

  await expect(page.getByText(/^1 change on this device will be sent/)).toBeVisible();
});
