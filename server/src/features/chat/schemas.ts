import { z } from 'zod';
import { CHANNEL_KINDS, MAX_UNREAD_COUNT } from '../../domain/chat.ts';
import {
  idField,
  listQuerySchema,
  nameField,
  noteField,
  shortTextField,
} from '../../http/fields.ts';
import { fileSchema } from '../files/schemas.ts';

export const channelSchema = z
  .object({
    id: z.string().describe("A project's channel has the id of its project."),
    kind: z.enum(CHANNEL_KINDS),
    projectId: z.string().nullable(),
    accountName: z.string().nullable(),
    name: z.string(),
    description: z.string().nullable(),
    creatorId: z.string().nullable(),
    muted: z.boolean(),
    unreadCount: z.int().describe(`At most ${MAX_UNREAD_COUNT}.`),
    firstUnreadMessageId: z.string().nullable(),
    latestMessage: z
      .object({
        id: z.string(),
        authorId: z.string(),
        authorName: z.string(),
        excerpt: z.string().describe("The start of the body, or the file's name."),
      })
      .nullable(),
    latestSentAt: z.string().nullable(),
  })
  .meta({ id: 'Channel' });

export const channelStateSchema = z
  .object({ id: z.string(), channelId: z.string(), muted: z.boolean() })
  .meta({ id: 'ChannelState' });

export const chatSummarySchema = z
  .object({ unreadCount: z.int().describe('In the channels that the caller has not muted.') })
  .meta({ id: 'ChatSummary' });

export const channelChangesSchema = z
  .strictObject({ name: nameField, description: shortTextField.nullable() })
  .partial();

export const newChannelSchema = channelChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
});

export const channelListQuerySchema = listQuerySchema.extend({
  kind: z.enum(CHANNEL_KINDS).optional(),
  projectId: idField.optional(),
});

export const readPositionSchema = z.strictObject({ messageId: idField });

export const messageSchema = z
  .object({
    id: z.string(),
    channelId: z.string(),
    authorId: z.string(),
    authorName: z.string(),
    body: z.string(),
    mentions: z.array(z.object({ id: z.string(), name: z.string() })),
    fileId: z.string().nullable(),
    fileUrl: z.string().nullable().describe('Relative to the server; needs the session token.'),
    file: z.union([fileSchema, z.null()]),
    sentAt: z.string(),
    editedAt: z.string().nullable(),
  })
  .meta({ id: 'Message' });

export const newMessageSchema = z.strictObject({
  id: idField.optional(),
  body: noteField.optional().describe('Required without fileId. "@Full Name" mentions a member.'),
  fileId: idField.nullable().optional(),
});

export const messageChangesSchema = z.strictObject({ body: noteField });

export const messageParamsSchema = z.object({ id: idField, messageId: idField });

export type Channel = z.infer<typeof channelSchema>;
export type ChannelRecord = Pick<Channel, 'id' | 'kind' | 'name' | 'description' | 'creatorId'>;
export type ChannelState = z.infer<typeof channelStateSchema>;
export type ChatSummary = z.infer<typeof chatSummarySchema>;
export type ChannelChanges = z.infer<typeof channelChangesSchema>;
export type NewChannel = z.infer<typeof newChannelSchema>;
export type ChannelListQuery = z.infer<typeof channelListQuerySchema>;
export type Message = z.infer<typeof messageSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type MessageListQuery = z.infer<typeof listQuerySchema>;
