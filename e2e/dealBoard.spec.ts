import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { getVisibleText, openApp, tapButton } from './support/app';
import { createDeals, getColumn, getDealCard, replaceSalesStages } from './support/deals';
import { getCenter, liftCard, startTouch } from './support/drag';
import { PHONE, TABLET } from './support/environment';

function generateTitles(count) {
  return Array.from({ length: count }, (_, index) => `Deal ${index + 1}`);
}

async function listTitles(user, stageId) {
  const { items } = await user.get(`/deals?stageId=${stageId}`);
  return items.map(deal => deal.title);
}

test('a card dragged by touch to a stage beyond the edge is there after a reload', async ({
  page,
}) => {
  const manager = await createWorkspace();
  const names = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'];
  const stages = await replaceSalesStages(
    manager,
    names.map(name => ({ name })),
  );
  await createDeals(manager, generateTitles(12));
  await openApp(page, manager, '/pipelines');

  const touch = await liftCard(page, getDealCard(page, 'Deal 2'));
  await touch.moveTo({ x: TABLET.width - 30, y: 400 });
  await expect(getColumn(page, 'Seven')).toBeInViewport({ ratio: 0.98 });
  await touch.release();
  await expect.poll(() => listTitles(manager, stages[6].id)).toEqual(['Deal 2']);
  await page.reload();

  await expect(getDealCard(getColumn(page, 'Seven'), 'Deal 2')).toBeVisible();
});

test('dropping C between A and B reorders the stage', async ({ page }) => {
  const manager = await createWorkspace();
  const [{ stageId }] = await createDeals(manager, ['A', 'B', 'C']);
  await openApp(page, manager, '/pipelines');

  const touch = await liftCard(page, getDealCard(page, 'C'));
  await touch.moveTo(await getCenter(getDealCard(page, 'B')));
  await touch.release();

  await expect.poll(() => listTitles(manager, stageId)).toEqual(['A', 'C', 'B']);
});

test('a card held at the bottom edge scrolls its column to the end', async ({ page }) => {
  const manager = await createWorkspace();
  const [{ stageId }] = await createDeals(manager, generateTitles(16));
  await openApp(page, manager, '/pipelines');

  const touch = await liftCard(page, getDealCard(page, 'Deal 1'));
  const column = await getColumn(page, 'Contacted').boundingBox();
  await touch.moveTo({ x: column.x + column.width / 2, y: column.y + column.height - 4 });
  await expect(getDealCard(page, 'Deal 16')).toBeInViewport({ ratio: 1 });
  await touch.release();

  await expect.poll(async () => (await listTitles(manager, stageId)).at(-1)).toBe('Deal 1');
});

test('a swipe over the cards scrolls the column instead of dragging', async ({ page }) => {
  const manager = await createWorkspace();
  await createDeals(manager, generateTitles(12));
  await openApp(page, manager, '/pipelines');
  await expect(getDealCard(page, 'Deal 4')).toBeVisible();
  const start = await getCenter(getDealCard(page, 'Deal 4'));

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y - 400 });
  await touch.release();

  await expect(getDealCard(page, 'Deal 1')).not.toBeInViewport();
});

test('on a phone a card dropped on a stage tile moves to that stage', async ({ page }) => {
  const manager = await createWorkspace();
  await createDeals(manager, ['Webshop']);
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/pipelines');
  const tile = page.getByRole('tab', { name: 'Proposal' });

  const touch = await liftCard(page, getDealCard(page, 'Webshop'));
  await touch.moveTo(await getCenter(tile));
  await touch.release();
  await expect(getVisibleText(page, 'No deals here')).toBeVisible();
  await tile.tap();

  await expect(getDealCard(getColumn(page, 'Proposal'), 'Webshop')).toBeVisible();
});

test('"Move to…" moves a card without dragging', async ({ page }) => {
  const manager = await createWorkspace();
  await createDeals(manager, ['Webshop']);
  await openApp(page, manager, '/pipelines');

  await tapButton(page, 'Move Webshop to…');
  await tapButton(page, 'Negotiation');

  await expect(getDealCard(getColumn(page, 'Negotiation'), 'Webshop')).toBeVisible();
});
