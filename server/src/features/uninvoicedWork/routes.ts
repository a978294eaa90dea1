import { defineRoute } from '../../http/route.ts';
import {
  nonBillableWorkSchema,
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
    handler: ({ transaction, body }) => markWorkNonBillable(transaction, body.timeEntryIds),
  }),
];
