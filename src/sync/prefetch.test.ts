import { getBoardColumnListQuery } from '../api/boards';
import { getChannelListQuery, getMessageListQuery } from '../api/chat';
import { getInvoiceListQuery } from '../api/invoices';
import { getProjectListQuery } from '../api/projects';
import { addDetailQueries } from '../api/queries';
import { createPage } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';
import { prefetchQueries } from './prefetch';

const PROJECT_LIST = addDetailQueries(getProjectListQuery({}), ({ id }) => [
  getBoardColumnListQuery(id),
]);

function openWithProjects() {
  return openEngine({
    'GET /projects': createPage([{ id: 'first' }, { id: 'second' }]),
    'GET /projects/first/board-columns': createPage([]),
    'GET /projects/second/board-columns': createPage([]),
  });
}

function getRoutes(server) {
  return server.requests.map(request => request.route);
}

test("a list's prefetch also fetches the details of its rows", async () => {
  const { engine, server } = await openWithProjects();

  await prefetchQueries(engine, [PROJECT_LIST], () => true);

  expect(getRoutes(server)).toEqual([
    'GET /projects',
    'GET /projects/first/board-columns',
    'GET /projects/second/board-columns',
  ]);
});

test('after a change the details of unchanged rows are not fetched again', async () => {
  const { engine, server } = await openWithProjects();
  await prefetchQueries(engine, [PROJECT_LIST], () => true);
  await engine.queryClient.invalidateQueries();
  server.requests.length = 0;

  await prefetchQueries(engine, [PROJECT_LIST], () => true);

  expect(getRoutes(server)).toEqual(['GET /projects']);
});

test("a channel's messages are fetched again after a later message", async () => {
  const latestSentAt = new Date(Date.now() + 60_000).toISOString();
  const { engine, server } = await openEngine({
    'GET /channels': createPage([{ id: 'news', latestSentAt }]),
    'GET /channels/news/messages': createPage([]),
  });
  const channels = addDetailQueries(getChannelListQuery({}), ({ id }) => [getMessageListQuery(id)]);
  await prefetchQueries(engine, [channels], () => true);
  await engine.queryClient.invalidateQueries();

  await prefetchQueries(engine, [channels], () => true);

  expect(server.getRequests('GET /channels/news/messages')).toHaveLength(2);
});

test('the prefetch stops when the server is out of reach', async () => {
  const { engine, server } = await openWithProjects();

  await prefetchQueries(engine, [PROJECT_LIST], () => server.requests.length === 0);

  expect(getRoutes(server)).toEqual(['GET /projects']);
});

test('a long list without a limit is prefetched as one default page and five of 200 rows', async () => {
  const { engine, server } = await openEngine({
    'GET /invoices': { items: [], nextCursor: 'next' },
  });

  await prefetchQueries(engine, [getInvoiceListQuery({})], () => true);

  const limits = server.requests.map(request => request.query.limit);
  expect(limits).toEqual([undefined, 200, 200, 200, 200, 200]);
});
