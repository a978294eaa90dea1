import { expect, test } from '@playwright/test';
import { createWorkspace, generateEmail, waitForMail } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';
import { getCenter, liftCard } from './support/drag';
import { PHONE } from './support/environment';

async function createBoard() {
  const manager = await createWorkspace();
  const { id: accountId } = await manager.post('/accounts', { name: 'Halden Foods' });
  const email = generateEmail();
  const contact = await manager.post('/contacts', { accountId, name: 'Ingrid Moen', email });
  const { id: projectId } = await manager.post('/projects', { name: 'Loyalty pilot', accountId });
  const task = await manager.post('/tasks', { projectId, title: 'Wireframes', shared: true });
  return { manager, contact, task, projectId, boardPath: `/projects/${projectId}/Board` };
}

async function createBoardUrl({ manager, contact, projectId }) {
  const link = await manager.post('/board-links', { projectId, contactId: contact.id });
  return (await manager.post(`/board-links/${link.id}/url`)).url;
}

/** Opens `url` on a phone that runs no scripts. */
async function openCustomerPage(browser, url) {
  const context = await browser.newContext({
    viewport: PHONE,
    hasTouch: true,
    javaScriptEnabled: false,
  });
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

function getColumn(page, name) {
  return page.getByRole('group', { name, exact: true });
}

test('a customer comments through the mailed link and the team sees it', async ({
  page,
  browser,
}) => {
  const { manager, contact, boardPath } = await createBoard();
  await openApp(page, manager, boardPath);
  await tapButton(page, 'Share with customer');
  await tapButton(page, 'Invite');
  const [url] = (await waitForMail(contact.email)).text.match(/http\S+/);
  await tapButton(page, 'Close');
  await tapButton(page, 'Wireframes');
  const customerPage = await openCustomerPage(browser, url);

  await customerPage.getByRole('link', { name: 'Wireframes' }).tap();
  await fillField(customerPage, 'Your comment', 'Can the logo be <b>bigger</b>?');
  await tapButton(customerPage, 'Send comment');

  await expect(getVisibleText(customerPage, 'Can the logo be <b>bigger</b>?')).toBeVisible();
  await expect(getVisibleText(page, 'Can the logo be <b>bigger</b>?')).toBeVisible();
});

test("a card that the customer adds and moves shows on the team's board", async ({
  page,
  browser,
}) => {
  const board = await createBoard();
  await openApp(page, board.manager, board.boardPath);
  const customerPage = await openCustomerPage(browser, await createBoardUrl(board));

  await customerPage.getByRole('link', { name: 'Add a card' }).tap();
  await fillField(customerPage, 'What do you need?', 'Gift cards');
  await tapButton(customerPage, 'Add card');
  await customerPage.getByRole('link', { name: 'Gift cards' }).tap();
  await tapButton(customerPage, 'Review');

  await expect(getButton(getColumn(page, 'Review'), 'Gift cards')).toBeVisible();
});

test('a revoked link stops working', async ({ page }) => {
  const board = await createBoard();
  const url = await createBoardUrl(board);
  await openApp(page, board.manager, board.boardPath);

  await tapButton(page, 'Share with customer');
  await tapButton(page, 'Link options for Ingrid Moen');
  await tapButton(page, 'Revoke access');
  await tapButton(page, 'Revoke');
  await expect(getButton(page, 'Invite')).toBeVisible();

  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});

test('a card dragged offline reaches the server after reconnecting', async ({ page, context }) => {
  const { manager, task, boardPath } = await createBoard();
  await openApp(page, manager, boardPath);
  await expect(getVisibleText(getColumn(page, 'Done'), '0 cards')).toBeVisible();
  await expect(getButton(page, 'Wireframes')).toBeVisible();
  await context.setOffline(true);

  const touch = await liftCard(page, getButton(page, 'Wireframes'));
  await touch.moveTo(await getCenter(getColumn(page, 'Done')));
  await touch.release();
  await expect(getVisibleText(getColumn(page, 'Done'), 'Pending')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => manager.get(`/tasks/${task.id}`))
    .toMatchObject({ columnName: 'Done', done: true });
});

test('deleting a column moves its cards to the chosen column', async ({ page }) => {
  const { manager, boardPath } = await createBoard();
  await openApp(page, manager, boardPath);

  await tapButton(page, 'Edit columns');
  await tapButton(page, 'To do');
  await tapButton(page, 'Delete');
  await page.getByRole('radio', { name: 'Review' }).tap();
  await expect(page.getByText('Column deleted')).toBeVisible();
  await tapButton(page, 'Close');

  await expect(getButton(getColumn(page, 'Review'), 'Wireframes')).toBeVisible();
});

test('a project dragged in the pipeline changes its status', async ({ page }) => {
  const { manager, projectId } = await createBoard();
  await openApp(page, manager, '/projects');
  await page.getByRole('tab', { name: 'Pipeline' }).tap();

  const touch = await liftCard(page, getButton(getColumn(page, 'Planning'), /^Loyalty pilot/));
  await touch.moveTo(await getCenter(getColumn(page, 'In progress')));
  await touch.release();

  await expect
    .poll(() => manager.get(`/projects/${projectId}`))
    .toMatchObject({ stageName: 'In progress' });
});
