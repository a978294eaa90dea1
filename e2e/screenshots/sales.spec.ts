import { addMember, createWorkspace } from '../support/api';
import { openApp, tapButton } from '../support/app';
import { createDeals, getDealCard } from '../support/deals';
import { getCenter, liftCard } from '../support/drag';
import { defineScene } from './scene';
import { failRequests, fillField, scrollToText } from './steps';

function searchForText(text) {
  return page => page.getByRole('textbox').last().fill(text);
}

async function openWonDeal(page) {
  const manager = await createWorkspace();
  const [deal] = await createDeals(manager, ['Spare parts shop']);
  await openApp(page, manager, `/deals/${deal.id}`);
  await tapButton(page, 'Mark won');
}

async function editDealThatChanges(page) {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'sales', 'Jonas Berg');
  const [deal] = await createDeals(manager, ['Spare parts shop']);
  await openApp(page, manager, `/deals/${deal.id}`);
  await tapButton(page, 'Edit');
  await colleague.patch(`/deals/${deal.id}`, { value: '5000' });
  await page.getByText('Jonas Berg changed this deal').waitFor();
}

async function dragFirstCard(page) {
  const card = getDealCard(page, 'Brand refresh');
  const { x, y } = await getCenter(card);
  const touch = await liftCard(page, card);
  await touch.moveTo({ x: x + 60, y: y + 140 });
}

const searchForDeal = searchForText('Loyalty');
const OPEN_DEAL = [searchForDeal, 'Loyalty programme'];
const EDIT_QUOTE = ['Halden Foods', 'Edit quote'];

defineScene('dashboard-finance', '/', [], 'helmi');
defineScene('dashboard-failed', '/', [failRequests('/dashboard')]);
defineScene('dashboard-create-menu', '/', ['New']);

defineScene('pipeline', '/pipelines');
defineScene('pipeline-empty', '/pipelines', [], 'newManager');
defineScene('pipeline-leads', '/pipelines?view=leads');
defineScene('pipeline-won', '/pipelines?view=won');
defineScene('pipeline-lost', '/pipelines?view=lost');
defineScene('pipeline-not-allowed', '/pipelines', [], 'elias');
defineScene('pipeline-failed', '/pipelines', [failRequests('/pipelines')]);
defineScene('pipeline-drag', '/pipelines', [dragFirstCard]);
defineScene('pipeline-move-card', '/pipelines', ['Move Brand refresh']);
defineScene('pipeline-settings', '/settings/pipelines');
defineScene('pipeline-form', '/settings/pipelines', ['New pipeline']);
defineScene('stage-form', '/settings/pipelines', ['Proposal']);
defineScene('stage-deletion', '/settings/pipelines', ['Actions for Proposal', 'Delete']);
defineScene('project-statuses', '/settings/project-statuses');
defineScene('deal', '/search', OPEN_DEAL, 'jonas');
defineScene('deal-form-invalid', '/pipelines', ['New deal', 'Save']);
defineScene('deal-log-call', '/search', [...OPEN_DEAL, 'Log call'], 'jonas');
defineScene('deal-lost-reason', '/search', [...OPEN_DEAL, 'Mark lost']);
defineScene('deal-changed', '/', [editDealThatChanges], 'signedOut');
defineScene('deal-to-project', '/', [openWonDeal, 'Start project'], 'signedOut');
defineScene('deal-next-step', '/', [openWonDeal, 'Log call', 'Save'], 'signedOut');
defineScene('account-sections', '/accounts', [
  'Halden Foods',
  page => page.getByRole('heading', { name: 'Projects' }).last().scrollIntoViewIfNeeded(),
]);

defineScene('activities', '/activities', [], 'jonas');
defineScene('activities-week', '/activities', ['Everyone', 'Week']);
defineScene('activities-empty', '/activities', [], 'newManager');
defineScene('activities-failed', '/activities', [failRequests('/activities')]);
defineScene('activities-day', '/activities', ['Everyone', 'Day']);
defineScene('goals', '/goals');
defineScene('goal', '/goals', ['Jonas']);
defineScene('goals-empty', '/goals', [], 'newManager');
defineScene('goal-settings', '/settings/goals');
defineScene('goal-form', '/settings/goals', ['New goal']);

defineScene('quotes', '/quotes?view=all');
defineScene('quotes-failed', '/quotes', [failRequests('/quotes')]);
defineScene('quotes-empty', '/quotes', [], 'newManager');
defineScene('quote-deal-picker', '/quotes', ['New quote']);
defineScene('quote-approval', '/quotes?view=pending', ['Halden Foods']);
defineScene('quote-editor', '/quotes?view=pending', EDIT_QUOTE, 'jonas');
defineScene(
  'quote-editor-lines',
  '/quotes?view=pending',
  [...EDIT_QUOTE, scrollToText('Add line')],
  'jonas',
);
defineScene(
  'quote-product-picker',
  '/quotes?view=pending',
  [...EDIT_QUOTE, 'Add product'],
  'jonas',
);
defineScene(
  'quote-editor-invalid',
  '/quotes?view=pending',
  [...EDIT_QUOTE, fillField('Qty, line 1', 'many'), 'Save draft'],
  'jonas',
);
defineScene('quote-preview', '/quotes?view=pending', [...EDIT_QUOTE, 'Preview draft'], 'jonas');
defineScene('quote-send', '/quotes?view=approved', ['Pellava Home', 'Send$'], 'jonas');
defineScene('quote-accepted', '/quotes?view=accepted', ['Pellava Home'], 'helmi');
defineScene('quote-rejected', '/quotes?view=all', ['Kivi Lifts'], 'mira');
defineScene('quote-answer', '/quotes?view=sent', ['Lumo Energy', 'Quote actions', 'Record answer']);
defineScene('quote-templates', '/settings/quoteTemplates');
defineScene('quote-template', '/settings/quoteTemplates', ['Fixed-scope project']);

defineScene('products', '/products');
defineScene('product-form', '/products', ['New product']);
defineScene('product', '/products', ['Kiosk tablet']);
defineScene('products-empty', '/products', [], 'newManager');
defineScene('stock-adjustment', '/products', ['Kiosk tablet', 'Adjust stock'], 'helmi');
defineScene('orders', '/products?view=orders');
defineScene('order-delivered', '/products?view=orders', ['Fjell Hotels'], 'helmi');
defineScene('order-shortage', '/products?view=orders', ['Kivi Lifts'], 'jonas');
defineScene('order-negative-stock', '/products?view=orders', [
  'Kivi Lifts',
  'Confirm order',
  page => page.getByText('Take stock below zero?').waitFor(),
]);
defineScene('order-editor', '/products?view=orders', ['Kivi Lifts', 'Edit order'], 'jonas');

defineScene('exchange-rates', '/exchange-rates', [], 'helmi');
defineScene('notifications', '/notifications');
defineScene('notifications-empty', '/notifications', [], 'newManager');
defineScene('search-start', '/search');
defineScene('search-no-results', '/search', [searchForText('Abacus 9000')]);
defineScene('search', '/search', [searchForDeal]);
