import { createPageSchema, idParamsSchema, listQuerySchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getProcessReport } from './reportQueries.ts';
import {
  newProcessTemplateSchema,
  processReportSchema,
  processTemplateChangesSchema,
  processTemplateSchema,
} from './schemas.ts';
import {
  deleteProcessTemplate,
  getProcessTemplate,
  insertProcessTemplate,
  listProcessTemplates,
  updateProcessTemplate,
} from './templateQueries.ts';

export const processTemplateRoutes = [
  defineRoute({
    operationId: 'listProcessTemplates',
    summary: 'List process templates by name',
    method: 'get',
    path: '/process-templates',
    permission: 'workspace:use',
    query: listQuerySchema,
    response: createPageSchema(processTemplateSchema),
    handler: ({ transaction, query }) => listProcessTemplates(transaction, query),
  }),
  defineRoute({
    operationId: 'getProcessTemplate',
    summary: 'Get a process template',
    method: 'get',
    path: '/process-templates/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: processTemplateSchema,
    handler: ({ transaction, params }) => getProcessTemplate(transaction, params.id),
  }),
  defineRoute({
    operationId: 'getProcessReport',
    summary: "Count a template's runs and measure the median duration of its steps",
    method: 'get',
    path: '/process-templates/{id}/report',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: processReportSchema,
    handler: ({ transaction, params }) => getProcessReport(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createProcessTemplate',
    summary: 'Create a process template',
    method: 'post',
    path: '/process-templates',
    permission: 'settings:edit',
    body: newProcessTemplateSchema,
    response: processTemplateSchema,
    status: 201,
    handler: ({ transaction, body }) => insertProcessTemplate(transaction, body),
  }),
  defineRoute({
    operationId: 'updateProcessTemplate',
    summary: 'Change a process template for future runs',
    method: 'patch',
    path: '/process-templates/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    body: processTemplateChangesSchema,
    response: processTemplateSchema,
    handler: ({ transaction, params, body }) => updateProcessTemplate(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteProcessTemplate',
    summary: 'Delete a process template and keep its runs',
    method: 'delete',
    path: '/process-templates/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteProcessTemplate(transaction, params.id),
  }),
];
