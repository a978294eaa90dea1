import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getProjectFinances } from './queries.ts';
import { projectFinancesSchema } from './schemas.ts';

export const projectFinanceRoutes = [
  defineRoute({
    operationId: 'getProjectFinances',
    summary: "A project's hours, cost, invoicing and margin, as far as the role may read them",
    method: 'get',
    path: '/projects/{id}/finances',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: projectFinancesSchema,
    handler: ({ transaction, params }) => getProjectFinances(transaction, params.id),
  }),
];
