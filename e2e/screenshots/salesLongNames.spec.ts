import { createWorkspace } from '../support/api';
import { openApp } from '../support/app';
import { defineScene } from './scene';

const ACCOUNT_NAME =
  'Nordic Association of Independent Bakeries and Confectioners, Helsinki branch';
const PERSON_NAME = 'Maria-Alexandra Konstantinopoulou-Westerholm af Björkenheim';
const DEAL_TITLE =
  'Loyalty programme, webshop and in-store kiosks for all member bakeries, phase 2';
const PRODUCT_NAME =
  'Self-service kiosk with a receipt printer, card reader and floor stand, black';
const LARGE_AMOUNT = '12345678.90';

async function createRecords() {
  const manager = await createWorkspace({ workspaceName: ACCOUNT_NAME, name: PERSON_NAME });
  const email = 'accounts.payable.department@nordic-independent-bakeries.example';
  const account = await manager.post('/accounts', { name: ACCOUNT_NAME, billingEmail: email });
  const accountId = account.id;
  await manager.post('/contacts', {
    accountId,
    name: PERSON_NAME,
    email,
    phone: '+358 40 1234567',
  });
  const [{ stages }] = (await manager.get('/pipelines?kind=sales')).items;
  const deal = await manager.post('/deals', {
    accountId,
    title: DEAL_TITLE,
    stageId: stages[0].id,
    value: LARGE_AMOUNT,
  });
  const dealId = deal.id;
  await manager.post('/activities', {
    dealId,
    type: 'meeting',
    title: DEAL_TITLE,
    dueAt: new Date().toISOString(),
  });
  const product = await manager.post('/products', { name: PRODUCT_NAME, price: LARGE_AMOUNT });
  const lines = [
    { productId: product.id, description: PRODUCT_NAME, qty: '1', unitPrice: LARGE_AMOUNT },
  ];
  const quote = await manager.post('/quotes', { dealId, lines });
  const order = await manager.post('/orders', { dealId, lines });
  return { manager, account, deal, product, quote, order };
}

let recordsPromise;

/** A scene at `getPath(records)`, in a workspace where every name is long and every amount large. */
function defineLongNameScene(name, getPath) {
  async function openPath(page) {
    const records = await (recordsPromise ??= createRecords());
    await openApp(page, records.manager, getPath(records));
  }
  defineScene(`long-${name}`, '/', [openPath], 'signedOut');
}

defineLongNameScene('dashboard', () => '/');
defineLongNameScene('account', ({ account }) => `/accounts/${account.id}`);
defineLongNameScene('pipeline', () => '/pipelines');
defineLongNameScene('deal', ({ deal }) => `/deals/${deal.id}`);
defineLongNameScene('activities', () => '/activities');
defineLongNameScene('quotes', () => '/quotes');
defineLongNameScene('quote', ({ quote }) => `/quotes/${quote.id}`);
defineLongNameScene('quote-editor', ({ quote }) => `/quote-editor?quoteId=${quote.id}`);
defineLongNameScene('products', () => '/products');
defineLongNameScene('product', ({ product }) => `/products/${product.id}`);
defineLongNameScene('order', ({ order }) => `/orders/${order.id}`);
defineLongNameScene('members', () => '/settings/members');
