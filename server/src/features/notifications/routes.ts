import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import {
  getNotificationSummary,
  listNotifications,
  markAllNotificationsRead,
  updateNotificationRead,
} from './queries.ts';
import {
  notificationChangesSchema,
  notificationListQuerySchema,
  notificationSchema,
  notificationSummarySchema,
} from './schemas.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    method: 'get',
    path: '/notifications',
    permission: 'workspace:use',
    query: notificationListQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ transaction, query }) => listNotifications(transaction, query),
  }),
  defineRoute({
    operationId: 'getNotificationSummary',
    summary: "Count the caller's unread notifications",
    method: 'get',
    path: '/notifications/summary',
    permission: 'workspace:use',
    response: notificationSummarySchema,
    handler: ({ transaction }) => getNotificationSummary(transaction),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the caller's notifications as read",
    method: 'post',
    path: '/notifications/read-all',
    permission: 'workspace:use',
    handler: ({ transaction }) => markAllNotificationsRead(transaction),
  }),
  defineRoute({
    operationId: 'updateNotification',
    summary: 'Mark a notification as read or unread',
    method: 'patch',
    path: '/notifications/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: notificationChangesSchema,
    response: notificationSchema,
    handler: ({ transaction, params, body }) =>
      updateNotificationRead(transaction, params.id, body.read),
  }),
];
