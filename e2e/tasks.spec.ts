import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { MAX_FILE_BYTES } from '../server/src/domain/limits.ts';
import { createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';
import { PHONE } from './support/environment';

/** Opens an assigned task from My tasks, on a phone. */
async function openTask(page) {
  const manager = await createWorkspace();
  const project = await manager.post('/projects', { name: 'Recruiting', billingType: 'internal' });
  await manager.post('/tasks', {
    projectId: project.id,
    title: 'Job advert',
    assigneeId: manager.member.id,
  });
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/tasks');
  await tapButton(page, /^Job advert/);
  await expect(getVisibleText(page, 'Attach briefs, sketches or photos.')).toBeVisible();
}

async function chooseFile(page, name, buffer) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, buffer);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Add file'),
  ]);
  await fileChooser.setFiles(filePath);
}

test('a comment sent offline keeps its text and can be sent later', async ({ page, context }) => {
  await openTask(page);
  await context.setOffline(true);
  await fillField(page, 'Write a comment', 'Draft is ready');
  await tapButton(page, 'Send comment');
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Offline – changes will sync')).toHaveCount(0);

  await tapButton(page, 'Send comment');

  await expect(getButton(page, 'Options for the comment by Maria Manager')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toHaveValue('');
});

test('a failed upload can be retried', async ({ page, context }) => {
  await openTask(page);
  await context.setOffline(true);
  await chooseFile(page, 'brief.txt', Buffer.from('brief'));
  await expect(getVisibleText(page, 'brief.txt wasn’t added')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Offline – changes will sync')).toHaveCount(0);

  await tapButton(page, 'Try again');

  await expect(getButton(page, 'Remove brief.txt')).toHaveCount(1);
});

test('a file over the limit is refused by name and size', async ({ page }) => {
  await openTask(page);

  await chooseFile(page, 'film.txt', Buffer.alloc(MAX_FILE_BYTES + 1024 * 1024));

  await expect(page.getByText(/film\.txt is 26.* MB\. The limit is 25/)).toBeVisible();
});

test('deleting a task returns to the list without it', async ({ page }) => {
  await openTask(page);

  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Delete Job advert?')).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'Nothing on your list')).toBeVisible();
});
