import type { ImportField, RowErrorCode } from '../../../server/src/domain/imports.ts';
import { describeError } from '../../api/errorMessages';
import { hasErrorCode, RequestError } from '../../api/errors';
import type { ImportError } from '../../api/imports';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../../server/src/domain/limits.ts';
import { formatFileSize, formatNumber } from '../../utils/numbers';

const FIELD_LABELS: Record<ImportField, string> = {
  account: 'Account',
  balance: 'Open balance',
  billable: 'Billable',
  billableAmount: 'Billable amount',
  billingEmail: 'Billing e-mail',
  billingType: 'Billing type',
  billRate: 'Hourly rate',
  budgetHours: 'Budget in hours',
  buyerReference: 'Buyer reference',
  city: 'City',
  closedDate: 'Won or lost on',
  country: 'Country',
  currency: 'Currency',
  date: 'Date',
  description: 'Description',
  dueDate: 'Due date',
  duration: 'Duration',
  email: 'E-mail',
  end: 'End date',
  endDate: 'End date',
  endTime: 'End time',
  expectedClose: 'Close date',
  firstName: 'First name',
  fixedPrice: 'Fixed price',
  invoiced: 'Already invoiced',
  issueDate: 'Issue date',
  jobTitle: 'Job title',
  lastName: 'Last name',
  lostReason: 'Lost reason',
  middleName: 'Middle name',
  minutes: 'Duration in minutes',
  name: 'Name',
  net: 'Total before VAT',
  note: 'Note',
  number: 'Number',
  owner: 'Owner',
  paidAmount: 'Paid amount',
  paidDate: 'Payment date',
  paymentTermDays: 'Payment term in days',
  person: 'Person',
  phone: 'Phone',
  pipeline: 'Pipeline',
  postalCode: 'Postal code',
  price: 'Price',
  project: 'Project',
  rateToBase: 'Exchange rate',
  requirements: 'Requirements',
  sku: 'SKU',
  stage: 'Stage',
  start: 'Start date',
  startTime: 'Start time',
  status: 'Status',
  stock: 'Stock',
  street: 'Street',
  task: 'Task',
  title: 'Title',
  total: 'Total',
  type: 'Type',
  unit: 'Unit',
  value: 'Value',
  vat: 'VAT amount',
  vatId: 'VAT ID',
  vatPct: 'VAT %',
};

const LABELS_BY_FIELD = new Map<string, string>([
  ...Object.entries(FIELD_LABELS),
  ['row', 'Extra cell'],
]);

const ROW_ERROR_TEXTS: Record<RowErrorCode, string> = {
  unmapped_field: 'Choose a column for it',
  ambiguous_date: 'The order of day and month is unclear',
  ambiguous_number: 'The decimal separator is unclear',
  extra_cells: 'More cells than the header has',
  required: 'A value is missing',
  too_long: 'The text is too long',
  invalid_value: 'Not a value that this field takes',
  invalid_date: 'Not a date',
  invalid_time: 'Not a time of day',
  invalid_duration: 'Not a duration such as 1:30 or 1.5',
  invalid_number: 'Not a number',
  invalid_email: 'Not an e-mail address',
  invalid_currency: 'Not a currency such as EUR',
  out_of_range: 'Too small or too large',
  ends_before_start: 'Ends before it starts',
  total_mismatch: 'The amounts and VAT don’t add up',
  currency_mismatch: 'Not the currency of the project or price list',
  rate_missing: 'No exchange rate for its date. Import rates first',
  number_taken: 'Another invoice has this number',
};

export const IMPORT_LIMITS_TEXT = `${formatFileSize(MAX_IMPORT_BYTES)} and ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows`;

/** A column of a rate table is reported under its own name, a currency code. */
export function getFieldLabel(field: string): string {
  return LABELS_BY_FIELD.get(field) ?? field;
}

export function describeRowError({ code }: ImportError): string {
  return ROW_ERROR_TEXTS[code];
}

export function describeFileError(error: unknown): string {
  if (hasErrorCode(error, 'too_large')) {
    return `A file can have up to ${IMPORT_LIMITS_TEXT}. Split it and import the parts.`;
  }
  if (error instanceof RequestError && error.failure.fieldErrors[0]?.field === 'file') {
    return 'It is empty, has a quotation mark that never closes, or isn’t CSV. Save it again as CSV from your spreadsheet.';
  }
  return describeError(error);
}
