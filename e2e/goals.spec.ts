import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { chooseOption, fillField, getButton, openApp, tapButton } from './support/app';

test("a new goal shows the month's won value and the deal that could close the gap", async ({
  page,
}) => {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  const [pipeline] = (await manager.get('/pipelines?kind=sales')).items;
  const deal = { accountId: account.id, stageId: pipeline.stages[0].id, value: '4000' };
  const wonDeal = await manager.post('/deals', { ...deal, title: 'Webshop' });
  await manager.post(`/deals/${wonDeal.id}/win`);
  await manager.post('/deals', { ...deal, title: 'Recipe app' });
  await openApp(page, manager, '/goals');

  await tapButton(page, 'New goal');
  await chooseOption(page, 'Person', 'Maria Manager');
  await fillField(page, 'Target', '10000');
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Maria Manager, €4,000 of €10,000')).toBeVisible();
  await expect(getButton(page, /^Recipe app, Halden Foods/)).toBeVisible();
});
