import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Channel = Schemas['Channel'];
export type Message = Schemas['Message'];

const CHANNEL_TABLES = ['channels', 'channelStates', 'messages', 'members', 'accounts'] as const;

export function getChannelListQuery(
  filter: ListFilter<'/channels'>,
): PagedQueryDefinition<Channel> {
  return definePagedQuery(createRequest('get', '/channels', { query: filter }), CHANNEL_TABLES, {
    prefetchPageCount: 1,
  });
}

export function getChannelQuery(id: string): RecordQueryDefinition<Channel> {
  const request = createRequest('get', '/channels/{id}', { path: { id } });
  return defineRecordQuery(request, CHANNEL_TABLES);
}

export function getChatSummaryQuery(): QueryDefinition<Schemas['ChatSummary']> {
  return defineQuery(createRequest('get', '/chat-summary', {}), ['channelStates', 'messages']);
}

export function getMessageListQuery(channelId: string): PagedQueryDefinition<Message> {
  const request = createRequest('get', '/channels/{id}/messages', { path: { id: channelId } });
  return definePagedQuery(request, ['messages', 'members'], { prefetchPageCount: 1 });
}

export function createChannel(body: RequestBody<'post', '/channels'>): ApiRequest<Channel> {
  return createRequest('post', '/channels', { body });
}

export function updateChannel(
  id: string,
  changes: RequestBody<'patch', '/channels/{id}'>,
): ApiRequest<Channel> {
  return createRequest('patch', '/channels/{id}', { path: { id }, body: changes });
}

export function deleteChannel(id: string): ApiRequest {
  return createRequest('delete', '/channels/{id}', { path: { id } });
}

export function markChannelRead(id: string, messageId: string): ApiRequest<Channel> {
  return createRequest('post', '/channels/{id}/read', { path: { id }, body: { messageId } });
}

export function setChannelMuted(id: string, muted: boolean): ApiRequest<Channel> {
  return muted
    ? createRequest('post', '/channels/{id}/mute', { path: { id } })
    : createRequest('post', '/channels/{id}/unmute', { path: { id } });
}

export function createMessage(
  channelId: string,
  message: RequestBody<'post', '/channels/{id}/messages'>,
): ApiRequest<Message> {
  const path = { id: channelId };
  return createRequest('post', '/channels/{id}/messages', { path, body: message });
}

export function updateMessage({ id, channelId }: Message, body: string): ApiRequest<Message> {
  const path = { id: channelId, messageId: id };
  return createRequest('patch', '/channels/{id}/messages/{messageId}', { path, body: { body } });
}

export function deleteMessage({ id, channelId }: Message): ApiRequest {
  const path = { id: channelId, messageId: id };
  return createRequest('delete', '/channels/{id}/messages/{messageId}', { path });
}
