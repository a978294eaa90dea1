import { screen, waitFor } from '@testing-library/react-native';
import { createPage, createRefusal } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const POST_MESSAGE = 'POST /channels/channel-1/messages';
const CHANNEL = { id: 'channel-1', kind: 'news', name: 'Company news', unreadCount: 0 };
const FILE = { uri: 'file:///plan.pdf', name: 'plan.pdf', contentType: 'application/pdf', size: 9 };
const UPLOAD_RESPONSE = { status: 201, text: JSON.stringify({ id: 'file-1' }) };

async function renderAndPickFile(file) {
  const app = await renderApp({
    path: 'chat/channel-1',
    handlers: {
      'GET /channels/channel-1': CHANNEL,
      'GET /channels/channel-1/messages': createPage([]),
      [POST_MESSAGE]: {},
    },
  });
  app.device.files.pickFile.mockResolvedValue(file);
  app.device.files.uploadFile.mockResolvedValue(UPLOAD_RESPONSE);
  await pressButton('Attach');
  await pressButton('Choose a file');
  return app;
}

async function sendAttachment() {
  await screen.findByText(FILE.name);
  await pressButton('Send');
}

test('a file over the limit is refused by name and size', async () => {
  await renderAndPickFile({ ...FILE, size: 30 * 1024 * 1024 });

  expect(await screen.findByText('plan.pdf is 30 MB. The limit is 25 MB.')).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  const { device } = await renderAndPickFile(FILE);
  device.files.uploadFile.mockImplementation((_request, onProgress) => {
    onProgress(0.4);
    return new Promise(() => undefined);
  });

  await sendAttachment();

  expect(await screen.findByLabelText('Uploading plan.pdf')).toHaveAccessibilityValue({ now: 40 });
});

test('a retry after a failed upload posts one message with the file', async () => {
  const { device, server } = await renderAndPickFile(FILE);
  device.files.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  await sendAttachment();

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText(FILE.name)).toBeNull());
  expect(server.getRequests(POST_MESSAGE)).toMatchObject([{ body: { fileId: 'file-1' } }]);
});

test('a retry after a refused post does not upload the file again', async () => {
  const { device, server } = await renderAndPickFile(FILE);
  server.handlers[POST_MESSAGE] = createRefusal(429, 'rate_limited');
  await sendAttachment();

  await pressButton('Try again');

  await waitFor(() => expect(server.getRequests(POST_MESSAGE)).toHaveLength(2));
  expect(device.files.uploadFile).toHaveBeenCalledTimes(1);
});
