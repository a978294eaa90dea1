import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { getInvoiceListQuery, getInvoiceQuery } from '../api/invoices';
import { getPaymentsQuery } from '../api/payments';
import { getQueryKey } from '../api/queries';
import { createPage } from '../testing/fakeServer';
import { openEngine } from '../testing/openEngine';
import { MAX_SHARD_LENGTH } from './documentShards';
import { prefetchQueries } from './prefetch';

const BATCH_ROUTE = 'GET /invoice-details';

/** The ids start with the same digit, so the invoices share a shard. */
function buildInvoice(index, fields = {}) {
  const lines = [{ description: `Line of ${index}` }];
  return { id: `a-${index}`, version: 1, lines, payments: [], ...fields };
}

/** The server answers from `invoices`, which a test may change. */
function openWithInvoices(invoices) {
  return openEngine({
    'GET /invoices': () =>
      createPage(invoices.map(({ id, version, accountName }) => ({ id, version, accountName }))),
    [BATCH_ROUTE]: ({ query }) => ({
      items: invoices.filter(({ id }) => query.ids.split(',').includes(id)),
    }),
  });
}

async function prefetchInvoices(engine) {
  await engine.queryClient.invalidateQueries();
  await prefetchQueries(engine, [getInvoiceListQuery({})], () => true);
}

/** The data that a screen gets for `definition` without a request. */
async function observeData(engine, definition) {
  const options = { queryKey: getQueryKey(definition), enabled: false };
  const observer = new QueryObserver(engine.queryClient, options);
  observer.subscribe(() => undefined);
  await waitFor(() => expect(observer.getCurrentResult().data).toBeDefined());
  return observer.getCurrentResult().data;
}

function getRequestedIds(server) {
  return server.getRequests(BATCH_ROUTE).map(request => request.query.ids.split(','));
}

function getStoredText(device) {
  return [...device.storage.items.values()].join();
}

test('the details of a list are fetched 50 at a time', async () => {
  const invoices = Array.from({ length: 120 }, (_item, index) => buildInvoice(index));
  const { engine, server } = await openWithInvoices(invoices);

  await prefetchInvoices(engine);

  expect(getRequestedIds(server).map(ids => ids.length)).toEqual([50, 50, 20]);
});

test("after a restart an invoice's lines come from storage", async () => {
  const { engine, restartEngine } = await openWithInvoices([buildInvoice(1)]);
  await prefetchInvoices(engine);

  const invoice = await observeData(await restartEngine(), getInvoiceQuery('a-1'));

  expect(invoice.lines).toEqual([{ description: 'Line of 1' }]);
});

test("after a restart an invoice's payments come from storage", async () => {
  const payments = [{ id: 'payment-1', amount: '10.00' }];
  const { engine, restartEngine } = await openWithInvoices([buildInvoice(1, { payments })]);
  await prefetchInvoices(engine);

  const page = await observeData(await restartEngine(), getPaymentsQuery('a-1'));

  expect(page.items).toEqual(payments);
});

test('after a restart only the detail with a new version is fetched again', async () => {
  const invoices = [buildInvoice(1), buildInvoice(2)];
  const { engine, server, restartEngine } = await openWithInvoices(invoices);
  await prefetchInvoices(engine);
  invoices[1].version = 2;

  await prefetchInvoices(await restartEngine());

  expect(getRequestedIds(server)).toEqual([['a-1', 'a-2'], ['a-2']]);
});

test('a stored detail shows the account name of its newer list row', async () => {
  const invoices = [buildInvoice(1, { accountName: 'Halden Foods' })];
  const { engine } = await openWithInvoices(invoices);
  await prefetchInvoices(engine);
  invoices[0].accountName = 'Halden Group';
  await prefetchInvoices(engine);

  const invoice = await observeData(engine, getInvoiceQuery('a-1'));

  expect(invoice.accountName).toBe('Halden Group');
});

test('the detail of a row that left the list is removed from storage', async () => {
  const invoices = [buildInvoice(1), buildInvoice(2)];
  const { engine, device } = await openWithInvoices(invoices);
  await prefetchInvoices(engine);
  invoices.pop();

  await prefetchInvoices(engine);

  expect(getStoredText(device)).not.toContain('Line of 2');
});

test('a detail that exceeds its shard is left out, and the others are stored', async () => {
  const note = 'x'.repeat(MAX_SHARD_LENGTH);
  const { engine, device } = await openWithInvoices([buildInvoice(1, { note }), buildInvoice(2)]);

  await prefetchInvoices(engine);

  expect(getStoredText(device).match(/Line of \d/g)).toEqual(['Line of 2']);
});

test('a response that arrives after the cache was cleared is not stored', async () => {
  const { engine, server, device } = await openWithInvoices([buildInvoice(1)]);
  server.handlers[BATCH_ROUTE] = async () => {
    await engine.documentCache.clear();
    return { items: [buildInvoice(1)] };
  };

  await prefetchInvoices(engine);

  expect(getStoredText(device)).not.toContain('Line of 1');
});
