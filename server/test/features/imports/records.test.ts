import { expect, test } from 'vitest';
import { importFile, listItems } from '../../factories/imports.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';
import { START_TIME } from '../../support/testServer.ts';

const LINES_BY_KIND = {
  accounts: ['Account Name,Billing Country', 'Aalto,Finland'],
  contacts: [
    'First Name,Last Name,Organization Name,E-mail 1 - Value',
    'Aino,Aho,Aalto,aino@aalto.example ::: a@aalto.example',
  ],
  deals: [
    'Deal - Title,Deal - Value,Deal - Stage,Deal - Status,Deal - Organization',
    'Audit,"1.200,50",Demo,Won,Aalto',
  ],
  products: ['Product Name,SKU,Unit Price,Stock', 'Bolt,B-1,0.25,40'],
  projects: ['Project,Client,Fixed fee', 'Website,Aalto,5000', 'Training,,'],
  invoices: ['Number,Client,Date,Total', 'A-1,Aalto,2026-05-04,100'],
  rates: ['Date, USD, SEK, GBP, ', '4 May 2026, 1.2500, 10.00, N/A, '],
};

async function importSample(kind, workspaceFields) {
  const manager = await createWorkspace(workspaceFields);
  await importFile(manager, kind, LINES_BY_KIND[kind]);
  return manager;
}

test.each(Object.keys(LINES_BY_KIND))('importing %s twice creates nothing new', async kind => {
  const manager = await importSample(kind);

  const result = await importFile(manager, kind, LINES_BY_KIND[kind]);

  expect(result).toMatchObject({ createdCount: 0, errors: [] });
  expect(result.skippedCount).toBeGreaterThan(0);
});

test("an account's country name becomes its code", async () => {
  const manager = await importSample('accounts');

  expect(await listItems(manager, '/accounts')).toMatchObject([{ country: 'FI' }]);
});

test('a Google contact keeps the first of two addresses', async () => {
  const manager = await importSample('contacts');

  expect(await listItems(manager, '/contacts')).toMatchObject([
    { name: 'Aino Aho', accountName: 'Aalto', email: 'aino@aalto.example' },
  ]);
});

test("a closed deal without any date takes the import's", async () => {
  const manager = await importSample('deals');

  expect(await listItems(manager, '/deals?status=won')).toMatchObject([
    { value: '1200.50', stageName: 'Demo', closedDate: START_TIME.slice(0, 10) },
  ]);
});

test('a deal in the stage Closed Lost is lost on its close date', async () => {
  const manager = await createWorkspace();

  await importFile(manager, 'deals', [
    'Opportunity Name,Stage,Close Date',
    'Audit,Closed Lost,5/14/2026',
  ]);

  expect(await listItems(manager, '/deals?status=lost')).toMatchObject([
    { accountName: 'Audit', closedDate: '2026-05-14' },
  ]);
});

test('1.234 in a file without other fractions asks for the decimal separator', async () => {
  const result = await importFile(await createWorkspace(), 'deals', ['Title,Value', 'Audit,1.234']);

  expect(result.preview.questions).toMatchObject([{ code: 'ambiguous_number' }]);
});

test('a foreign deal without a rate is refused and plans no account', async () => {
  const result = await importFile(await createWorkspace(), 'deals', ['Title,Value', 'Audit,$900']);

  expect(result.errors).toMatchObject([{ code: 'rate_missing', value: 'USD' }]);
  expect(result.preview.relatedRecords).toEqual([]);
});

test("a product's stock is its opening movement", async () => {
  const manager = await importSample('products');

  const [product] = await listItems(manager, '/products');

  expect(await listItems(manager, `/products/${product.id}/movements`)).toMatchObject([
    { cause: 'opening', stockAfter: 40 },
  ]);
});

test('a project is fixed with a fee and internal without a client', async () => {
  const manager = await importSample('projects');

  expect(await listItems(manager, '/projects')).toMatchObject([
    { name: 'Training', billingType: 'internal' },
    { name: 'Website', billingType: 'fixed', fixedPrice: '5000.00' },
  ]);
});

test('every imported project has a board that takes a task', async () => {
  const manager = await importSample('projects');
  const projects = await listItems(manager, '/projects');

  const responses = await Promise.all(
    projects.map(({ id }) => manager.post('/tasks', { projectId: id, title: 'Plan' })),
  );

  expect(responses.map(response => response.status)).toEqual([201, 201]);
});

test.each([
  ['EUR', { USD: '0.8', SEK: '0.1' }],
  ['USD', { EUR: '1.25', SEK: '0.125' }],
])("the ECB's units per euro become rates to %s", async (baseCurrency, expectedRates) => {
  const manager = await importSample('rates', { baseCurrency });

  const { rates } = await getBody(manager.get('/rates?date=2026-05-04'));

  expect(rates).toEqual(expectedRates);
});
