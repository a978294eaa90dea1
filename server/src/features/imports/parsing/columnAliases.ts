import type { ImportField, ImportKind } from '../../../domain/imports.ts';

const ACCOUNT =
  'account name, client, client name, customer, customer name, company, company name, organization, organisation, organization name, organization 1 - name, associated company, primary associated company';
const CURRENCY = 'currency code, currency iso code, currency of value, opportunity currency';
const RATE_TO_BASE = 'exchange rate, currency rate';
const FIRST_NAME = 'given name';
const LAST_NAME = 'family name, surname';
const EMAIL = 'email address, e-mail 1 - value, email - work, work email, user email';
const NOTE = 'description, notes, comment, comments';
const BILL_RATE = 'billable rate, hourly rate, billing rate, rate';

/**
 * Column names besides the field's own, best first and separated by commas. They cover the exports
 * of Toggl, Clockify, Harvest, Salesforce, HubSpot, Pipedrive and Google Contacts.
 */
export const COLUMN_ALIASES: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  accounts: {
    name: `account, ${ACCOUNT}`,
    vatId: 'vat number, vat no, vat, tax id, tax number',
    street:
      'billing street, billing address line 1, street address, address line 1, billing address, address',
    postalCode:
      'billing zip/postal code, billing postal code, zip/postal code, zip, zip code, postcode, zip/postal code of address',
    city: 'billing city, town, city/town/village/locality of address',
    country: 'billing country, country/region, country code, country of address',
    billingEmail: `invoice email, email, ${EMAIL}`,
    buyerReference: 'reference, your reference',
    currency: `${CURRENCY}, account currency`,
    paymentTermDays: 'payment terms, payment term',
  },
  contacts: {
    name: 'full name, contact name, contact, display name',
    firstName: FIRST_NAME,
    middleName: 'additional name',
    lastName: LAST_NAME,
    account: ACCOUNT,
    jobTitle: 'organization title, organization 1 - title, title, position, role',
    email: EMAIL,
    phone:
      'phone number, phone 1 - value, phone - work, business phone, telephone, mobile, mobile phone, mobile phone number, phone - mobile',
  },
  deals: {
    title: 'deal name, opportunity name, deal, opportunity, name',
    account: ACCOUNT,
    value: 'amount, deal value, deal amount',
    currency: CURRENCY,
    rateToBase: RATE_TO_BASE,
    pipeline: 'pipeline name',
    stage: 'deal stage, stage name',
    status: 'deal status',
    owner: 'deal owner, opportunity owner, owner name',
    expectedClose: 'expected close date, close date, closing date',
    closedDate: 'deal closed on, closed on, won time, won date',
    lostReason: 'closed lost reason, loss reason',
    note: `${NOTE}, deal description`,
  },
  products: {
    name: 'product name, product, item name, item',
    sku: 'product code, item code, code, item number',
    type: 'product type',
    unit: 'unit of measure, quantity unit of measure',
    price: 'unit price, list price, sales price',
    stock: 'in stock, quantity on hand, quantity, qty',
  },
  projects: {
    name: 'project name, project, title',
    account: ACCOUNT,
    billingType: 'billing, project type',
    billRate: BILL_RATE,
    fixedPrice: 'fixed fee, project fees, price',
    currency: CURRENCY,
    rateToBase: RATE_TO_BASE,
    budgetHours: 'estimated hours, estimated (h), hours',
    start: 'start date, starts on',
    end: 'end date, ends on, due date, deadline',
    stage: 'phase',
    status: 'project status',
    requirements: `${NOTE}, note, project notes`,
  },
  timeEntries: {
    date: 'start date, work date, spent date, day',
    startTime: 'start, started at, from',
    endDate: 'stop date',
    endTime: 'stop time, end, stop, ended at, to',
    duration: 'duration (h), hours, duration (decimal), time (h), time (decimal), time',
    minutes: 'duration (min), duration (minutes)',
    project: 'project name',
    account: ACCOUNT,
    task: 'task name',
    note: NOTE,
    person: 'user, member, member name, user name, team member, name',
    firstName: FIRST_NAME,
    lastName: LAST_NAME,
    email: EMAIL,
    billable: 'is billable',
    invoiced: 'billed, is invoiced',
    billRate: BILL_RATE,
    billableAmount: 'amount',
    currency: CURRENCY,
  },
  invoices: {
    number: 'invoice number, invoice no, invoice id, invoice, no, id',
    account: `${ACCOUNT}, contact name`,
    issueDate: 'invoice date, date, issued',
    dueDate: 'due',
    net: 'subtotal, net amount, total excl. vat, amount excl. vat',
    vatPct: 'vat %, vat rate, tax %, tax rate',
    vat: 'vat amount, tax, tax amount, tax total',
    total: 'invoice amount, total amount, total incl. vat, gross, amount',
    currency: CURRENCY,
    rateToBase: RATE_TO_BASE,
    paidAmount: 'amount paid, paid',
    balance: 'amount due, open amount, outstanding',
    paidDate: 'payment date, last payment date, date paid, paid on',
    status: 'invoice status, state',
    description: 'subject, note, notes',
  },
  rates: { date: 'day', currency: CURRENCY, rateToBase: `${RATE_TO_BASE}, rate` },
};

/** Pipedrive starts each column name with the type of record: `Deal - Title`. */
export const COLUMN_PREFIXES: Partial<Record<ImportKind, RegExp>> = {
  accounts: /^organization\s*-/i,
  contacts: /^person\s*-/i,
  deals: /^deal\s*-/i,
  products: /^product\s*-/i,
  projects: /^project\s*-/i,
};
