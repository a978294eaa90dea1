import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { getButton, getVisibleText, openApp, tapButton } from './support/app';
import { createDeals, replaceSalesStages } from './support/deals';

test('a new workspace shows zeros and prompts', async ({ page }) => {
  await openApp(page, await createWorkspace());

  await expect(getButton(page, /^Revenue this month, €0,/)).toBeVisible();
  await expect(getButton(page, /^Expenditure, €0,/)).toBeVisible();
  await expect(getButton(page, /^Pipeline value, €0,/)).toBeVisible();
  await expect(getButton(page, /^Billable hours, 0%,/)).toBeVisible();
  await expect(getButton(page, 'Add first deal')).toBeVisible();
  await expect(getButton(page, 'Add first project')).toBeVisible();
});

test('deals of 1000 at 20% and 2000 at 50% show 1200 on the tile and its board', async ({
  page,
}) => {
  const manager = await createWorkspace();
  const [demo, proposal] = await replaceSalesStages(manager, [
    { name: 'Demo', probability: 20 },
    { name: 'Proposal', probability: 50 },
  ]);
  await openApp(page, manager);

  await createDeals(manager, ['Audit'], { stageId: demo.id, value: '1000' });
  await createDeals(manager, ['Webshop'], { stageId: proposal.id, value: '2000' });
  await tapButton(page, /^Pipeline value, €1,200,/);

  await expect(getVisibleText(page, '2 open deals · €3,000 · €1,200 weighted')).toBeVisible();
});

test('a forecast bar opens the rows of its month', async ({ page }) => {
  const manager = await createWorkspace();
  const { id: accountId } = await manager.post('/accounts', { name: 'Halden Foods' });
  await manager.post('/projects', {
    name: 'Webshop',
    accountId,
    billingType: 'fixed',
    fixedPrice: '9000',
  });
  await openApp(page, manager);

  await tapButton(page, 'Show details');

  await expect(
    getButton(page, /^Halden Foods, Uninvoiced work · Webshop.*€9,000\.00/),
  ).toBeVisible();
});
