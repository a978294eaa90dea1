import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import {
  deleteContact,
  getContact,
  insertContact,
  listContacts,
  updateContact,
} from './queries.ts';
import {
  contactChangesSchema,
  contactListQuerySchema,
  contactSchema,
  newContactSchema,
} from './schemas.ts';

export const contactRoutes = [
  defineRoute({
    operationId: 'listContacts',
    summary: 'List contacts by name',
    method: 'get',
    path: '/contacts',
    permission: 'workspace:use',
    query: contactListQuerySchema,
    response: createPageSchema(contactSchema),
    handler: ({ transaction, query }) => listContacts(transaction, query),
  }),
  defineRoute({
    operationId: 'getContact',
    summary: 'Get a contact',
    method: 'get',
    path: '/contacts/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: contactSchema,
    handler: ({ transaction, params }) => getContact(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createContact',
    summary: 'Create a contact',
    method: 'post',
    path: '/contacts',
    permission: 'accounts:edit',
    body: newContactSchema,
    response: contactSchema,
    status: 201,
    handler: ({ transaction, body }) => insertContact(transaction, body),
  }),
  defineRoute({
    operationId: 'updateContact',
    summary: 'Change a contact',
    method: 'patch',
    path: '/contacts/{id}',
    permission: 'accounts:edit',
    params: idParamsSchema,
    body: contactChangesSchema,
    response: contactSchema,
    handler: ({ transaction, params, body }) => updateContact(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteContact',
    summary: 'Delete a contact',
    method: 'delete',
    path: '/contacts/{id}',
    permission: 'accounts:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteContact(transaction, params.id),
  }),
];
