import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { chooseOption, fillField, getVisibleText, openApp, tapButton } from './support/app';
import { TABLET } from './support/environment';

test('a manager adds a logo', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/settings/company');
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 64 } });
  const fileChooser = page.waitForEvent('filechooser');

  await tapButton(page, 'Add logo');
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });

  await expect(page.getByLabel('Company logo')).toBeVisible();
});

test('a manager changes the time zone', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/settings/company');

  await tapButton(page, 'Edit currency and time zone');
  await tapButton(page, /^Time zone: /);
  await fillField(page, 'Search', 'helsinki');
  await page.getByRole('radio', { name: 'Europe / Helsinki' }).tap();
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Settings saved')).toBeVisible();
  await expect(getVisibleText(page, 'Europe / Helsinki')).toBeVisible();
});

test('rotating the tablet keeps the input of an open form', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/settings/company');
  await tapButton(page, 'Edit company details');
  await fillField(page, 'City', 'Turku');

  await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
  await expect(page.getByText('Sign out')).toBeHidden();

  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Turku');
});

test('deactivating a member reassigns their open task to a colleague', async ({ page }) => {
  const manager = await createWorkspace();
  const { member } = await addMember(manager, 'member', 'Elias Varga');
  const project = await manager.post('/projects', { name: 'Website', billingType: 'internal' });
  const task = await manager.post('/tasks', {
    projectId: project.id,
    title: 'Wireframes',
    assigneeId: member.id,
  });
  await openApp(page, manager, '/settings/members');

  await tapButton(page, 'Actions for Elias Varga');
  await tapButton(page, 'Deactivate');
  await chooseOption(page, 'Hand 1 open task to', 'Maria Manager');
  await tapButton(page, 'Deactivate');

  await expect(getVisibleText(page, 'Deactivated')).toBeVisible();
  expect((await manager.get(`/tasks/${task.id}`)).assigneeId).toBe(manager.member.id);
});

test('deleting the workspace returns to sign-in', async ({ page }) => {
  const manager = await createWorkspace();
  await openApp(page, manager, '/settings/company');

  await tapButton(page, /^Delete workspace/);
  await fillField(page, 'Your password', manager.password);
  await tapButton(page, 'Delete permanently');

  await expect(getVisibleText(page, 'The workspace was deleted')).toBeVisible();
  await expect(getVisibleText(page, 'Welcome back.')).toBeVisible();
});

test('a member who deletes their sign-in returns to sign-in and is deactivated', async ({
  page,
}) => {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'member');
  await openApp(page, colleague, '/settings/security');

  await tapButton(page, /^Delete my sign-in/);
  await fillField(page, 'Your password', colleague.password);
  await tapButton(page, 'Delete permanently');

  await expect(getVisibleText(page, 'Welcome back.')).toBeVisible();
  const { items } = await manager.get('/members');
  expect(items.find(({ id }) => id === colleague.member.id)).toMatchObject({ active: false });
});
