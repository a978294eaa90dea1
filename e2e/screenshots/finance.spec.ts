import { defineScene } from './scene';

const DRAFT_PATH = '/invoices?status=draft';
const OVERDUE_PATH = '/invoices?status=overdue';

/** Invoice rows are the first buttons that show an amount with cents. */
function openFirstInvoice(page) {
  return page
    .getByRole('button')
    .filter({ hasText: /\d\.\d\d/, visible: true })
    .first()
    .tap();
}

function scrollToText(text) {
  return page =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
      .evaluate(element => element.scrollIntoView());
}

defineScene('dashboard', '/');
defineScene('dashboard-attention', '/', [scrollToText('Needs your attention')]);
defineScene('dashboard-sales', '/', [], 'jonas');
defineScene('dashboard-member', '/', [], 'elias');
defineScene('dashboard-empty', '/', [], 'newManager');

defineScene('invoices', '/invoices', [], 'helmi');
defineScene('invoices-empty', '/invoices', [], 'newManager');
defineScene('invoice-recurring', '/invoices?status=recurring', [openFirstInvoice]);
defineScene('invoice-send', DRAFT_PATH, [openFirstInvoice, 'Send$']);
defineScene('invoice-editor', DRAFT_PATH, [openFirstInvoice, 'Edit draft']);
defineScene('invoice-payment', OVERDUE_PATH, [openFirstInvoice, 'Record payment']);
defineScene('invoice-reminder', OVERDUE_PATH, [
  openFirstInvoice,
  'Invoice actions',
  'Send reminder',
]);
defineScene('invoice-credit', OVERDUE_PATH, [openFirstInvoice, 'Invoice actions', 'Issue credit']);
defineScene('ready-to-invoice', '/ready-to-invoice');
defineScene('invoice-creator', '/ready-to-invoice', ['Halden Foods']);

defineScene('bills', '/bills', [], 'helmi');
defineScene('bills-empty', '/bills', [], 'newManager');
defineScene('expense-form', '/bills', ['New expense'], 'elias');
defineScene('project-finances', '/projects', ['Webshop relaunch', 'Finances']);

defineScene('reports', '/reports');
defineScene('report-forecast', '/reports/forecast');
defineScene('report-cash-flow', '/reports/cash-flow');
defineScene('report-receivables', '/reports/receivables');
defineScene('report-income-by-account', '/reports/income-by-account');
defineScene('report-profitability', '/reports/profitability');
defineScene('report-empty', '/reports/forecast', [], 'newManager');
defineScene('cash-plan', '/cash-plan', [], 'helmi');
