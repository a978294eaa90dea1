import { NO_RESPONSE } from '../../testing/fakeServer';
import { openEngine } from '../../testing/openEngine';
import { buildStopChange, enqueueBackgroundStops, saveBackgroundStop } from './timerStops';

const ENTRY = { id: 'entry-1', memberId: 'member-1', start: '2027-01-11T09:00:00.000Z' };
const STOP = { entry: ENTRY, pressedAt: '2027-01-11T09:25:00.000Z' };
const STOP_BODY = { id: 'entry-1', end: STOP.pressedAt, confirmLongEntry: false };

test('a stop pressed while the app is closed is sent with the stored session', async () => {
  const { device, server, session } = await openEngine({ 'POST /timer/stop': {} });
  await device.storage.setItem('session', JSON.stringify(session));
  await device.secureStorage.setItem('sessionToken', session.token);

  await saveBackgroundStop(device, STOP);

  expect(server.getRequests('POST /timer/stop').map(({ body }) => body)).toEqual([STOP_BODY]);
});

test('a stored stop enters the queue once, with the instant of the press', async () => {
  const { device, engine } = await openEngine({ 'POST /timer/stop': NO_RESPONSE });
  await saveBackgroundStop(device, STOP);

  await enqueueBackgroundStops(device.storage, engine.queue, 'member-1');
  await enqueueBackgroundStops(device.storage, engine.queue, 'member-1');
  await engine.queue.flush();

  const { changes } = engine.store.getState().queue;
  expect(changes.map(({ request }) => request.body)).toEqual([STOP_BODY]);
});

test('a stored stop does not enter the queue of another member', async () => {
  const { device, engine } = await openEngine();
  await saveBackgroundStop(device, STOP);

  await enqueueBackgroundStops(device.storage, engine.queue, 'member-2');

  expect(engine.store.getState().queue.changes).toEqual([]);
});

test('a stop on a device whose clock is behind ends at the start of the entry', () => {
  const change = buildStopChange({ entry: ENTRY, pressedAt: '2027-01-11T08:55:00.000Z' });

  expect(change.request.body.end).toBe(ENTRY.start);
});
