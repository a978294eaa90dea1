import { createAccount, getAccountListQuery, getAccountQuery } from '../api/accounts';
import { getQueryKey } from '../api/queries';
import { createPage, createRefusal, NO_RESPONSE } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';
import { MAX_CACHE_LENGTH } from './cacheStorage';
import { prefetchQueries } from './prefetch';
import { PAGING_OPTIONS } from './queryCache';

const MAIN_LIST = getAccountListQuery({});
const ACCOUNT = { id: 'account-1', name: 'Halden Foods' };

/** An endless list of 1 kB rows, 200 to a page. */
function createLargePage({ query }) {
  const offset = Number(query.cursor ?? 0);
  const items = Array.from({ length: 200 }, (_, index) => ({
    id: `account-${offset + index}`,
    note: 'x'.repeat(1000),
  }));
  return { items, nextCursor: String(offset + 200) };
}

function getStoredLength(device) {
  return [...device.storage.items.values()].reduce((sum, value) => sum + value.length, 0);
}

function waitForWrites() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Prefetches the main list, then browses 100 filtered lists: 20 MB in all. */
async function openWithFullCache() {
  const context = await openEngine({ 'GET /accounts': createLargePage });
  await prefetchQueries(context.engine, [MAIN_LIST], () => true);
  for (let index = 0; index < 100; index += 1) {
    const queryKey = getQueryKey(getAccountListQuery({ ownerId: `member-${index}` }));
    await context.engine.queryClient.prefetchInfiniteQuery({ queryKey, ...PAGING_OPTIONS });
  }
  await waitForWrites();
  return context;
}

test('the stored cache stays under its cap', async () => {
  const { device } = await openWithFullCache();

  expect(getStoredLength(device)).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
});

test('evicted queries leave memory', async () => {
  const { engine, device } = await openWithFullCache();

  expect(engine.queryClient.getQueryCache().getAll()).toHaveLength(device.storage.items.size);
});

test('a main list survives eviction with the pages that fit into one entry', async () => {
  const { restartEngine } = await openWithFullCache();

  const { queryClient } = await restartEngine();

  const { pages } = queryClient.getQueryData(getQueryKey(MAIN_LIST));
  expect(pages.map(page => page.nextCursor)).toEqual(['200', '400', '600']);
});

test('on a full device the cache gives way to the queue', async () => {
  const { engine, device, server, restartEngine } = await openWithFullCache();
  const capacity = getStoredLength(device);
  const { setItem } = device.storage;
  device.storage.setItem = (key, value) =>
    getStoredLength(device) + value.length > capacity
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, value);
  server.handlers['POST /accounts'] = NO_RESPONSE;

  await engine.queue.saveChange(createAccount(ACCOUNT));

  expect((await restartEngine()).store.getState().queue.changes).toHaveLength(1);
});

test('a record that the server no longer has is removed from storage', async () => {
  const { engine, server, restartEngine } = await openEngine({
    'GET /accounts/account-1': ACCOUNT,
  });
  const queryKey = getQueryKey(getAccountQuery(ACCOUNT.id));
  await engine.queryClient.prefetchQuery({ queryKey });
  server.handlers['GET /accounts/account-1'] = createRefusal(404, 'not_found');

  await engine.queryClient.refetchQueries({ queryKey });
  await waitForWrites();

  expect((await restartEngine()).queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('search results are not stored', async () => {
  const { engine, device } = await openEngine({ 'GET /accounts': createPage([ACCOUNT]) });

  await prefetchQueries(engine, [getAccountListQuery({ search: 'hal' })], () => true);
  await waitForWrites();

  expect(await device.storage.getAllKeys()).toEqual([]);
});
