import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';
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

test('a call is logged from its deal with two taps', async ({ page }) => {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  const [pipeline] = (await manager.get('/pipelines?kind=sales')).items;
  const stageId = pipeline.stages[0].id;
  const deal = await manager.post('/deals', { title: 'Webshop', accountId: account.id, stageId });
  await openApp(page, manager, `/deals/${deal.id}`);

  await tapButton(page, 'Log call');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Next step with Halden Foods?')).toBeVisible();
  const { items } = await manager.get(`/activities?dealId=${deal.id}`);
  expect(items).toMatchObject([{ type: 'call', done: true }]);
});
