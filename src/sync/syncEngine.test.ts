import { createAccount, getAccountListQuery } from '../api/accounts';
import { getQueryKey } from '../api/queries';
import { createPage, createRefusal } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';
import { prefetchQueries } from './prefetch';

const ACCOUNT = { id: 'account-1', name: 'Halden Foods' };
const ACCOUNT_LIST = getAccountListQuery({});
const PORTAL_PAGE = '<html>Sign in to the train’s network</html>';

function prefetchAccounts(engine) {
  return prefetchQueries(engine, [ACCOUNT_LIST], () => true);
}

function getCachedAccounts(engine) {
  return engine.queryClient.getQueryData(getQueryKey(ACCOUNT_LIST));
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
  return deferred;
}

test("a captive portal's page does not confirm a change", async () => {
  const { engine } = await openEngine({ 'POST /accounts': PORTAL_PAGE });

  const outcome = await engine.queue.saveChange(createAccount(ACCOUNT));

  expect(outcome).toBe('queued');
});

test("a captive portal's page is not cached", async () => {
  const { engine } = await openEngine({ 'GET /accounts': PORTAL_PAGE });

  await prefetchAccounts(engine);

  expect(getCachedAccounts(engine)).toBeUndefined();
});

test('a role change removes cached rows from memory and from storage', async () => {
  const { engine, server, session, device } = await openEngine({
    'GET /accounts': createPage([ACCOUNT]),
    'POST /accounts': ACCOUNT,
  });
  await engine.queue.saveChange(createAccount(ACCOUNT));
  await engine.pullChanges();
  await prefetchAccounts(engine);
  server.handlers['GET /sync'] = createRefusal(409, 'cursor_expired');
  server.handlers['GET /auth/session'] = {
    member: { ...session.member, role: 'member' },
    workspace: session.workspace,
    syncCursor: 'other.0',
  };

  await engine.pullChanges();

  expect(getCachedAccounts(engine)).toBeUndefined();
  expect([...device.storage.items.values()].join()).not.toContain(ACCOUNT.name);
});

test("a row's deletion on the server removes this device's confirmed effect", async () => {
  const { engine, server } = await openEngine({ 'POST /accounts': ACCOUNT });
  await engine.queue.saveChange(createAccount(ACCOUNT));
  await engine.pullChanges();
  const deletedIds = { accounts: [ACCOUNT.id] };
  server.handlers['GET /sync'] = { cursor: 'epoch.1', hasMore: false, changedRows: {}, deletedIds };

  await engine.pullChanges();

  expect(engine.store.getState().queue.confirmedEffects).toEqual([]);
});

test('a prefetch that overlaps a change completes and is marked stale', async () => {
  const response = createDeferred();
  const { engine } = await openEngine({ 'GET /accounts': () => response.promise });
  const prefetching = prefetchAccounts(engine);

  await engine.pullChanges();
  response.resolve(createPage([ACCOUNT]));
  await prefetching;

  expect(engine.queryClient.getQueryState(getQueryKey(ACCOUNT_LIST))).toMatchObject({
    data: { pages: [createPage([ACCOUNT])] },
    isInvalidated: true,
  });
});

test('a 401 that reaches a closed engine does not end the next session', async () => {
  const response = createDeferred();
  const { engine, endSession } = await openEngine({ 'GET /auth/session': () => response.promise });
  const pulling = engine.pullChanges();

  await engine.close();
  response.resolve(createRefusal(401, 'unauthenticated'));
  await pulling;

  expect(endSession).not.toHaveBeenCalled();
});

test("clearing the device removes all of the member's data", async () => {
  const { engine, device } = await openEngine({ 'GET /accounts': createPage([ACCOUNT]) });
  await prefetchAccounts(engine);

  await engine.clearDeviceData();

  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('clearing all but the queue removes the cached rows', async () => {
  const { engine, device } = await openEngine({ 'GET /accounts': createPage([ACCOUNT]) });
  await prefetchAccounts(engine);

  await engine.clearAllButQueue();

  expect([...device.storage.items.values()].join()).not.toContain(ACCOUNT.name);
});

test('clearing all but the queue keeps an unsent change in storage', async () => {
  const { engine, device } = await openEngine({ 'POST /accounts': PORTAL_PAGE });
  await engine.queue.saveChange(createAccount(ACCOUNT));

  await engine.clearAllButQueue();

  expect([...device.storage.items.values()].join()).toContain(ACCOUNT.name);
});
