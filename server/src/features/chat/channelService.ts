import { randomUUID } from 'node:crypto';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { canManageChannel } from '../../domain/chat.ts';
import { ApiError } from '../../errors.ts';
import {
  deleteChannel,
  getChannel,
  getChannelRecord,
  insertChannel,
  updateChannel,
} from './channelQueries.ts';
import { getMessage } from './messageQueries.ts';
import type { Channel, ChannelChanges, ChannelRecord, NewChannel } from './schemas.ts';
import { advanceReadPosition, upsertChannelMuted } from './stateQueries.ts';

async function getManagedChannel(
  transaction: MemberTransaction,
  channelId: string,
): Promise<ChannelRecord> {
  const channel = await getChannelRecord(transaction, channelId);
  if (channel.kind !== 'topic') {
    throw new ApiError(
      'record_locked',
      `Channel ${channelId} has kind "${channel.kind}"; expected "topic".`,
    );
  }
  if (!canManageChannel(channel, { id: transaction.memberId, role: transaction.role })) {
    throw new ApiError('forbidden', `Only its creator or a manager changes channel ${channelId}.`);
  }
  return channel;
}

export function createNewsChannel(transaction: Transaction): Promise<void> {
  return insertChannel(transaction, {
    id: randomUUID(),
    kind: 'news',
    name: 'Company news',
    description: 'Announcements and updates for everyone',
    creatorId: null,
  });
}

export async function createChannel(
  transaction: MemberTransaction,
  { id = randomUUID(), name, description = null }: NewChannel,
): Promise<Channel> {
  const creatorId = transaction.memberId;
  await insertChannel(transaction, { id, kind: 'topic', name, description, creatorId });
  return getChannel(transaction, id);
}

export async function changeChannel(
  transaction: MemberTransaction,
  channelId: string,
  changes: ChannelChanges,
): Promise<Channel> {
  const channel = await getManagedChannel(transaction, channelId);
  await updateChannel(transaction, { ...channel, ...changes });
  return getChannel(transaction, channelId);
}

export async function removeChannel(
  transaction: MemberTransaction,
  channelId: string,
): Promise<void> {
  await getManagedChannel(transaction, channelId);
  await deleteChannel(transaction, channelId);
}

export async function markChannelRead(
  transaction: MemberTransaction,
  channelId: string,
  messageId: string,
): Promise<Channel> {
  await getMessage(transaction, channelId, messageId);
  await advanceReadPosition(transaction, messageId);
  return getChannel(transaction, channelId);
}

export async function setChannelMuted(
  transaction: MemberTransaction,
  channelId: string,
  muted: boolean,
): Promise<Channel> {
  const channel = await getChannel(transaction, channelId);
  await upsertChannelMuted(transaction, channelId, muted);
  return { ...channel, muted };
}
