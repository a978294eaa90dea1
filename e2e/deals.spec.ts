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
import { createDeals, getDealCard } from './support/deals';
import { PHONE } from './support/environment';

async function addDeal(page, { title, value, stageName }) {
  await tapButton(page, 'New deal');
  await fillField(page, 'Title', title);
  await chooseOption(page, 'Account', 'Halden Foods');
  await fillField(page, 'Value', value);
  await chooseOption(page, 'Stage', stageName);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

test('deals of 1000 at 20% and 2000 at 50% show a pipeline value of 1200', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, '/pipelines');

  await addDeal(page, { title: 'Audit', value: '1000', stageName: 'Qualified' });
  await addDeal(page, { title: 'Webshop', value: '2000', stageName: 'Proposal' });

  await expect(getVisibleText(page, '2 open deals · €3,000 · €1,200 weighted')).toBeVisible();
});

test('an editor is told who changed the deal, and both edits survive', async ({
  page,
  browser,
}) => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales', 'Jonas Berg');
  const [deal] = await createDeals(manager, ['Webshop']);
  const otherPage = await browser.newPage();
  await openApp(page, manager, `/deals/${deal.id}`);
  await openApp(otherPage, sales, `/deals/${deal.id}`);
  await tapButton(page, 'Edit');
  await fillField(page, 'Title', 'Webshop phase 2');

  await tapButton(otherPage, 'Edit');
  await fillField(otherPage, 'Value', '5000');
  await tapButton(otherPage, 'Save');
  await expect(getVisibleText(page, 'Jonas Berg changed this deal')).toBeVisible();
  await expect(getVisibleText(page, 'Value: €5,000.00')).toBeVisible();
  await tapButton(page, 'Save');

  await expect(getVisibleText(otherPage, 'Webshop phase 2')).toBeVisible();
  expect((await manager.get(`/deals/${deal.id}`)).value).toBe('5000.00');
});

test('a deal for an account that was created offline syncs after reconnecting', async ({
  page,
  context,
}) => {
  const manager = await createWorkspace();
  await openApp(page, manager, '/pipelines');
  await expect(getVisibleText(page, 'No open deals')).toBeVisible();
  await context.setOffline(true);

  await tapButton(page, 'New deal');
  await fillField(page, 'Title', 'Webshop');
  await tapButton(page, /^Account: /);
  await tapButton(page, 'New account');
  await fillField(page, 'Name', 'Halden Foods');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Account: Halden Foods')).toBeVisible();
  await tapButton(page, 'Save');
  await expect(getDealCard(page, 'Webshop')).toContainText('Pending');
  await context.setOffline(false);

  await expect
    .poll(async () => (await manager.get('/deals')).items)
    .toMatchObject([{ title: 'Webshop', accountName: 'Halden Foods' }]);
});

test('a lead is qualified, won and turned into a project', async ({ page }) => {
  const manager = await createWorkspace();
  const [lead] = await createDeals(manager, ['Webshop'], { isLead: true });
  await openApp(page, manager, `/deals/${lead.id}`);

  await tapButton(page, 'Qualify');
  await expect(getVisibleText(page, 'Qualified as a deal')).toBeVisible();
  await tapButton(page, 'Mark won');
  await tapButton(page, 'Start project');
  await tapButton(page, 'Create project');

  await expect(page).toHaveURL(/\/projects\/[\w-]+/);
});

test('a project started from a deal takes the entered hourly rate', async ({ page }) => {
  const manager = await createWorkspace();
  const [deal] = await createDeals(manager, ['Webshop']);
  await manager.post(`/deals/${deal.id}/win`);
  await openApp(page, manager, `/deals/${deal.id}`);

  await tapButton(page, 'Start project');
  await fillField(page, 'Hourly rate', '80');
  await tapButton(page, 'Create project');

  await expect(getVisibleText(page, '€80.00')).toBeVisible();
});

test('a deal marked lost keeps its reason in the history', async ({ page }) => {
  const manager = await createWorkspace();
  const [deal] = await createDeals(manager, ['Webshop']);
  await openApp(page, manager, `/deals/${deal.id}`);

  await tapButton(page, 'Mark lost');
  await tapButton(page, 'No budget');
  await tapButton(page, 'Mark lost');

  await expect(getVisibleText(page, 'Lost: No budget')).toBeVisible();
});

test('deleting a stage in the settings moves its deals to the chosen stage', async ({ page }) => {
  const manager = await createWorkspace();
  const [deal] = await createDeals(manager, ['Webshop']);
  await openApp(page, manager, '/settings');

  await tapButton(page, /^Pipelines, /);
  await tapButton(page, 'Actions for Contacted');
  await tapButton(page, 'Delete');
  await chooseOption(page, 'Move its deals to', 'Proposal');
  await tapButton(page, 'Delete stage');

  await expect(getVisibleText(page, 'Contacted deleted')).toBeVisible();
  expect((await manager.get(`/deals/${deal.id}`)).stageName).toBe('Proposal');
});

test('a stage that is added and moved up in the settings takes that position', async ({ page }) => {
  const manager = await createWorkspace();
  await openApp(page, manager, '/settings');

  await tapButton(page, /^Project statuses, /);
  await tapButton(page, 'Add status');
  await fillField(page, 'Name', 'On hold');
  await tapButton(page, 'Save');
  await tapButton(page, 'Move On hold up');

  await expect
    .poll(async () => (await manager.get('/pipelines?kind=project')).items[0].stages.at(-2).name)
    .toBe('On hold');
});

test('a finance user reads a deal without controls that change it', async ({ page }) => {
  const manager = await createWorkspace();
  await createDeals(manager, ['Webshop']);
  await openApp(page, await addMember(manager, 'finance'), '/pipelines');

  await getDealCard(page, 'Webshop').tap();

  await expect(getVisibleText(page, '€1,000.00')).toBeVisible();
  await expect(getButton(page, /^(Edit|Mark won|Mark lost)$/)).toHaveCount(0);
});

test('rotating a phone keeps the reason typed for a lost deal', async ({ page }) => {
  const manager = await createWorkspace();
  const [deal] = await createDeals(manager, ['Webshop']);
  await page.setViewportSize(PHONE);
  await openApp(page, manager, `/deals/${deal.id}`);
  await tapButton(page, 'Mark lost');
  await fillField(page, 'Reason', 'No budget');

  await page.setViewportSize({ width: PHONE.height, height: PHONE.width });

  await expect(getButton(page, 'Cancel')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('No budget');
});
