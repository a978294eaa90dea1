import { defineScene } from './scene';

function fillField(label, text) {
  return page => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

function searchForDeal(page) {
  return page.getByRole('textbox').last().fill('Loyalty');
}

const OPEN_DEAL = [searchForDeal, 'Loyalty programme'];
const EDIT_QUOTE = ['Halden Foods', 'Edit quote'];

defineScene('pipeline', '/pipelines');
defineScene('pipeline-empty', '/pipelines', [], 'newManager');
defineScene('pipeline-leads', '/pipelines?view=leads');
defineScene('pipeline-won', '/pipelines?view=won');
defineScene('pipeline-settings', '/settings/pipelines');
defineScene('deal', '/search', OPEN_DEAL, 'jonas');
defineScene('deal-form-invalid', '/pipelines', ['New deal', 'Save']);
defineScene('deal-log-call', '/search', [...OPEN_DEAL, 'Log call'], 'jonas');
defineScene('deal-lost-reason', '/search', [...OPEN_DEAL, 'Mark lost']);
defineScene('account-sections', '/accounts', [
  'Halden Foods',
  page => page.getByRole('heading', { name: 'Projects' }).last().scrollIntoViewIfNeeded(),
]);

defineScene('activities', '/activities', [], 'jonas');
defineScene('activities-week', '/activities', ['Everyone', 'Week']);
defineScene('activities-empty', '/activities', [], 'newManager');
defineScene('goals', '/goals');
defineScene('goal-form', '/settings/goals', ['New goal']);

defineScene('quotes-empty', '/quotes', [], 'newManager');
defineScene('quote-approval', '/quotes?view=pending', ['Halden Foods']);
defineScene('quote-editor', '/quotes?view=pending', EDIT_QUOTE, 'jonas');
defineScene(
  'quote-editor-invalid',
  '/quotes?view=pending',
  [...EDIT_QUOTE, fillField('Qty, line 1', 'many'), 'Save draft'],
  'jonas',
);
defineScene('quote-preview', '/quotes?view=pending', [...EDIT_QUOTE, 'Preview draft'], 'jonas');
defineScene('quote-send', '/quotes?view=approved', ['Pellava Home', 'Send$'], 'jonas');
defineScene('quote-accepted', '/quotes?view=accepted', ['Pellava Home'], 'helmi');
defineScene('quote-template', '/settings/quoteTemplates', ['Fixed-scope project']);

defineScene('product', '/products', ['Kiosk tablet']);
defineScene('products-empty', '/products', [], 'newManager');
defineScene('stock-adjustment', '/products', ['Kiosk tablet', 'Adjust stock'], 'helmi');
defineScene('order-shortage', '/products?view=orders', ['Kivi Lifts'], 'jonas');
defineScene('order-editor', '/products?view=orders', ['Kivi Lifts', 'Edit order'], 'jonas');

defineScene('exchange-rates', '/exchange-rates', [], 'helmi');
defineScene('notifications', '/notifications');
defineScene('search', '/search', [searchForDeal]);
