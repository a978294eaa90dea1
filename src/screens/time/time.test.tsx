import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../testing/fakeDevice';
import { createPage, createRefusal } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const MILLISECONDS_PER_HOUR = 3_600_000;

const ENTRY = {
  id: 'entry-1',
  memberId: createSession('manager').member.id,
  memberName: 'Maria Manager',
  projectId: 'project-1',
  projectName: 'Loyalty pilot',
  taskId: null,
  taskTitle: null,
  start: '2027-01-11T08:00:20.000Z',
  end: '2027-01-11T09:30:40.000Z',
  workDate: '2027-01-11',
  minutes: 90,
  billable: true,
  note: 'Store visit',
  invoiceId: null,
};

function renderEntry(entry) {
  return renderApp({
    path: 'time?projectId=project-1',
    handlers: { 'GET /time-entries': createPage([entry]), 'PATCH /time-entries/entry-1': entry },
  });
}

function renderRunningTimer(hours) {
  const start = new Date(Date.now() - hours * MILLISECONDS_PER_HOUR).toISOString();
  return renderApp({
    path: 'time',
    handlers: {
      'GET /timer': { runningEntry: { ...ENTRY, start, end: null }, lastEntry: null },
      'GET /time-entries': createPage([]),
      'POST /timer/stop': ENTRY,
    },
  });
}

test('a stop after more than 12 hours is sent once the member confirms', async () => {
  const { server } = await renderRunningTimer(13);

  await pressButton('Stop timer');
  await pressButton('Save 13:00');

  await waitFor(() => expect(server.getRequests('POST /timer/stop')).toHaveLength(1));
  expect(server.getRequests('POST /timer/stop')[0].body.confirmLongEntry).toBe(true);
});

test('declining a stop after more than 12 hours keeps the timer running', async () => {
  const { server } = await renderRunningTimer(13);

  await pressButton('Stop timer');
  await pressButton('Keep running');

  expect(await screen.findByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
  expect(server.getRequests('POST /timer/stop')).toEqual([]);
});

async function startTimerOverUnknownLongTimer() {
  const app = await renderApp({
    path: 'time',
    handlers: {
      'GET /timer': { runningEntry: null, lastEntry: ENTRY },
      'GET /time-entries': createPage([]),
      'POST /timer/start': ({ body }) =>
        body.confirmLongEntry
          ? { ...ENTRY, ...body, end: null }
          : createRefusal(409, 'confirmation_required'),
    },
  });
  await pressButton(/^Continue /);
  return app;
}

test("a start refused for another device's long timer is resent once confirmed", async () => {
  const { server } = await startTimerOverUnknownLongTimer();

  await pressButton('Save the long entry');

  await waitFor(() => expect(server.getRequests('POST /timer/start')).toHaveLength(2));
  const [refusedRequest, confirmedRequest] = server.getRequests('POST /timer/start');
  expect(confirmedRequest.body).toEqual({ ...refusedRequest.body, confirmLongEntry: true });
});

test("declining another device's long timer does not resend the start", async () => {
  const { server } = await startTimerOverUnknownLongTimer();

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('Save more than 12 hours?')).toBeNull());
  expect(server.getRequests('POST /timer/start')).toHaveLength(1);
});

test('an edit of the note leaves the start and the end alone', async () => {
  const { server } = await renderEntry(ENTRY);

  await pressButton('Store visit, Maria Manager');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Store visit in Turku');
  await pressButton('Save');

  await screen.findByText('Time saved');
  const [request] = server.getRequests('PATCH /time-entries/entry-1');
  expect(request.body).toEqual({ note: 'Store visit in Turku' });
});

test('an invoiced entry opens as locked', async () => {
  await renderEntry({ ...ENTRY, invoiceId: 'invoice-1' });

  await pressButton('Store visit, Maria Manager');

  expect(await screen.findByText('On an invoice, so it’s locked')).toBeOnTheScreen();
});
