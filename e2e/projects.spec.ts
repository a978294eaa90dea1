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
import { PHONE } from './support/environment';

async function createProject(fields = {}) {
  const manager = await createWorkspace();
  const { id: accountId } = await manager.post('/accounts', { name: 'Halden Foods' });
  const project = await manager.post('/projects', { name: 'Loyalty pilot', accountId, ...fields });
  return { manager, project };
}

test('a salesperson creates a project with a rate and a team', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, await addMember(manager, 'sales'), '/projects');

  await tapButton(page, 'New project');
  await fillField(page, 'Name', 'Loyalty pilot');
  await chooseOption(page, 'Account', 'Halden Foods');
  await fillField(page, 'Hourly rate', '80');
  await tapButton(page, 'Add person');
  await page.getByRole('radio', { name: 'Maria Manager' }).tap();
  await tapButton(page, 'Create project');

  await expect(getVisibleText(page, '€80.00')).toBeVisible();
  await expect(getVisibleText(page, 'Maria Manager')).toBeVisible();
});

test('an internal project needs no account', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, await createWorkspace(), '/projects');

  await tapButton(page, 'Add a project');
  await fillField(page, 'Name', 'Recruiting');
  await page.getByRole('radio', { name: 'Internal' }).tap();
  await tapButton(page, 'Create project');

  await expect(page.getByRole('heading', { name: 'Recruiting' })).toBeVisible();
});

test('a refused form scrolls to its first invalid field', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, await createWorkspace(), '/projects');
  await tapButton(page, 'Add a project');
  await getButton(page, 'Add person').scrollIntoViewIfNeeded();
  const nameInput = page.getByLabel('Name', { exact: true });
  await expect(nameInput).not.toBeInViewport();

  await tapButton(page, 'Create project');

  await expect(nameInput).toBeInViewport();
});

test('a changed rate reprices uninvoiced time from the chosen date', async ({ page }) => {
  const { manager, project } = await createProject({ billRate: '80' });
  const today = new Date().toISOString().slice(0, 10);
  const entry = await manager.post('/time-entries', {
    projectId: project.id,
    start: `${today}T00:00:00Z`,
    end: `${today}T00:01:00Z`,
  });
  await openApp(page, manager, `/projects/${project.id}`);

  await tapButton(page, 'Edit plan');
  await fillField(page, 'Hourly rate', '100');
  await tapButton(page, /^Apply the new rate from/);
  await tapButton(page, 'Today');
  await tapButton(page, 'Save');

  await expect(page.getByText('Project saved')).toBeVisible();
  expect((await manager.get(`/time-entries/${entry.id}`)).billRate).toBe('100.00');
});

test('a task added and completed offline syncs after reconnecting', async ({ page, context }) => {
  const { manager, project } = await createProject();
  await openApp(page, manager, `/projects/${project.id}`);
  await page.getByRole('tab', { name: 'Tasks' }).tap();
  await expect(getButton(page, 'Add first task')).toBeVisible();
  await context.setOffline(true);

  await tapButton(page, 'Add task');
  await fillField(page, 'Title', 'Wireframes');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Done: Wireframes' }).tap();
  await context.setOffline(false);

  await expect
    .poll(async () => (await manager.get('/tasks')).items)
    .toMatchObject([{ title: 'Wireframes', done: true }]);
});

test('deleting a project names the tasks that go with it', async ({ page }) => {
  const { manager, project } = await createProject();
  await manager.post('/tasks', { projectId: project.id, title: 'Wireframes' });
  await openApp(page, manager, '/projects');

  await tapButton(page, /^Loyalty pilot/);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Deleted with it: 1 task.')).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'No active projects')).toBeVisible();
});

test('the open tab survives a reload', async ({ page }) => {
  const { manager, project } = await createProject();
  await openApp(page, manager, `/projects/${project.id}/Plan`);
  await page.getByRole('tab', { name: 'Tasks' }).tap();
  await expect(getButton(page, 'Add first task')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Add first task')).toBeVisible();
});

test("a new project takes its account's foreign currency", async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Westbrook Labs', currency: 'USD' });
  await openApp(page, manager, '/project-form');

  await fillField(page, 'Name', 'Research portal');
  await chooseOption(page, 'Account', 'Westbrook Labs');
  await fillField(page, 'Exchange rate (EUR for 1 USD)', '0.8');
  await tapButton(page, 'Create project');

  await expect(getVisibleText(page, '1 USD = 0.8 EUR')).toBeVisible();
});

for (const [action, view] of [
  ['Mark done', 'Done'],
  ['Archive', 'Archived'],
]) {
  test(`"${action}" lists the project under ${view}`, async ({ page }) => {
    const { manager } = await createProject();
    await openApp(page, manager, '/projects');

    await tapButton(page, /^Loyalty pilot/);
    await tapButton(page, 'More actions');
    await tapButton(page, action);
    await tapButton(page, 'Back');
    await page.getByRole('radio', { name: view }).tap();

    await expect(getButton(page, /^Loyalty pilot/)).toBeVisible();
  });
}

test('a link to the last tab scrolls it into view on a phone', async ({ page }) => {
  const { manager, project } = await createProject();
  await page.setViewportSize(PHONE);

  await openApp(page, manager, `/projects/${project.id}/Chat`);

  await expect(page.getByRole('tab', { name: 'Chat' })).toBeInViewport({ ratio: 0.9 });
});

test("a link to the project's time from another tab opens the Time screen", async ({ page }) => {
  const { manager, project } = await createProject();
  const period = { start: '2025-01-06T08:00:00Z', end: '2025-01-06T09:00:00Z' };
  await manager.post('/time-entries', { projectId: project.id, ...period });
  await openApp(page, manager, `/projects/${project.id}/Finances`);

  await tapButton(page, /^Team time, /);

  await expect(getButton(page, 'My week')).toBeVisible();
});
