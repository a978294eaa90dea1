import { createAccount, updateAccount } from '../api/accounts';
import { createContact } from '../api/contacts';
import { connectionSlice } from '../store/connectionSlice';
import { createRefusal, NO_RESPONSE } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';

const ACCOUNT = { id: 'account-1', name: 'Halden Foods' };
const CONTACT = { id: 'contact-1', accountId: ACCOUNT.id, name: 'Ingrid Moen' };

function getChanges(engine) {
  return engine.store.getState().queue.changes;
}

async function enqueueOffline(engine, changes) {
  engine.store.dispatch(connectionSlice.actions.setOnline(false));
  for (const change of changes) {
    await engine.queue.enqueueChange(change);
  }
  await engine.queue.flush();
  engine.store.dispatch(connectionSlice.actions.setOnline(true));
}

test('changes made offline replay in order after a restart', async () => {
  const { engine, restartEngine, server } = await openEngine({
    'POST /accounts': ACCOUNT,
    'POST /contacts': CONTACT,
  });
  await enqueueOffline(engine, [createAccount(ACCOUNT), createContact(CONTACT)]);

  await (await restartEngine()).queue.flush();

  const writes = server.requests.filter(request => request.route.startsWith('POST'));
  expect(writes.map(request => request.route)).toEqual(['POST /accounts', 'POST /contacts']);
});

test('a lost response is retried twice with the same idempotency key', async () => {
  const { engine, server } = await openEngine({ 'POST /accounts': NO_RESPONSE });

  await engine.queue.saveChange(createAccount(ACCOUNT));

  const [{ clientId }] = getChanges(engine);
  const keys = server.getRequests('POST /accounts').map(request => request.idempotencyKey);
  expect(keys).toEqual([clientId, clientId, clientId]);
});

test('a refused change stays listed while those around it sync', async () => {
  const { engine } = await openEngine({
    'POST /accounts': ({ body }) => body,
    'PATCH /accounts/account-9': createRefusal(409, 'record_locked'),
  });
  const refusedEdit = updateAccount({ id: 'account-9', name: 'Locked' }, { city: 'Turku' });
  await enqueueOffline(engine, [
    createAccount(ACCOUNT),
    refusedEdit,
    createAccount({ id: 'account-2', name: 'Orbit' }),
  ]);

  await engine.queue.flush();

  expect(getChanges(engine)).toMatchObject([
    { label: refusedEdit.label, refusal: { code: 'record_locked' } },
  ]);
});

test('a change that depends on a refused creation is not sent', async () => {
  const { engine, server } = await openEngine({
    'POST /accounts': createRefusal(403, 'forbidden'),
  });
  await enqueueOffline(engine, [createAccount(ACCOUNT), createContact(CONTACT)]);

  await engine.queue.flush();

  expect(getChanges(engine)[1].refusal.code).toBe('dependency_refused');
  expect(server.getRequests('POST /contacts')).toEqual([]);
});

test('resending a refused creation also sends its dependents', async () => {
  const { engine, server } = await openEngine({
    'POST /accounts': createRefusal(403, 'forbidden'),
    'POST /contacts': CONTACT,
  });
  await enqueueOffline(engine, [createAccount(ACCOUNT), createContact(CONTACT)]);
  await engine.queue.flush();
  server.handlers['POST /accounts'] = ACCOUNT;

  await engine.queue.resendChange(getChanges(engine)[0]);

  expect(getChanges(engine)).toEqual([]);
});

test("a form's refused change rejects and leaves the queue", async () => {
  const { engine } = await openEngine({ 'POST /accounts': createRefusal(400, 'invalid_input') });

  const saving = engine.queue.saveChange(createAccount(ACCOUNT));

  await expect(saving).rejects.toMatchObject({ failure: { code: 'invalid_input' } });
  expect(getChanges(engine)).toEqual([]);
});

test('a 401 keeps the change for the next sign-in', async () => {
  const { engine, restartEngine } = await openEngine({
    'POST /accounts': createRefusal(401, 'unauthenticated'),
  });

  await engine.queue.saveChange(createAccount(ACCOUNT));

  expect(getChanges(await restartEngine())).toMatchObject([{ refusal: null }]);
});

test('a change that cannot be stored is reported instead of queued', async () => {
  const { engine, device } = await openEngine();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  device.storage.setItem = () => Promise.reject(new Error('Disk full'));

  const saving = engine.queue.saveChange(createAccount(ACCOUNT));

  await expect(saving).rejects.toThrow('Disk full');
  expect(getChanges(engine)).toEqual([]);
});
