import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';
import { createDeals, getDealCard } from './support/deals';
import { PHONE } from './support/environment';

test('finishing an overdue call offline plans the next step, and both sync', async ({ page }) => {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  const dueAt = '2020-01-06T09:00:00Z';
  await manager.post('/activities', { type: 'call', accountId: account.id, dueAt });
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/activities');
  await expect(getVisibleText(page, '1 overdue')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('checkbox', { name: 'Done: Call' }).tap();
  await tapButton(page, 'Plan a demo');
  await fillField(page, 'Subject', 'Show the prototype');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Show the prototype, Halden Foods')).toContainText('Pending');
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await manager.get('/activities')).items)
    .toMatchObject([
      { type: 'call', done: true },
      { type: 'demo', done: false, accountId: account.id },
    ]);
});

test('a call is logged on a deal in three taps from the board', async ({ page }) => {
  const manager = await createWorkspace();
  const [deal] = await createDeals(manager, ['Webshop']);
  await openApp(page, manager, '/pipelines');

  await getDealCard(page, 'Webshop').tap();
  await tapButton(page, 'Log call');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Next step with Kivi Lifts?')).toBeVisible();
  const { items } = await manager.get(`/activities?dealId=${deal.id}`);
  expect(items).toMatchObject([{ type: 'call', done: true }]);
});
