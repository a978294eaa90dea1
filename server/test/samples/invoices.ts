import { createProject } from '../factories/projects.ts';
import {
  createCreditNote,
  createInvoice,
  createPayment,
  createProjectExpense,
  createRecurringDraft,
  scheduleInvoice,
  sendInvoice,
} from '../factories/invoices.ts';

export const samples = {
  invoice: async ({ manager, getId }) =>
    createInvoice(manager, { accountId: await getId('account') }),
  sentInvoice: async ({ manager, getSample }) => sendInvoice(manager, await getSample('invoice')),
  sentInvoiceLine: async ({ getSample }) => (await getSample('sentInvoice')).lines[0],
  payment: async ({ manager, getSample }) =>
    createPayment(manager, await getSample('sentInvoice'), { amount: '10' }),
  creditNote: async ({ manager, getSample }) =>
    createCreditNote(manager, await getSample('sentInvoice')),
  scheduledInvoice: async ({ manager, getSample }) =>
    scheduleInvoice(manager, await getSample('invoice'), '2027-02-01'),
  billableSplit: async ({ manager, getSample }) =>
    (await createProjectExpense(manager, await getSample('project'))).splits[0],
  recurringDraft: ({ manager }) => createRecurringDraft(manager),
  fixedPriceProject: async ({ manager, getId }) =>
    createProject(manager, {
      accountId: await getId('account'),
      billingType: 'fixed',
      fixedPrice: '1000',
    }),
};

export const overrides = {
  createInvoice: async ({ getId }) => ({ body: { accountId: await getId('account') } }),
};

export const aliases = {
  'createInvoice.quoteId': 'approvedQuote',
  'createInvoice.orderId': 'confirmedOrder',
  'createInvoice.projectId': 'fixedPriceProject',
  'createCreditNote.{id}': 'sentInvoice',
  'createCreditNote.lineIds': 'sentInvoiceLine',
  'sendInvoiceReminder.{id}': 'sentInvoice',
  'unscheduleInvoice.{id}': 'scheduledInvoice',
  'replaceRecurrenceSource.{id}': 'recurringDraft',
  excludedTimeEntry: 'timeEntry',
  excludedSplit: 'billableSplit',
  'markWorkNonBillable.splitIds': 'billableSplit',
  'mailInvoice.{id}': 'sentInvoice',
  'voidInvoice.{id}': 'sentInvoice',
  'createInvoiceLink.{id}': 'sentInvoice',
  'createPayment.{id}': 'sentInvoice',
};

// Work that was deleted while the creator was open is excluded already.
export const lenientFields = [
  'createInvoice.excludedTimeEntryIds',
  'createInvoice.excludedSplitIds',
];
