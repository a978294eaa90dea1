import {
  createApprovedQuote,
  createPendingQuote,
  createQuote,
  createQuoteTemplate,
  createSentQuote,
} from '../factories/quotes.ts';

export const samples = {
  quoteTemplate: ({ manager }) => createQuoteTemplate(manager),
  quote: async ({ manager, getId }) => createQuote(manager, { dealId: await getId('deal') }),
  pendingQuote: ({ manager }) => createPendingQuote(manager),
  approvedQuote: async ({ manager, getId }) =>
    createApprovedQuote(manager, { dealId: await getId('deal') }),
  sentQuote: ({ manager }) => createSentQuote(manager),
};

export const aliases = {
  'createQuote.templateId': 'quoteTemplate',
  'updateQuote.templateId': 'quoteTemplate',
  'approveQuote.{id}': 'pendingQuote',
  'rejectQuote.{id}': 'pendingQuote',
  'sendQuote.{id}': 'approvedQuote',
  'mailQuote.{id}': 'sentQuote',
  'recordQuoteResponse.{id}': 'sentQuote',
  'withdrawQuote.{id}': 'sentQuote',
  'createQuoteLink.{id}': 'sentQuote',
};

export const overrides = {
  approveQuote: () => ({ body: { revision: 1 } }),
  rejectQuote: () => ({ body: { revision: 1 } }),
  sendQuote: () => ({ body: { recipientEmails: [] } }),
};
