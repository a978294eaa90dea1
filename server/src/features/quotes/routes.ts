import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { mailRequestSchema } from '../../mail/schemas.ts';
import { reviewQuote, submitQuote } from './approvalService.ts';
import { copyQuote, createQuote, removeQuote, changeQuote } from './draftService.ts';
import { getQuoteSummary, listQuotes } from './listQueries.ts';
import { getQuote } from './queries.ts';
import { recordResponse } from './responseService.ts';
import {
  approvalSchema,
  newQuoteSchema,
  quoteChangesSchema,
  quoteListItemSchema,
  quoteListQuerySchema,
  quoteResponseSchema,
  quoteSchema,
  quoteSummarySchema,
  rejectionSchema,
  sendQuoteSchema,
} from './schemas.ts';
import { mailQuote, sendQuote, withdrawQuote } from './sendService.ts';

const QUOTE_ACTION = { method: 'post', params: idParamsSchema, response: quoteSchema } as const;

export const quoteRoutes = [
  defineRoute({
    operationId: 'listQuotes',
    summary: 'List quotes, newest first',
    method: 'get',
    path: '/quotes',
    permission: 'sales:read',
    query: quoteListQuerySchema,
    response: createPageSchema(quoteListItemSchema),
    handler: ({ transaction, query }) => listQuotes(transaction, query),
  }),
  defineRoute({
    operationId: 'getQuoteSummary',
    summary: 'Count the quotes that wait for someone',
    method: 'get',
    path: '/quotes/summary',
    permission: 'sales:read',
    response: quoteSummarySchema,
    handler: ({ transaction }) => getQuoteSummary(transaction),
  }),
  defineRoute({
    operationId: 'getQuote',
    summary: 'Get a quote with its lines',
    method: 'get',
    path: '/quotes/{id}',
    permission: 'sales:read',
    params: idParamsSchema,
    response: quoteSchema,
    handler: ({ transaction, params }) => getQuote(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createQuote',
    summary: 'Create a draft quote for a deal',
    method: 'post',
    path: '/quotes',
    permission: 'sales:edit',
    body: newQuoteSchema,
    response: quoteSchema,
    status: 201,
    handler: ({ transaction, body }) => createQuote(transaction, body),
  }),
  defineRoute({
    operationId: 'updateQuote',
    summary: 'Change an unsent quote, which returns it to draft',
    method: 'patch',
    path: '/quotes/{id}',
    permission: 'sales:edit',
    params: idParamsSchema,
    body: quoteChangesSchema,
    response: quoteSchema,
    handler: ({ transaction, params, body }) => changeQuote(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteQuote',
    summary: 'Delete an unsent quote',
    method: 'delete',
    path: '/quotes/{id}',
    permission: 'sales:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeQuote(transaction, params.id),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'submitQuote',
    summary: 'Submit a draft or rejected quote for approval',
    path: '/quotes/{id}/submit',
    permission: 'sales:edit',
    handler: ({ transaction, params }) => submitQuote(transaction, params.id),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'approveQuote',
    summary: 'Approve the reviewed revision of a pending quote',
    path: '/quotes/{id}/approve',
    permission: 'quotes:approve',
    body: approvalSchema,
    handler: ({ transaction, params, body }) =>
      reviewQuote(transaction, params.id, 'approved', body),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'rejectQuote',
    summary: 'Reject the reviewed revision of a pending quote',
    path: '/quotes/{id}/reject',
    permission: 'quotes:approve',
    body: rejectionSchema,
    handler: ({ transaction, params, body }) =>
      reviewQuote(transaction, params.id, 'rejected', body),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'sendQuote',
    summary: 'Freeze an approved quote and mail its link',
    path: '/quotes/{id}/send',
    permission: 'sales:edit',
    body: sendQuoteSchema,
    handler: ({ transaction, params, body }) =>
      sendQuote(transaction, params.id, body.recipientEmails),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'mailQuote',
    summary: 'Mail a sent quote again',
    path: '/quotes/{id}/mail',
    permission: 'sales:edit',
    body: mailRequestSchema,
    handler: ({ transaction, params, body }) =>
      mailQuote(transaction, params.id, body.recipientEmails),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'recordQuoteResponse',
    summary: 'Record a response that the customer gave outside the link',
    path: '/quotes/{id}/record-response',
    permission: 'sales:edit',
    body: quoteResponseSchema,
    handler: ({ transaction, params, body }) => recordResponse(transaction, params.id, body),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'withdrawQuote',
    summary: 'Withdraw a sent quote, so that the customer cannot accept it',
    path: '/quotes/{id}/withdraw',
    permission: 'sales:edit',
    handler: ({ transaction, params }) => withdrawQuote(transaction, params.id),
  }),
  defineRoute({
    ...QUOTE_ACTION,
    operationId: 'copyQuote',
    summary: 'Copy a quote into a new draft',
    path: '/quotes/{id}/copy',
    permission: 'sales:edit',
    status: 201,
    handler: ({ transaction, params }) => copyQuote(transaction, params.id),
  }),
];
