import { readFile } from 'node:fs/promises';
import { subMinutes } from 'date-fns';
import type { Page } from '../../../server/src/database/paging.ts';
import type { Channel } from '../../../server/src/features/chat/schemas.ts';
import type { DemoClient, DemoContext } from './context.ts';
import { CONVERSATIONS, type Conversation } from './conversations.ts';

async function uploadDemoFile(client: DemoClient, fileName: string): Promise<string> {
  const content = await readFile(new URL(`files/${fileName}`, import.meta.url));
  const type = fileName.endsWith('.png') ? 'image/png' : 'text/csv';
  const file = await client.upload(fileName, new Blob([content], { type }));
  return file.id;
}

async function resolveChannelId(
  client: DemoClient,
  { channelName, description }: Conversation,
): Promise<string> {
  const { items } = await client.get<Page<Channel>>('/channels');
  const existingChannel = items.find(item => item.name === channelName);
  if (existingChannel) {
    return existingChannel.id;
  }
  const channel = await client.post('/channels', { name: channelName, description });
  return channel.id;
}

async function seedConversation(
  { clients, setClock }: DemoContext,
  conversation: Conversation,
): Promise<void> {
  const channelPath = `/channels/${await resolveChannelId(clients.aino, conversation)}`;
  const messageIds: string[] = [];
  for (const [minutesAgo, author, body, fileName] of conversation.messages) {
    setClock(subMinutes(new Date(), minutesAgo));
    const fileId = fileName && (await uploadDemoFile(clients[author], fileName));
    const message = await clients[author].post(`${channelPath}/messages`, { body, fileId });
    messageIds.push(message.id);
  }

  const messageId = messageIds.at(-1 - conversation.unreadCount);
  for (const client of Object.values(clients)) {
    await client.post(`${channelPath}/read`, { messageId });
  }
}

export async function seedChat(context: DemoContext): Promise<void> {
  for (const conversation of CONVERSATIONS) {
    await seedConversation(context, conversation);
  }
}
