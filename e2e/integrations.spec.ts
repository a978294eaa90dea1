import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { fillField, getVisibleText, openApp } from './support/app';

const PAGE_PATH = '/settings/integrations';

test('an app that is switched on without a destination is saved as not connected', async ({
  page,
}) => {
  const manager = await createWorkspace();
  await openApp(page, manager, PAGE_PATH);

  await fillField(page, 'Search apps', 'xero');
  await page.getByRole('switch', { name: 'Xero' }).tap();

  await expect(getVisibleText(page, 'On, not connected yet')).toBeVisible();
  await expect
    .poll(async () => (await manager.get('/integrations?enabled=true')).items)
    .toMatchObject([{ name: 'Xero' }]);
});

test('a category shows only its apps', async ({ page }) => {
  await openApp(page, await createWorkspace(), PAGE_PATH);

  await page.getByRole('radio', { name: 'Team chat' }).tap();

  await expect(page.getByRole('switch', { name: 'Slack' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Xero' })).toBeHidden();
});
