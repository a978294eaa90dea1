import { beforeAll, expect, test } from 'vitest';
import { createActivity } from '../factories/activities.ts';
import { createExpense, createProjectBill } from '../factories/bills.ts';
import { createProduct } from '../factories/products.ts';
import { buildLine, createSentInvoice } from '../factories/invoices.ts';
import { createQuote } from '../factories/quotes.ts';
import { createProject } from '../factories/projects.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';
import { operations } from './generated/operations.ts';
import { ALL_ROLES } from './generated/roleMatrix.ts';
import { createSampleSet } from './generated/samples.ts';
import { sendRequest } from './generated/transport.ts';
import { generateValidRequest } from './generated/validRequests.ts';

const SEARCH_TEXT = 'Zanzibar';
const SWEEP_TIMEOUT_MS = 180_000;

// Amounts have a decimal point, so no id contains them, and no thousands separator.
const VALUES = {
  hourlyCost: '731.19',
  costBudget: '964.17',
  billAmount: '418.63',
  colleagueExpense: '276.91',
  supplier: `${SEARCH_TEXT} supplier`,
  colleagueActivity: `${SEARCH_TEXT} call`,
  memberBillRate: '642.83',
  projectBillRate: '853.47',
  fixedPrice: '915.29',
  dealValue: '587.23',
  dealTitle: `${SEARCH_TEXT} deal`,
  quotePrice: '349.71',
  productPrice: '193.57',
  productName: `${SEARCH_TEXT} product`,
  invoicePrice: '768.41',
};
const COST_NAMES = ['hourlyCost', 'costBudget', 'billAmount', 'colleagueExpense', 'supplier'];
const RESTRICTED_NAMES_BY_ROLE = {
  sales: COST_NAMES,
  member: Object.keys(VALUES),
  finance: ['colleagueActivity'],
};

const responsesByRole = {};

async function storeRates({ manager, getId }, clients) {
  for (const { member } of clients) {
    const rates = { hourlyCost: VALUES.hourlyCost, billRate: VALUES.memberBillRate };
    await getBody(manager.patch(`/members/${member.id}`, rates));
  }
  const projectRates = { billRate: VALUES.projectBillRate, budgetCost: VALUES.costBudget };
  await getBody(manager.patch(`/projects/${await getId('project')}`, projectRates));
  await createProject(manager, { billingType: 'fixed', fixedPrice: VALUES.fixedPrice });
  // The sample lasts one hour, so its cost and its value equal the rates.
  await getId('timeEntry');
}

async function storeSales({ manager, getId }) {
  const [accountId, dealId] = [await getId('account'), await getId('deal')];
  const buildLines = unitPrice => [buildLine({ qty: '1', unitPrice })];
  await getBody(
    manager.patch(`/deals/${dealId}`, { title: VALUES.dealTitle, value: VALUES.dealValue }),
  );
  await createActivity(manager, { dealId, note: VALUES.colleagueActivity });
  await createQuote(manager, { dealId, lines: buildLines(VALUES.quotePrice) });
  await createProduct(manager, { name: VALUES.productName, price: VALUES.productPrice });
  await createSentInvoice(manager, { accountId, lines: buildLines(VALUES.invoicePrice) });
}

async function storeBills({ manager, getSample }) {
  const bill = { supplier: VALUES.supplier, amount: VALUES.billAmount, vatPct: '0' };
  await createProjectBill(manager, await getSample('project'), bill);
  await createExpense(manager, { amount: VALUES.colleagueExpense });
}

async function buildReadRequests(sampleSet) {
  const requests = [];
  for (const operation of operations.filter(
    ({ method, isPublic }) => method === 'get' && !isPublic,
  )) {
    const request = await generateValidRequest(operation, sampleSet, []);
    if (operation.path === '/search') {
      request.query.search = SEARCH_TEXT;
    }
    requests.push({ operation, request });
  }
  return requests;
}

function listPathsContaining(role, valueName) {
  return responsesByRole[role]
    .filter(({ text }) => text?.includes(VALUES[valueName]))
    .map(({ path }) => path);
}

beforeAll(async () => {
  const manager = await createWorkspace();
  const sampleSet = createSampleSet(manager);
  const clients = await Promise.all(ALL_ROLES.map(role => addMember(manager, role)));
  await storeRates(sampleSet, [manager, ...clients]);
  await storeSales(sampleSet);
  await storeBills(sampleSet);
  const requests = await buildReadRequests(sampleSet);

  for (const client of clients) {
    const responses = [];
    for (const { operation, request } of requests) {
      const { text } = await sendRequest(client, operation, request);
      responses.push({ path: operation.path, text });
    }
    responsesByRole[client.member.role] = responses;
  }
}, SWEEP_TIMEOUT_MS);

const restrictions = Object.entries(RESTRICTED_NAMES_BY_ROLE).flatMap(([role, valueNames]) =>
  valueNames.map(valueName => ({ role, valueName })),
);

test.each(restrictions)('no GET route shows $valueName to role $role', ({ role, valueName }) => {
  expect(listPathsContaining(role, valueName)).toEqual([]);
});

// Proves that the test above requests a route that returns each value.
test.each(Object.keys(VALUES))('a GET route shows %s to a manager', valueName => {
  expect(listPathsContaining('manager', valueName)).not.toEqual([]);
});
