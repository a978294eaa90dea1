import { getChannelListQuery, getMessageListQuery } from '../api/chat';
import { getInvoiceListQuery, getInvoiceQuery } from '../api/invoices';
import { addDetailQueries } from '../api/queries';
import { createPage } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';
import { prefetchQueries } from './prefetch';

const FIRST_INVOICE = { id: 'first', status: 'sent' };
const SECOND_INVOICE = { id: 'second', status: 'sent' };
const INVOICE_LIST = addDetailQueries(getInvoiceListQuery({}), ({ id }) => [getInvoiceQuery(id)]);

function openWithInvoices() {
  return openEngine({
    'GET /invoices': createPage([FIRST_INVOICE, SECOND_INVOICE]),
    'GET /invoices/first': { ...FIRST_INVOICE, lines: [] },
    'GET /invoices/second': { ...SECOND_INVOICE, lines: [] },
  });
}

function getRoutes(server) {
  return server.requests.map(request => request.route);
}

test("a list's prefetch also fetches the details of its rows", async () => {
  const { engine, server } = await openWithInvoices();

  await prefetchQueries(engine, [INVOICE_LIST], () => true);

  expect(getRoutes(server)).toEqual([
    'GET /invoices',
    'GET /invoices/first',
    'GET /invoices/second',
  ]);
});

test('after a change only the detail of the changed row is fetched again', async () => {
  const { engine, server } = await openWithInvoices();
  await prefetchQueries(engine, [INVOICE_LIST], () => true);
  const paidInvoice = { ...SECOND_INVOICE, status: 'paid' };
  server.handlers['GET /invoices'] = createPage([FIRST_INVOICE, paidInvoice]);
  await engine.queryClient.invalidateQueries();
  server.requests.length = 0;

  await prefetchQueries(engine, [INVOICE_LIST], () => true);

  expect(getRoutes(server)).toEqual(['GET /invoices', 'GET /invoices/second']);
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
  const { engine, server } = await openWithInvoices();

  await prefetchQueries(engine, [INVOICE_LIST], () => server.requests.length === 0);

  expect(getRoutes(server)).toEqual(['GET /invoices']);
});

test('a long list without a limit is prefetched as one default page and five of 200 rows', async () => {
  const { engine, server } = await openEngine({
    'GET /invoices': { items: [], nextCursor: 'next' },
  });

  await prefetchQueries(engine, [getInvoiceListQuery({})], () => true);

  const limits = server.requests.map(request => request.query.limit);
  expect(limits).toEqual([undefined, 200, 200, 200, 200, 200]);
});
