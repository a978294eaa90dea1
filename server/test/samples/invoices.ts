import { createInvoice, createPayment, sendInvoice } from '../factories/invoices.ts';

export const samples = {
  invoice: async ({ manager, getId }) =>
    createInvoice(manager, { accountId: await getId('account') }),
  sentInvoice: async ({ manager, getSample }) => sendInvoice(manager, await getSample('invoice')),
  payment: async ({ manager, getSample }) =>
    createPayment(manager, await getSample('sentInvoice'), { amount: '10' }),
};

export const aliases = {
  excludedTimeEntry: 'timeEntry',
  'mailInvoice.{id}': 'sentInvoice',
  'voidInvoice.{id}': 'sentInvoice',
  'createInvoiceLink.{id}': 'sentInvoice',
  'createPayment.{id}': 'sentInvoice',
};

// An entry that was deleted while the creator was open is excluded already.
export const lenientFields = ['createInvoice.excludedTimeEntryIds'];
