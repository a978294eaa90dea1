import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteAllocation, getAllocation, listAllocations } from './queries.ts';
import {
  allocationChangesSchema,
  allocationListQuerySchema,
  allocationSchema,
  newAllocationSchema,
} from './schemas.ts';
import { changeAllocation, createAllocation } from './service.ts';

export const allocationRoutes = [
  defineRoute({
    operationId: 'listAllocations',
    summary: 'List allocations by start date',
    method: 'get',
    path: '/allocations',
    permission: 'workspace:use',
    query: allocationListQuerySchema,
    response: createPageSchema(allocationSchema),
    handler: ({ transaction, query }) => listAllocations(transaction, query),
  }),
  defineRoute({
    operationId: 'getAllocation',
    summary: 'Get an allocation',
    method: 'get',
    path: '/allocations/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: allocationSchema,
    handler: ({ transaction, params }) => getAllocation(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createAllocation',
    summary: 'Allocate a member to a project',
    method: 'post',
    path: '/allocations',
    permission: 'allocations:edit',
    body: newAllocationSchema,
    response: allocationSchema,
    status: 201,
    handler: ({ transaction, body }) => createAllocation(transaction, body),
  }),
  defineRoute({
    operationId: 'updateAllocation',
    summary: 'Change an allocation',
    method: 'patch',
    path: '/allocations/{id}',
    permission: 'allocations:edit',
    params: idParamsSchema,
    body: allocationChangesSchema,
    response: allocationSchema,
    handler: ({ transaction, params, body }) => changeAllocation(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteAllocation',
    summary: 'Delete an allocation',
    method: 'delete',
    path: '/allocations/{id}',
    permission: 'allocations:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteAllocation(transaction, params.id),
  }),
];
