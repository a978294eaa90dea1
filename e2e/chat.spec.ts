import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';
import { PHONE } from './support/environment';

async function createProjectChannel() {
  const manager = await createWorkspace();
  const { id } = await manager.post('/projects', { name: 'Recruiting', billingType: 'internal' });
  return { manager, channelId: id, messagesPath: `/channels/${id}/messages` };
}

async function attachFile(page, name, buffer) {
  await tapButton(page, 'Attach');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer });
}

function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

test('a file posted in a project channel reaches another member', async ({ page, browser }) => {
  const { manager, channelId } = await createProjectChannel();
  const readerPage = await browser.newPage();
  await openApp(readerPage, await addMember(manager, 'member'), `/chat/${channelId}`);
  await expect(getVisibleText(readerPage, 'No messages yet')).toBeVisible();
  await openApp(page, manager, `/projects/${channelId}/Chat`);
  const content = randomBytes(50_000);

  await fillField(page, 'Message', 'Here is the <b>plan</b>');
  await attachFile(page, 'työpaikka.pdf', content);
  await expect(getVisibleText(page, 'työpaikka.pdf')).toBeVisible();
  await tapButton(page, 'Send');

  await expect(getVisibleText(readerPage, 'Here is the <b>plan</b>')).toBeVisible();
  const [download] = await Promise.all([
    readerPage.waitForEvent('download'),
    tapButton(readerPage, 'Download työpaikka.pdf'),
  ]);
  expect((await readFile(await download.path())).equals(content)).toBe(true);
  await readerPage.close();
});

test('opening a channel clears its unread count', async ({ page }) => {
  const { manager, messagesPath } = await createProjectChannel();
  await openApp(page, await addMember(manager, 'member'), '/chat');
  await manager.post(messagesPath, { body: 'Interviews start on Monday' });
  await expect(page.getByRole('link', { name: 'Chat, 1 new' })).toBeVisible();

  await tapButton(page, /^Recruiting, 1 unread/);

  await expect(page.getByRole('link', { name: 'Chat', exact: true })).toBeVisible();
});

test('a mention chosen from the suggestions notifies the member', async ({ page }) => {
  const { manager, channelId } = await createProjectChannel();
  const colleague = await addMember(manager, 'member', 'Noor Haddad');
  await page.setViewportSize(PHONE);
  await openApp(page, manager, `/chat/${channelId}`);

  await fillField(page, 'Message', 'Over to you @had');
  await tapButton(page, 'Mention Noor Haddad');
  await tapButton(page, 'Send');

  await expect
    .poll(async () => (await colleague.get('/notifications')).items)
    .toMatchObject([{ kind: 'mention', body: 'Over to you @Noor Haddad' }]);
});

test('an author edits a message', async ({ page }) => {
  const { manager, channelId, messagesPath } = await createProjectChannel();
  await manager.post(messagesPath, { body: 'Meet at 9' });
  await openApp(page, manager, `/chat/${channelId}`);

  await tapButton(page, 'Meet at 9');
  await tapButton(page, 'Edit message');
  await fillField(page, 'Your message', 'Meet at 10');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Meet at 10 (edited)')).toBeVisible();
});

test('an author deletes a message', async ({ page }) => {
  const { manager, channelId, messagesPath } = await createProjectChannel();
  await manager.post(messagesPath, { body: 'Wrong channel' });
  await openApp(page, manager, `/chat/${channelId}`);

  await tapButton(page, 'Wrong channel');
  await tapButton(page, 'Delete message');
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
});

test('scrolling back loads older messages', async ({ page }) => {
  const { manager, channelId, messagesPath } = await createProjectChannel();
  for (let number = 1; number <= 60; number++) {
    await manager.post(messagesPath, { body: `Update ${number}` });
  }
  await openApp(page, manager, `/chat/${channelId}`);
  await getButton(page, 'Update 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(getButton(page, 'Update 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('text typed offline is kept and can be sent after reconnecting', async ({ page, context }) => {
  const { manager, channelId } = await createProjectChannel();
  await openApp(page, manager, `/chat/${channelId}`);
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await context.setOffline(true);

  await fillField(page, 'Message', 'On the train');
  await expect(page.getByText('Chat needs a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Chat needs a connection')).toBeHidden();
  await tapButton(page, 'Send');

  await expect(getButton(page, 'On the train')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('');
});

test('unsent text survives a restart', async ({ page }) => {
  const { manager, channelId } = await createProjectChannel();
  await openApp(page, manager, `/chat/${channelId}`);
  await fillField(page, 'Message', 'Half a thought');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a new channel opens after it is created', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/chat');

  await tapButton(page, 'New channel');
  await fillField(page, 'Name', 'Design');
  await tapButton(page, 'Create channel');

  await expect(page.getByRole('heading', { name: 'Design' })).toBeVisible();
});
