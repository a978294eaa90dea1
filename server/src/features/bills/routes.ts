import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getBillSummary, listBills } from './listQueries.ts';
import { getBill } from './queries.ts';
import {
  billChangesSchema,
  billFilterSchema,
  billListQuerySchema,
  billSchema,
  billSummarySchema,
  newBillSchema,
} from './schemas.ts';
import { changeBill, createBill, removeBill } from './service.ts';

export const billRoutes = [
  defineRoute({
    operationId: 'listBills',
    summary: 'List the bills and expenses that the caller may read, newest first',
    method: 'get',
    path: '/bills',
    permission: 'workspace:use',
    query: billListQuerySchema,
    response: createPageSchema(billSchema),
    handler: ({ transaction, query }) => listBills(transaction, query),
  }),
  defineRoute({
    operationId: 'getBillSummary',
    summary: 'Sum the rows of the list with the same filters, in the base currency',
    method: 'get',
    path: '/bills/summary',
    permission: 'workspace:use',
    query: billFilterSchema,
    response: billSummarySchema,
    handler: ({ transaction, query }) => getBillSummary(transaction, query),
  }),
  defineRoute({
    operationId: 'getBill',
    summary: 'Get a bill or an expense',
    method: 'get',
    path: '/bills/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: billSchema,
    handler: ({ transaction, params }) => getBill(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createBill',
    summary: 'Record a bill, or submit an expense',
    method: 'post',
    path: '/bills',
    permission: 'workspace:use',
    body: newBillSchema,
    response: billSchema,
    status: 201,
    handler: ({ transaction, body }) => createBill(transaction, body),
  }),
  defineRoute({
    operationId: 'updateBill',
    summary: 'Change a bill or an expense, its splits or its paid date',
    method: 'patch',
    path: '/bills/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: billChangesSchema,
    response: billSchema,
    handler: ({ transaction, params, body }) => changeBill(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteBill',
    summary: 'Delete a bill or an expense that has no invoiced split',
    method: 'delete',
    path: '/bills/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeBill(transaction, params.id),
  }),
];
