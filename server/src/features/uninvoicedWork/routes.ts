import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { invoiceListItemSchema } from '../invoices/schemas.ts';
import { createInvoiceBatch } from './batchService.ts';
import { listReadyAccounts } from './readyQueries.ts';
import {
  invoiceBatchSchema,
  nonBillableWorkSchema,
  readyAccountQuerySchema,
  readyAccountSchema,
  uninvoicedWorkQuerySchema,
  uninvoicedWorkSchema,
} from './schemas.ts';
import { getUninvoicedWork, markWorkNonBillable } from './service.ts';

export const uninvoicedWorkRoutes = [
  defineRoute({
    operationId: 'getUninvoicedWork',
    summary: 'The work that a new invoice for an account or a project would take',
    method: 'get',
    path: '/uninvoiced-work',
    permission: 'invoices:edit',
    query: uninvoicedWorkQuerySchema,
    response: uninvoicedWorkSchema,
    handler: ({ transaction, query }) => getUninvoicedWork(transaction, query),
  }),
  defineRoute({
    operationId: 'markWorkNonBillable',
    summary: 'Mark uninvoiced work "do not bill"',
    method: 'post',
    path: '/uninvoiced-work/mark-non-billable',
    permission: 'invoices:edit',
    body: nonBillableWorkSchema,
    handler: ({ transaction, body }) => markWorkNonBillable(transaction, body),
  }),
  defineRoute({
    operationId: 'listReadyAccounts',
    summary: 'Sum the uninvoiced time and splits by account and currency',
    method: 'get',
    path: '/uninvoiced-work/accounts',
    permission: 'invoices:edit',
    query: readyAccountQuerySchema,
    response: z.object({ items: z.array(readyAccountSchema) }),
    handler: async ({ transaction, query }) => ({
      items: await listReadyAccounts(transaction, query.until),
    }),
  }),
  defineRoute({
    operationId: 'createInvoiceBatch',
    summary: 'Create a draft of the uninvoiced work for each target that has any',
    method: 'post',
    path: '/invoice-batches',
    permission: 'invoices:edit',
    body: invoiceBatchSchema,
    response: z.object({ items: z.array(invoiceListItemSchema) }),
    status: 201,
    handler: async ({ transaction, body }) => ({
      items: await createInvoiceBatch(transaction, body),
    }),
  }),
];
