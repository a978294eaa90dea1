import { defineScene } from './scene';
import { failRequests, fillField, lengthenNames, scrollToText } from './steps';

const PAID_PATH = '/invoices?status=paid';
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

function denyPermissions(page) {
  return page.context().grantPermissions([]);
}

const OPEN_INVOICE_MENU = [openFirstInvoice, 'Invoice actions'];
const OPEN_CREDITED_INVOICE = ['Pellava Home', scrollToText('Payments')];
const OPEN_SPLIT_BILL = [fillField('Search suppliers', 'Testbench'), 'Testbench Labs'];
const EDIT_SPLIT = [...OPEN_SPLIT_BILL, 'Edit split'];

defineScene('dashboard', '/');
defineScene('dashboard-attention', '/', [scrollToText('Needs your attention')]);
defineScene('dashboard-sales', '/', [], 'jonas');
defineScene('dashboard-member', '/', [], 'elias');
defineScene('dashboard-empty', '/', [], 'newManager');

defineScene('invoices', '/invoices', [], 'helmi');
defineScene('invoices-empty', '/invoices', [], 'newManager');
defineScene('invoices-failed', '/invoices', [failRequests('/invoices')]);
defineScene('invoices-long-names', '/invoices', [lengthenNames]);
defineScene('invoice-long-names', OVERDUE_PATH, [lengthenNames, openFirstInvoice]);
defineScene('invoice-read-only', OVERDUE_PATH, [openFirstInvoice], 'jonas');
defineScene('invoice-scheduled', '/invoices?status=scheduled', [openFirstInvoice]);
defineScene('invoice-void', '/invoices?status=void', [openFirstInvoice]);
defineScene('invoice-recurring', '/invoices?status=recurring', [openFirstInvoice]);
defineScene('invoice-history', PAID_PATH, OPEN_CREDITED_INVOICE);
defineScene('invoice-refund', PAID_PATH, [...OPEN_CREDITED_INVOICE, 'Refund,']);
defineScene('credit-note-mail', PAID_PATH, [
  ...OPEN_CREDITED_INVOICE,
  'Actions for Credit note',
  'Send by e-mail',
]);
defineScene('invoice-e-invoice', OVERDUE_PATH, [...OPEN_INVOICE_MENU, 'E-invoice']);
defineScene('invoice-actions', OVERDUE_PATH, OPEN_INVOICE_MENU);
defineScene('invoice-send', DRAFT_PATH, [openFirstInvoice, 'Send$']);
defineScene('invoice-schedule', DRAFT_PATH, [...OPEN_INVOICE_MENU, 'Schedule']);
defineScene('invoice-repeat', DRAFT_PATH, [...OPEN_INVOICE_MENU, 'Repeat']);
defineScene('invoice-editor', DRAFT_PATH, [openFirstInvoice, 'Edit draft']);
defineScene('invoice-payment', OVERDUE_PATH, [openFirstInvoice, 'Record payment']);
defineScene('invoice-reminder', OVERDUE_PATH, [...OPEN_INVOICE_MENU, 'Send reminder']);
defineScene('invoice-credit', OVERDUE_PATH, [...OPEN_INVOICE_MENU, 'Issue credit']);
defineScene('invoice-credit-lines', OVERDUE_PATH, [
  ...OPEN_INVOICE_MENU,
  'Issue credit',
  'Chosen lines',
  'Credit Fleet',
]);
defineScene('invoice-write-off', OVERDUE_PATH, [...OPEN_INVOICE_MENU, 'Write off']);
defineScene('ready-to-invoice', '/ready-to-invoice');
defineScene('ready-to-invoice-empty', '/ready-to-invoice', [], 'newManager');
defineScene('invoice-creator-blank', '/new-invoice');
defineScene('invoice-creator', '/ready-to-invoice', ['Halden Foods']);
defineScene('invoice-creator-instalment', '/projects', ['Booking portal,', 'Invoice']);
defineScene('invoice-creator-long-names', '/ready-to-invoice', [
  lengthenNames,
  'Pellava Home',
  scrollToText('Uninvoiced time'),
]);

defineScene('bills', '/bills', [], 'helmi');
defineScene('bills-empty', '/bills', [], 'newManager');
defineScene('bills-failed', '/bills', [failRequests('/bills')]);
defineScene('bill', '/bills', OPEN_SPLIT_BILL, 'helmi');
defineScene('bill-long-names', '/bills', [lengthenNames, ...OPEN_SPLIT_BILL], 'helmi');
defineScene('bill-form-invalid', '/bills', ['New bill', 'Save'], 'helmi');
defineScene('bill-form-date', '/bills', ['New bill', 'Date:'], 'helmi');
defineScene(
  'bill-form-foreign',
  '/bills',
  [fillField('Search suppliers', 'Pixelbank'), 'Pixelbank', 'Edit bill'],
  'helmi',
);
defineScene('bill-split', '/bills', [...EDIT_SPLIT, 'Percentages'], 'helmi');
defineScene(
  'bill-split-refused',
  '/bills',
  [...EDIT_SPLIT, fillField('Share of Booking portal', '500'), 'Save'],
  'helmi',
);
defineScene('expense', '/bills', ['City Taxi'], 'elias');
defineScene('expense-form', '/bills', ['New expense'], 'elias');
defineScene(
  'expense-camera-denied',
  '/bills',
  ['New expense', denyPermissions, 'Take photo'],
  'elias',
);
defineScene('exchange-rate-form', '/exchange-rates', ['(New|Add) rate'], 'helmi');
defineScene('currency-settings', '/settings/currency');

defineScene('project-finances', '/projects', ['Webshop relaunch', 'Finances']);
defineScene('project-finances-member', '/projects', ['Webshop relaunch', 'Finances'], 'elias');

defineScene('reports', '/reports');
defineScene('reports-not-allowed', '/reports', [], 'jonas');
defineScene('report-forecast', '/reports/forecast');
defineScene('report-cash-flow', '/reports/cash-flow');
defineScene('report-receivables', '/reports/receivables');
defineScene('report-income-by-month', '/reports/income-by-month');
defineScene('report-income-by-account', '/reports/income-by-account');
defineScene('report-profitability', '/reports/profitability');
defineScene('report-utilization', '/reports/utilization');
defineScene('report-payroll', '/reports/payroll');
defineScene('report-period', '/reports/payroll', ['Custom']);
defineScene('report-empty', '/reports/forecast', [], 'newManager');
defineScene('report-failed', '/reports/forecast', [failRequests('/reports')]);
defineScene('cash-plan', '/cash-plan', [], 'helmi');
defineScene('opening-balance-form', '/cash-plan', ['Opening balance'], 'helmi');
defineScene('fixed-cost-form', '/cash-plan', ['Salaries'], 'helmi');
