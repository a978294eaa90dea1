import { createPageSchema, idParamsSchema, listQuerySchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getChannelRecord } from './channelQueries.ts';
import { getMessage, listMessages } from './messageQueries.ts';
import { changeMessage, postMessage, removeMessage } from './messageService.ts';
import {
  messageChangesSchema,
  messageParamsSchema,
  messageSchema,
  newMessageSchema,
} from './schemas.ts';

export const messageRoutes = [
  defineRoute({
    operationId: 'listMessages',
    summary: "List a channel's messages, newest first",
    method: 'get',
    path: '/channels/{id}/messages',
    permission: 'workspace:use',
    params: idParamsSchema,
    query: listQuerySchema,
    response: createPageSchema(messageSchema),
    async handler({ transaction, params, query }) {
      const channel = await getChannelRecord(transaction, params.id);
      return listMessages(transaction, channel.id, query);
    },
  }),
  defineRoute({
    operationId: 'getMessage',
    summary: 'Get a message',
    method: 'get',
    path: '/channels/{id}/messages/{messageId}',
    permission: 'workspace:use',
    params: messageParamsSchema,
    response: messageSchema,
    handler: ({ transaction, params }) => getMessage(transaction, params.id, params.messageId),
  }),
  defineRoute({
    operationId: 'createMessage',
    summary: 'Post text, a file that the caller uploaded, or both',
    method: 'post',
    path: '/channels/{id}/messages',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: newMessageSchema,
    response: messageSchema,
    status: 201,
    handler: ({ transaction, params, body }) => postMessage(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'updateMessage',
    summary: 'Edit a message, as its author',
    method: 'patch',
    path: '/channels/{id}/messages/{messageId}',
    permission: 'workspace:use',
    params: messageParamsSchema,
    body: messageChangesSchema,
    response: messageSchema,
    handler: ({ transaction, params, body }) =>
      changeMessage(transaction, params.id, params.messageId, body.body),
  }),
  defineRoute({
    operationId: 'deleteMessage',
    summary: 'Delete a message, as its author',
    method: 'delete',
    path: '/channels/{id}/messages/{messageId}',
    permission: 'workspace:use',
    params: messageParamsSchema,
    handler: ({ transaction, params }) => removeMessage(transaction, params.id, params.messageId),
  }),
];
