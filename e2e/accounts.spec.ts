import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import {
  chooseOption,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
} from './support/app';
import { PHONE } from './support/environment';

test('a manager adds an account with a contact on a phone', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, await createWorkspace(), '/accounts');

  await tapButton(page, 'Add first account');
  await fillField(page, 'Name', 'Halden Foods');
  await tapButton(page, 'Save');
  await tapButton(page, 'Add contact');
  await fillField(page, 'Name', 'Ingrid Moen');
  await fillField(page, 'Phone', '+358 40 555 0100');
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Call Ingrid Moen')).toBeVisible();
});

test('deleting an account names what goes with it', async ({ page }) => {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  await manager.post('/contacts', { name: 'Ingrid Moen', accountId: account.id });
  await openApp(page, manager, '/accounts');

  await tapButton(page, 'Account actions');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Deleted with it: 1 contact.')).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'No accounts yet')).toBeVisible();
});

test("an open list shows another member's new account", async ({ page }) => {
  const manager = await createWorkspace();
  await openApp(page, await addMember(manager, 'member'), '/accounts');
  await expect(getVisibleText(page, 'No accounts yet')).toBeVisible();

  await manager.post('/accounts', { name: 'Orbit Marine' });

  await expect(getButton(page, 'Orbit Marine')).toBeVisible();
});

test('an account added offline is pending until the device reconnects', async ({
  page,
  context,
}) => {
  const manager = await createWorkspace();
  await openApp(page, manager, '/accounts');
  await expect(getVisibleText(page, 'No accounts yet')).toBeVisible();
  await context.setOffline(true);

  await tapButton(page, 'New account');
  await fillField(page, 'Name', 'Halden Foods');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await context.setOffline(false);

  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  expect((await manager.get('/accounts')).items).toHaveLength(1);
});

test('a contact is added from the contact list', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, '/accounts');

  await page.getByRole('radio', { name: 'Contacts' }).tap();
  await tapButton(page, 'New contact');
  await fillField(page, 'Name', 'Ingrid Moen');
  await chooseOption(page, 'Account', 'Halden Foods');
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Ingrid Moen, Halden Foods')).toBeVisible();
});
