import { createPageSchema, idParamsSchema, listQuerySchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteQuoteTemplate, getQuoteTemplate, listQuoteTemplates } from './queries.ts';
import {
  newQuoteTemplateSchema,
  quoteTemplateChangesSchema,
  quoteTemplateSchema,
} from './schemas.ts';
import { createQuoteTemplate, changeQuoteTemplate } from './service.ts';

export const quoteTemplateRoutes = [
  defineRoute({
    operationId: 'listQuoteTemplates',
    summary: 'List quote templates by name',
    method: 'get',
    path: '/quote-templates',
    permission: 'sales:read',
    query: listQuerySchema,
    response: createPageSchema(quoteTemplateSchema),
    handler: ({ transaction, query }) => listQuoteTemplates(transaction, query),
  }),
  defineRoute({
    operationId: 'getQuoteTemplate',
    summary: 'Get a quote template',
    method: 'get',
    path: '/quote-templates/{id}',
    permission: 'sales:read',
    params: idParamsSchema,
    response: quoteTemplateSchema,
    handler: ({ transaction, params }) => getQuoteTemplate(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createQuoteTemplate',
    summary: 'Create a quote template',
    method: 'post',
    path: '/quote-templates',
    permission: 'settings:edit',
    body: newQuoteTemplateSchema,
    response: quoteTemplateSchema,
    status: 201,
    handler: ({ transaction, body }) => createQuoteTemplate(transaction, body),
  }),
  defineRoute({
    operationId: 'updateQuoteTemplate',
    summary: 'Change a quote template; existing quotes keep their content',
    method: 'patch',
    path: '/quote-templates/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    body: quoteTemplateChangesSchema,
    response: quoteTemplateSchema,
    handler: ({ transaction, params, body }) => changeQuoteTemplate(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteQuoteTemplate',
    summary: 'Delete a quote template; existing quotes keep their content',
    method: 'delete',
    path: '/quote-templates/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteQuoteTemplate(transaction, params.id),
  }),
];
