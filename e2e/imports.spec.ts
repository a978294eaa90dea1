import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { getVisibleText, openApp, tapButton } from './support/app';

const TIME_LINES = [
  'Date;Client;Project;Hours',
  '03/02/2026;Aalto;Website;1,5',
  '04/02/2026;Aalto;Website;all day',
];

async function chooseFile(page, lines) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles({
    name: 'time.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test('a manager imports time after choosing the date order and skipping a bad row', async ({
  page,
}) => {
  const manager = await createWorkspace();
  await openApp(page, manager, '/settings/import');
  await tapButton(page, /^Time entries/);

  await chooseFile(page, TIME_LINES);
  await tapButton(page, 'Day first (31/12)');
  await page.getByRole('switch', { name: 'Skip 1 row with errors' }).click();
  await tapButton(page, 'Import 1 time entry');

  await expect(getVisibleText(page, '1 time entry imported')).toBeVisible();
  expect((await manager.get('/time-entries')).items).toMatchObject([
    { workDate: '2026-02-03', minutes: 90, projectName: 'Website' },
  ]);
});
