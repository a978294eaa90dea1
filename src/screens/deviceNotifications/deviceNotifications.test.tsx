import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../testing/fakeServer';
import { renderApp } from '../../testing/renderApp';

const ACTIVITY = {
  id: 'activity-1',
  type: 'call',
  title: 'Call Anna',
  note: '',
  dueAt: new Date(Date.now() + 600_000).toISOString(),
  done: false,
  ownerId: 'member-1',
  ownerName: 'Maria Manager',
  dealId: null,
  accountId: null,
  accountName: null,
};
const RUNNING_ENTRY = {
  id: 'entry-1',
  memberId: 'member-1',
  projectName: 'Website',
  note: '',
  start: new Date(Date.now() - 600_000).toISOString(),
  end: null,
};
const ACTIVITY_HANDLERS = {
  'GET /activities': createPage([ACTIVITY]),
  'GET /activities/activity-1': ACTIVITY,
};

async function renderWithReminder(path) {
  const app = await renderApp({ path, handlers: ACTIVITY_HANDLERS });
  await waitFor(() => expect(app.device.notifications.state.reminders).toHaveLength(1));
  return app;
}

test('the stop action sends the instant of the press and removes the notification', async () => {
  const { device, server } = await renderApp({
    path: 'settings',
    handlers: {
      'GET /timer': { runningEntry: RUNNING_ENTRY, lastEntry: null },
      'POST /timer/stop': {},
    },
  });
  await waitFor(() => expect(device.notifications.state.timerEntry).not.toBeNull());
  const pressedAt = new Date(Date.now() - 60_000).toISOString();

  await act(() => device.notifications.pressStop(pressedAt));

  expect(server.getRequests('POST /timer/stop')[0].body.end).toBe(pressedAt);
  expect(device.notifications.state.timerEntry).toBeNull();
});

test('permission is not requested without a timer or an upcoming activity', async () => {
  const { device, server } = await renderApp({
    path: 'settings',
    handlers: { 'GET /activities': createPage([]) },
  });

  await waitFor(() => expect(server.getRequests('GET /activities')).not.toHaveLength(0));
  await screen.findByRole('button', { name: /^Reminders/ });

  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
});

test('an upcoming activity requests permission', async () => {
  const { device } = await renderWithReminder('settings');

  expect(device.notifications.requestPermission).toHaveBeenCalled();
});

test('completing an activity offline removes its reminder', async () => {
  const { device } = await renderWithReminder('activities');
  const [checkbox] = await screen.findAllByRole('checkbox', { name: /Call Anna/ });
  act(() => device.setOnline(false));

  fireEvent.press(checkbox);

  await waitFor(() => expect(device.notifications.state.reminders).toEqual([]));
});

test('pressing a reminder opens its activity', async () => {
  const { device } = await renderWithReminder('settings');

  act(() => device.notifications.pressNotification({ type: 'activity', id: 'activity-1' }));

  expect(await screen.findByDisplayValue('Call Anna')).toBeOnTheScreen();
});

test('a reminder pressed over a dialog opens its activity when the dialog closes', async () => {
  const { device } = await renderWithReminder('accounts');
  fireEvent.press(screen.getAllByRole('button', { name: 'New account' })[0]);
  await act(async () =>
    device.notifications.pressNotification({ type: 'activity', id: 'activity-1' }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByDisplayValue('Call Anna')).toBeOnTheScreen();
});

test('the end of the session cancels every reminder', async () => {
  const { device } = await renderWithReminder('settings');

  fireEvent.press(await screen.findByRole('button', { name: /^Sign out/ }));
  await screen.findByRole('heading', { name: 'Sign out?' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(() => expect(device.notifications.state.reminders).toEqual([]));
});
