export const IMPORT_KINDS = [
  'accounts',
  'contacts',
  'deals',
  'products',
  'projects',
  'timeEntries',
  'invoices',
  'rates',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const DELIMITERS = [',', ';', '\t', '|'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** Why a row cannot be imported. */
export const ROW_ERROR_CODES = [
  'unmapped_field',
  'ambiguous_date',
  'ambiguous_number',
  'extra_cells',
  'required',
  'too_long',
  'invalid_value',
  'invalid_date',
  'invalid_time',
  'invalid_duration',
  'invalid_number',
  'invalid_email',
  'invalid_currency',
  'out_of_range',
  'ends_before_start',
  'total_mismatch',
  'currency_mismatch',
  'rate_missing',
  'number_taken',
] as const;
export type RowErrorCode = (typeof ROW_ERROR_CODES)[number];

/** The fields that a column can be mapped to. */
export const IMPORT_FIELDS = {
  accounts: [
    'name',
    'vatId',
    'street',
    'postalCode',
    'city',
    'country',
    'billingEmail',
    'buyerReference',
    'currency',
    'paymentTermDays',
  ],
  contacts: [
    'name',
    'firstName',
    'middleName',
    'lastName',
    'account',
    'jobTitle',
    'email',
    'phone',
  ],
  deals: [
    'title',
    'account',
    'value',
    'currency',
    'rateToBase',
    'pipeline',
    'stage',
    'status',
    'owner',
    'expectedClose',
    'closedDate',
    'lostReason',
    'note',
  ],
  products: ['name', 'sku', 'type', 'unit', 'price', 'stock'],
  projects: [
    'name',
    'account',
    'billingType',
    'billRate',
    'fixedPrice',
    'currency',
    'rateToBase',
    'budgetHours',
    'start',
    'end',
    'stage',
    'status',
    'requirements',
  ],
  timeEntries: [
    'date',
    'startTime',
    'endDate',
    'endTime',
    'duration',
    'minutes',
    'project',
    'account',
    'task',
    'note',
    'person',
    'firstName',
    'lastName',
    'email',
    'billable',
    'invoiced',
    'billRate',
    'billableAmount',
    'currency',
  ],
  invoices: [
    'number',
    'account',
    'issueDate',
    'dueDate',
    'net',
    'vatPct',
    'vat',
    'total',
    'currency',
    'rateToBase',
    'paidAmount',
    'balance',
    'paidDate',
    'status',
    'description',
  ],
  rates: ['date', 'currency', 'rateToBase'],
} as const satisfies Record<ImportKind, readonly string[]>;

export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

/** Of each group, at least one field needs a column. */
export const REQUIRED_FIELD_GROUPS: { [Kind in ImportKind]: ImportField<Kind>[][] } = {
  accounts: [['name']],
  contacts: [['name', 'firstName', 'lastName']],
  deals: [['title']],
  products: [['name']],
  projects: [['name']],
  timeEntries: [
    ['date', 'startTime'],
    ['duration', 'minutes', 'endTime', 'endDate'],
  ],
  invoices: [['number'], ['account'], ['issueDate'], ['total', 'net']],
  rates: [['date']],
};
