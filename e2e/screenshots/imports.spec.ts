import { API_URL } from '../support/environment';
import { tapButton } from '../support/app';
import { defineScene } from './scene';

const TIME_LINES = [
  'Client;Project;User;Start date;Start time;Duration;Description',
  'Halden Foods;Pilot;Unknown Person;13/01/2026;09:00;1:30;Kick-off',
  'New Company;Website;Aino Laine;14/01/2026;10:00;all day;Workshop',
];

async function chooseTimeFile(page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles({
    name: 'time.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(TIME_LINES.join('\n')),
  });
}

function waitForPreview(page) {
  return page.getByRole('switch', { name: /^Skip/ }).waitFor();
}

function failUploads(page) {
  return page.route(`${API_URL}/imports`, route => route.abort());
}

defineScene('import-preview', '/settings/import', ['Time entries', chooseTimeFile, waitForPreview]);
defineScene('import-failed', '/settings/import', ['Time entries', failUploads, chooseTimeFile]);
