import { createWorkspace } from '../support/api';
import { openApp, tapButton } from '../support/app';
import { API_URL } from '../support/environment';
import { defineScene } from './scene';

const TIME_LINES = [
  'Client;Project;User;Start date;Start time;Duration;Description',
  'Halden Foods;Pilot;Unknown Person;13/01/2026;09:00;1:30;Kick-off',
  'New Company;Website;Aino Laine;14/01/2026;10:00;all day;Workshop',
];

const AMBIGUOUS_DATE_LINES = [
  TIME_LINES[0],
  'Halden Foods;Pilot;Aino Laine;03/01/2026;09:00;1:30;Kick-off',
];

function chooseFile(lines) {
  return async page => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tapButton(page, 'Choose file'),
    ]);
    await fileChooser.setFiles({
      name: 'time.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
  };
}

function waitForText(text) {
  return page => page.getByText(text).first().waitFor();
}

function failUploads(page) {
  return page.route(`${API_URL}/imports`, route => route.abort());
}

function suspendUploads(page) {
  return page.route(`${API_URL}/imports`, () => undefined);
}

async function openInNewWorkspace(page) {
  await openApp(page, await createWorkspace(), TIME_IMPORT_PATH);
}

const TIME_IMPORT_PATH = '/import/timeEntries';
const PREVIEW_STEPS = [chooseFile(TIME_LINES), waitForText('Ready to import')];

defineScene('import-kinds', '/settings/import');
defineScene('import-file-prompt', TIME_IMPORT_PATH);
defineScene('import-progress', TIME_IMPORT_PATH, [suspendUploads, chooseFile(TIME_LINES)]);
defineScene('import-failed', TIME_IMPORT_PATH, [
  failUploads,
  chooseFile(TIME_LINES),
  waitForText('can’t be previewed'),
]);
defineScene('import-question', TIME_IMPORT_PATH, [
  chooseFile(AMBIGUOUS_DATE_LINES),
  waitForText('How are the dates written?'),
]);
defineScene('import-preview', TIME_IMPORT_PATH, PREVIEW_STEPS);
defineScene('import-column', TIME_IMPORT_PATH, [...PREVIEW_STEPS, 'Project, From']);
defineScene('import-person', TIME_IMPORT_PATH, [...PREVIEW_STEPS, 'Unknown Person']);
defineScene(
  'import-finished',
  '/',
  [openInNewWorkspace, ...PREVIEW_STEPS, 'Skip', 'Import 1', waitForText('View them')],
  'signedOut',
);
