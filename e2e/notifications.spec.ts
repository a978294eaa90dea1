import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { getButton, openApp, tapButton } from './support/app';

test('an assignment raises the unread count, and opening it marks it as read', async ({ page }) => {
  const manager = await createWorkspace();
  const salesperson = await addMember(manager, 'sales');
  await openApp(page, salesperson, '/accounts');
  await expect(getButton(page, 'Notifications')).toBeVisible();
  const ownerId = salesperson.member.id;
  await manager.post('/activities', { type: 'meeting', title: 'Yearly review', ownerId });

  await tapButton(page, 'Notifications, 1 unread');
  await tapButton(page, 'Assigned to you: Yearly review, unread');

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Yearly review');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Assigned to you: Yearly review')).toBeVisible();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});
