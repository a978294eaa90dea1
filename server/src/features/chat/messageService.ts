import { randomUUID } from 'node:crypto';
import type { MemberTransaction } from '../../database/transaction.ts';
import { findMentions, type Mention } from '../../domain/mentions.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import { getOwnUpload } from '../files/queries.ts';
import { createNotifications } from '../notifications/queries.ts';
import { getChannelRecord, markChannelActive } from './channelQueries.ts';
import {
  deleteMessage,
  getMessage,
  insertMessage,
  listMentionCandidates,
  updateMessage,
} from './messageQueries.ts';
import type { ChannelRecord, Message, NewMessage } from './schemas.ts';
import { advanceReadPosition } from './stateQueries.ts';

function requireContent(body: string, fileId: string | null): void {
  if (body === '' && fileId === null) {
    throw new InvalidFieldError('body', 'Expected text in a message without fileId.');
  }
}

async function resolveMentions(transaction: MemberTransaction, body: string): Promise<Mention[]> {
  return body.includes('@')
    ? findMentions(body, await listMentionCandidates(transaction, body))
    : [];
}

function notifyMentionedMembers(
  transaction: MemberTransaction,
  channel: ChannelRecord,
  message: Message,
  mentions: Mention[],
): Promise<void> {
  const memberIds = mentions.map(mention => mention.id);
  return createNotifications(transaction, memberIds, {
    kind: 'mention',
    title: `${message.authorName} mentioned you in ${channel.name}`,
    body: message.body,
    targetType: 'channel',
    targetId: channel.id,
  });
}

async function getOwnMessage(
  transaction: MemberTransaction,
  channelId: string,
  messageId: string,
): Promise<Message> {
  const message = await getMessage(transaction, channelId, messageId);
  if (message.authorId !== transaction.memberId) {
    throw new ApiError('forbidden', `Only its author changes message ${messageId}.`);
  }
  return message;
}

export async function postMessage(
  transaction: MemberTransaction,
  channelId: string,
  { id = randomUUID(), body = '', fileId = null }: NewMessage,
): Promise<Message> {
  const channel = await getChannelRecord(transaction, channelId);
  requireContent(body, fileId);
  if (fileId) {
    await getOwnUpload(transaction, fileId);
  }

  const mentions = await resolveMentions(transaction, body);
  await insertMessage(transaction, { id, channelId, body, mentions, fileId });
  await markChannelActive(transaction, channelId);
  // Keeps the author's own messages out of their unread count.
  await advanceReadPosition(transaction, id);

  const message = await getMessage(transaction, channelId, id);
  await notifyMentionedMembers(transaction, channel, message, mentions);
  return message;
}

/** Notifies only the members whom the previous body did not mention. */
export async function changeMessage(
  transaction: MemberTransaction,
  channelId: string,
  messageId: string,
  body: string,
): Promise<Message> {
  const previousMessage = await getOwnMessage(transaction, channelId, messageId);
  requireContent(body, previousMessage.fileId);

  const mentions = await resolveMentions(transaction, body);
  await updateMessage(transaction, { id: messageId, body, mentions });

  const channel = await getChannelRecord(transaction, channelId);
  const message = await getMessage(transaction, channelId, messageId);
  const notifiedIds = new Set(previousMessage.mentions.map(mention => mention.id));
  const addedMentions = mentions.filter(mention => !notifiedIds.has(mention.id));
  await notifyMentionedMembers(transaction, channel, message, addedMentions);
  return message;
}

export async function removeMessage(
  transaction: MemberTransaction,
  channelId: string,
  messageId: string,
): Promise<void> {
  await getOwnMessage(transaction, channelId, messageId);
  await deleteMessage(transaction, messageId);
}
