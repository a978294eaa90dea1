import type { Schemas } from '../types/api';
import { createUpdateEffect, type Change } from './changes';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter } from './request';

export type Notification = Schemas['Notification'];

export function getNotificationListQuery(
  query: ListFilter<'/notifications'>,
): PagedQueryDefinition<Notification> {
  return definePagedQuery(createRequest('get', '/notifications', { query }), ['notifications']);
}

export function getNotificationSummaryQuery(): QueryDefinition<Schemas['NotificationSummary']> {
  return defineQuery(createRequest('get', '/notifications/summary', {}), ['notifications']);
}

/** Queued, so that opening a notification neither waits for the server nor fails offline. */
export function markNotificationRead(notification: Notification): Change {
  const path = { id: notification.id };
  return {
    label: `Read mark on “${notification.title}”`,
    request: createRequest('patch', '/notifications/{id}', { path, body: { read: true } }),
    effects: [createUpdateEffect('notifications', notification, { read: true })],
  };
}

export function markAllNotificationsRead(): ApiRequest {
  return createRequest('post', '/notifications/read-all', {});
}
