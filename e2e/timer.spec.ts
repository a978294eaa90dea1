import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import {
  chooseOption,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
} from './support/app';
import { PHONE } from './support/environment';

async function createProjectWithTasks() {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  const project = await manager.post('/projects', { name: 'Loyalty pilot', accountId: account.id });
  for (const title of ['Task A', 'Task B']) {
    await manager.post('/tasks', { projectId: project.id, title });
  }
  return { manager, project };
}

/** Sets the device's clock to `time` on Monday 11 January 2027. */
function setDeviceTime(page, time) {
  return page.clock.setSystemTime(`2027-01-11T${time}:00Z`);
}

async function startTimerFromBar(page, taskTitle) {
  await tapButton(page, 'Choose what to track');
  await tapButton(page, `${taskTitle}, Loyalty pilot`);
  await expect(getButton(page, 'Stop timer')).toBeVisible();
}

/** The server's entries, newest first. `minutes` is null while an entry runs. */
async function listEntries(user) {
  const { items } = await user.get('/time-entries');
  return items.map(({ taskTitle, end, minutes }) => ({ taskTitle, minutes: end && minutes }));
}

test('two minutes on a task appear as an entry on its project', async ({ page }) => {
  const { manager, project } = await createProjectWithTasks();
  await page.clock.install();
  await openApp(page, manager, `/projects/${project.id}/Tasks`);

  await tapButton(page, 'Start timer on Task A');
  await expect(getButton(page, 'Stop timer')).toBeVisible();
  await page.clock.fastForward('02:00');
  await tapButton(page, 'Stop timer');

  await page.getByRole('tab', { name: 'Time' }).tap();
  await expect(getButton(page, 'Task A, Maria Manager')).toContainText('0:02');
  await expect.poll(() => listEntries(manager)).toEqual([{ taskTitle: 'Task A', minutes: 2 }]);
});

test('starting a timer on a second task saves the first', async ({ page }) => {
  const { manager, project } = await createProjectWithTasks();
  await page.clock.install();
  await openApp(page, manager, `/projects/${project.id}/Tasks`);
  await tapButton(page, 'Start timer on Task A');
  await expect(getButton(page, 'Stop timer')).toBeVisible();
  await page.clock.fastForward('05:00');

  await tapButton(page, 'Start timer on Task B');

  await expect(getButton(page, 'Edit running timer: Task B')).toBeVisible();
  await expect
    .poll(() => listEntries(manager))
    .toEqual([
      { taskTitle: 'Task B', minutes: null },
      { taskTitle: 'Task A', minutes: 5 },
    ]);
});

test('a timer stopped offline is pending until the device reconnects', async ({
  page,
  context,
}) => {
  const { manager } = await createProjectWithTasks();
  await page.setViewportSize(PHONE);
  await setDeviceTime(page, '09:00');
  await openApp(page, manager, '/time');
  await startTimerFromBar(page, 'Task A');
  await context.setOffline(true);
  await setDeviceTime(page, '09:25');

  await tapButton(page, 'Stop timer');
  await expect(getButton(page, 'Task A, Loyalty pilot')).toContainText('Pending');
  await context.setOffline(false);

  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  expect(await listEntries(manager)).toEqual([{ taskTitle: 'Task A', minutes: 25 }]);
});

test('time tracked without the server survives a restart and syncs once', async ({ page }) => {
  const { manager } = await createProjectWithTasks();
  await setDeviceTime(page, '09:00');
  await openApp(page, manager, '/time');
  await page.route('**/timer/*', route => route.abort());
  await startTimerFromBar(page, 'Task A');
  await setDeviceTime(page, '09:25');
  await tapButton(page, 'Stop timer');
  await expect(getVisibleText(page, '0:25 saved to Loyalty pilot')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Task A, Loyalty pilot')).toContainText('Pending');
  await setDeviceTime(page, '11:00');
  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => listEntries(manager)).toEqual([{ taskTitle: 'Task A', minutes: 25 }]);
});

test('the bar follows a timer started on another device', async ({ page }) => {
  const { manager, project } = await createProjectWithTasks();
  await openApp(page, manager, '/time');
  await expect(getVisibleText(page, 'No time in this week')).toBeVisible();

  await manager.post('/timer/start', { projectId: project.id, start: new Date() });

  await expect(getButton(page, 'Edit running timer: Loyalty pilot')).toBeVisible();
});

test('a manual entry is saved with its duration, note and billable flag', async ({ page }) => {
  const { manager } = await createProjectWithTasks();
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/time');

  await tapButton(page, 'Add time');
  await chooseOption(page, 'Project', 'Loyalty pilot');
  await fillField(page, 'Duration', '1,5');
  await fillField(page, 'Note', 'Store visit');
  await page.getByRole('switch', { name: 'Billable' }).tap();
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Time added')).toBeVisible();
  const { items } = await manager.get('/time-entries');
  expect(items).toMatchObject([{ minutes: 90, note: 'Store visit', billable: false }]);
});

test('a manual entry starts with the project of the last entry', async ({ page }) => {
  const { manager, project } = await createProjectWithTasks();
  await manager.post('/time-entries', {
    projectId: project.id,
    start: '2025-03-03T09:00:00Z',
    end: '2025-03-03T10:00:00Z',
  });
  await openApp(page, manager, '/time');
  await expect(getVisibleText(page, 'Loyalty pilot')).toBeVisible();

  await tapButton(page, 'Add time');

  await expect(getButton(page, 'Project: Loyalty pilot')).toBeVisible();
});

test('a refused edit stays visible while the changes around it sync', async ({ page, context }) => {
  const { manager, project } = await createProjectWithTasks();
  await manager.patch(`/projects/${project.id}`, { billRate: '80' });
  await manager.post('/time-entries', {
    projectId: project.id,
    start: '2027-01-11T07:00:00Z',
    end: '2027-01-11T08:00:00Z',
    note: 'Workshop',
  });
  await setDeviceTime(page, '09:00');
  await openApp(page, manager, '/time');
  await expect(getButton(page, 'Continue Workshop')).toBeVisible();
  await context.setOffline(true);
  await manager.post('/invoices', { accountId: project.accountId, includeUninvoiced: true });

  await tapButton(page, 'Continue Workshop');
  await tapButton(page, 'Workshop, Loyalty pilot');
  await fillField(page, 'Duration', '2');
  await tapButton(page, 'Save');
  await setDeviceTime(page, '09:10');
  await tapButton(page, 'Stop timer');
  await context.setOffline(false);

  await expect.poll(() => listEntries(manager)).toMatchObject([{ minutes: 10 }, { minutes: 60 }]);
  await page.goto('/pending-changes');
  await expect(page.getByText('This is on an invoice, so it’s locked.')).toBeVisible();
});

test('one tap in the top bar of a form continues the last entry', async ({ page }) => {
  const { manager, project } = await createProjectWithTasks();
  const period = { start: '2027-01-04T09:00:00Z', end: '2027-01-04T10:00:00Z' };
  await manager.post('/time-entries', { projectId: project.id, ...period });
  await openApp(page, manager, '/projects');
  await tapButton(page, 'New project');
  await expect(page.getByRole('heading', { name: 'New project' })).toBeVisible();

  await tapButton(page, 'Continue Loyalty pilot');

  await expect.poll(async () => (await listEntries(manager))[0].minutes).toBeNull();
});

test('entries that are added in quick succession render without an error', async ({ page }) => {
  const { manager, project } = await createProjectWithTasks();
  const errorMessages = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  // Tall enough that every row is mounted.
  await page.setViewportSize({ ...PHONE, height: 2000 });
  await openApp(page, manager, `/projects/${project.id}/Time`);

  for (let entryCount = 1; entryCount <= 12; entryCount += 1) {
    await tapButton(page, 'Add time');
    await fillField(page, 'Duration', '1');
    await tapButton(page, 'Save');
    await expect(getButton(page, /^Loyalty pilot, Maria Manager/)).toHaveCount(entryCount);
  }

  expect(errorMessages).toEqual([]);
});
