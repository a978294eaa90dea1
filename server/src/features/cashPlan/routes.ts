import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteFixedCost, findOpeningBalance, listFixedCosts } from './queries.ts';
import {
  cashPlanSchema,
  fixedCostChangesSchema,
  fixedCostSchema,
  newFixedCostSchema,
  openingBalanceInputSchema,
  openingBalanceSchema,
} from './schemas.ts';
import { changeFixedCost, createFixedCost, setOpeningBalance } from './service.ts';

export const cashPlanRoutes = [
  defineRoute({
    operationId: 'getCashPlan',
    summary: 'The opening balance and the fixed monthly costs of the cash flow',
    method: 'get',
    path: '/cash-plan',
    permission: 'costs:read',
    response: cashPlanSchema,
    handler: async ({ transaction }) => ({
      openingBalance: await findOpeningBalance(transaction),
      fixedCosts: await listFixedCosts(transaction),
    }),
  }),
  defineRoute({
    operationId: 'setOpeningBalance',
    summary: 'Set the balance that the cash flow starts from',
    method: 'post',
    path: '/opening-balance',
    permission: 'bills:edit',
    body: openingBalanceInputSchema,
    response: openingBalanceSchema,
    handler: ({ transaction, body }) => setOpeningBalance(transaction, body),
  }),
  defineRoute({
    operationId: 'createFixedCost',
    summary: 'Add a fixed monthly cost',
    method: 'post',
    path: '/fixed-costs',
    permission: 'bills:edit',
    body: newFixedCostSchema,
    response: fixedCostSchema,
    status: 201,
    handler: ({ transaction, body }) => createFixedCost(transaction, body),
  }),
  defineRoute({
    operationId: 'updateFixedCost',
    summary: 'Change a fixed monthly cost',
    method: 'patch',
    path: '/fixed-costs/{id}',
    permission: 'bills:edit',
    params: idParamsSchema,
    body: fixedCostChangesSchema,
    response: fixedCostSchema,
    handler: ({ transaction, params, body }) => changeFixedCost(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteFixedCost',
    summary: 'Delete a fixed monthly cost',
    method: 'delete',
    path: '/fixed-costs/{id}',
    permission: 'bills:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteFixedCost(transaction, params.id),
  }),
];
