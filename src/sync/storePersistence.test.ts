import { createAccount } from '../api/accounts';
import { connectionSlice } from '../store/connectionSlice';
import { openEngine } from '../testing/openEngine';
import STORED_QUEUE from './storedQueue.v1.json';

// Devices hold queues in this format across app updates. A new format needs a new fixture and a
// migration; this fixture must keep replaying.
const [STORED_CHANGE] = STORED_QUEUE.state.queue.changes;

afterEach(() => jest.useRealTimers());

test('a queue stored in format 1 replays with its attachment and idempotency key', async () => {
  const { engine, restartEngine, server, device } = await openEngine({ 'POST /accounts': {} });
  device.files.uploadFile.mockResolvedValue({ status: 201, text: '{"id":"file-1"}' });
  await engine.storage.setItem('store', JSON.stringify(STORED_QUEUE));

  await (await restartEngine()).queue.flush();

  expect(server.getRequests('POST /accounts')).toMatchObject([
    { body: { name: 'Halden Foods', fileId: 'file-1' }, idempotencyKey: 'change-1' },
  ]);
});

test('a queued change is stored in format 1', async () => {
  jest.useFakeTimers({ now: Date.parse(STORED_CHANGE.createdAt) });
  const { restartEngine, device } = await openEngine();
  device.createUuid = () => STORED_CHANGE.clientId;
  const engine = await restartEngine();
  engine.store.dispatch(connectionSlice.actions.setOnline(false));

  await engine.queue.enqueueChange({
    ...createAccount({ id: 'account-1', name: 'Halden Foods' }),
    attachment: STORED_CHANGE.attachment,
  });

  expect(JSON.parse(await engine.storage.getItem('store'))).toEqual(STORED_QUEUE);
});
