import { expect, test } from '@playwright/test';
import { addDays, lightFormat, parseISO, startOfISOWeek } from 'date-fns';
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

const LONG_PRESS_MS = 500;
const MOVE_STEP_COUNT = 8;
const BAR_NAME = /^Webshop · 6 h/;

/** The date `dayOffset` days from this week's Monday in UTC, the workspace's time zone. */
function getDate(dayOffset) {
  const today = parseISO(new Date().toISOString().slice(0, 10));
  return lightFormat(addDays(startOfISOWeek(today), dayOffset), 'yyyy-MM-dd');
}

async function createAllocation(manager, name, start, end) {
  const project = await manager.post('/projects', { name, billingType: 'internal' });
  return manager.post('/allocations', {
    memberId: manager.member.id,
    projectId: project.id,
    start: getDate(start),
    end: getDate(end),
    hoursPerDay: '6',
  });
}

/** Drags a four-day bar from `grabFraction` of its width. Returns a function that drops it. */
async function dragBar(page, grabFraction, dayOffset, barName = BAR_NAME) {
  const { x, y, width, height } = await getButton(page, barName).boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width * grabFraction + distance, y: y + height / 2 }],
    });
  await touch('touchStart', 0);
  await page.waitForTimeout(LONG_PRESS_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await touch('touchMove', (((width / 4) * dayOffset) / MOVE_STEP_COUNT) * step);
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('dragging a bar moves its allocation by working days', async ({ page }) => {
  const manager = await createWorkspace();
  const { id } = await createAllocation(manager, 'Webshop', 0, 3);
  await openApp(page, manager, '/schedule');

  const drop = await dragBar(page, 0.5, 2);
  await drop();

  await expect
    .poll(() => manager.get(`/allocations/${id}`))
    .toMatchObject({ start: getDate(2), end: getDate(7) });
  await expect(getVisibleText(page, 'Edit allocation')).toBeHidden();
});

test("dragging a bar's end changes only the last day", async ({ page }) => {
  const manager = await createWorkspace();
  const { id } = await createAllocation(manager, 'Webshop', 0, 3);
  await openApp(page, manager, '/schedule');

  const drop = await dragBar(page, 0.95, 3);
  await drop();

  await expect
    .poll(() => manager.get(`/allocations/${id}`))
    .toMatchObject({ start: getDate(0), end: getDate(8) });
});

test("dragging a task's start in its project's row changes the task", async ({ page }) => {
  const manager = await createWorkspace();
  const { projectId } = await createAllocation(manager, 'Webshop', 0, 3);
  const period = { start: getDate(7), end: getDate(10) };
  const { id } = await manager.post('/tasks', { projectId, title: 'Wireframes', ...period });
  await openApp(page, manager, '/schedule');
  await page.getByRole('radio', { name: 'Projects' }).tap();

  const drop = await dragBar(page, 0.05, -1, /^Wireframes/);
  await drop();

  await expect
    .poll(() => manager.get(`/tasks/${id}`))
    .toMatchObject({ ...period, start: getDate(4) });
});

test('a schedule of 500 people mounts only the rows near the viewport', async ({ page }) => {
  const items = Array.from({ length: 500 }, (_value, index) => ({
    id: `member-${index}`,
    name: `Person ${index}`,
    hoursPerDay: '8',
    bookings: [],
    timeOff: [],
  }));
  await page.route('**/schedule/members?*', route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );

  await openApp(page, await createWorkspace(), '/schedule');

  await expect(getVisibleText(page, 'Person 5')).toBeVisible();
  expect(await getButton(page, /^New allocation for/).count()).toBeLessThan(30);
});

test('over-allocation shows before the bar is dropped', async ({ page }) => {
  const manager = await createWorkspace();
  await createAllocation(manager, 'Webshop', 0, 3);
  await createAllocation(manager, 'Portal', 7, 11);
  await openApp(page, manager, '/schedule');

  await dragBar(page, 0.5, 3);

  await expect(page.getByLabel(/12 h, over capacity/)).toHaveCount(2);
});

test('on a phone the name column stays in view while the days scroll', async ({ page }) => {
  const manager = await createWorkspace();
  await createAllocation(manager, 'Webshop', 22, 25);
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/schedule');

  await getButton(page, BAR_NAME).scrollIntoViewIfNeeded();

  await expect(getButton(page, 'New allocation for Maria Manager')).toBeInViewport({ ratio: 0.9 });
});

test('a bar held at the edge of a phone scrolls the chart', async ({ page }) => {
  const manager = await createWorkspace();
  await createAllocation(manager, 'Webshop', 0, 3);
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/schedule');

  await dragBar(page, 0.5, 3.5);

  await expect(getButton(page, BAR_NAME)).toBeInViewport();
  await expect
    .poll(() => getButton(page, BAR_NAME).evaluate(bar => bar.parentElement.offsetLeft))
    .toBeGreaterThan(PHONE.width);
});

test('the form adds an allocation to the chart', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/projects', { name: 'Webshop', billingType: 'internal' });
  await openApp(page, manager, '/schedule');

  await tapButton(page, 'New allocation for Maria Manager');
  await chooseOption(page, 'Project', /^Webshop/);
  await fillField(page, 'Hours a day', '6');
  await tapButton(page, 'Save');

  await expect(getButton(page, BAR_NAME)).toBeVisible();
});

test("time off reduces the week's capacity", async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/time-off', { start: getDate(0), end: getDate(1) });
  await openApp(page, manager, '/time');

  await tapButton(page, 'Show grid');

  await expect(getVisibleText(page, 'of 24 h')).toBeVisible();
});

test('the form adds a holiday to the list of time off', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/time');
  await page.getByRole('radio', { name: 'Time off' }).tap();

  await tapButton(page, 'Add time off');
  await page
    .getByRole('switch', { name: /^Holiday for everyone/ })
    .first()
    .tap();
  await fillField(page, 'Name of the holiday', 'Midsummer');
  await tapButton(page, 'Save');

  await expect(getButton(page, /^Midsummer, .*Everyone/)).toBeVisible();
});
