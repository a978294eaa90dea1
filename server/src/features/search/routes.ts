import { defineRoute } from '../../http/route.ts';
import { searchRecords } from './queries.ts';
import { searchQuerySchema, searchResultsSchema } from './schemas.ts';

export const searchRoutes = [
  defineRoute({
    operationId: 'searchRecords',
    summary:
      'Search the accounts, contacts, deals, projects, tasks and invoices the caller may read',
    method: 'get',
    path: '/search',
    permission: 'workspace:use',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handler: ({ transaction, query }) => searchRecords(transaction, query),
  }),
];
