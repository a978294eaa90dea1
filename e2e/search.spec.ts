import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';

const SEARCH_LABEL = 'Name, title or number';

async function createWorkspaceWithProject() {
  const manager = await createWorkspace();
  const { id: accountId } = await manager.post('/accounts', { name: 'Halden Foods' });
  await manager.post('/projects', { name: 'Loyalty pilot', accountId });
  return manager;
}

test('a result opens its record', async ({ page }) => {
  await openApp(page, await createWorkspaceWithProject(), '/accounts');

  await tapButton(page, 'Search');
  await fillField(page, SEARCH_LABEL, 'loyal');
  await tapButton(page, 'Loyalty pilot, Halden Foods');

  await expect(page.getByRole('heading', { name: 'Loyalty pilot' })).toBeVisible();
});

test('a search that led to a record is offered again', async ({ page }) => {
  const manager = await createWorkspaceWithProject();
  await openApp(page, manager, '/search');
  await fillField(page, SEARCH_LABEL, 'halden');
  await tapButton(page, 'Halden Foods');

  await openApp(page, manager, '/search');

  await expect(getButton(page, 'halden')).toBeVisible();
});

test('offline, search finds cached rows and says so', async ({ page, context }) => {
  await openApp(page, await createWorkspaceWithProject(), '/projects');
  await expect(getVisibleText(page, 'Loyalty pilot')).toBeVisible();
  await context.setOffline(true);

  await tapButton(page, 'Search');
  await fillField(page, SEARCH_LABEL, 'loyal');

  await expect(getVisibleText(page, 'Searching only what’s saved on this device')).toBeVisible();
  await expect(getButton(page, 'Loyalty pilot, Halden Foods')).toBeVisible();
});
