import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import type { Mention } from '../../domain/mentions.ts';
import { requireRow } from '../../errors.ts';
import type { Message, MessageListQuery } from './schemas.ts';

export const SELECT_ATTACHED_FILE_IDS = sql`SELECT file_id FROM messages`;

const SELECT_MESSAGES = sql`
  SELECT id, channel_id, author_id, body, mentions, file_id, '/files/' || file_id AS file_url,
    sent_at, edited_at, sequence_number AS sort_key,
    (SELECT name FROM members WHERE id = author_id) AS author_name,
    (SELECT json_build_object('id', id, 'name', name, 'size', size, 'contentType', content_type)
      FROM files
      WHERE id = file_id) AS file
  FROM messages`;

export async function listMessages(
  transaction: Transaction,
  channelId: string,
  { search, cursor, limit }: MessageListQuery,
): Promise<Page<Message>> {
  const rows = await transaction.queryRows<Sortable<Message>>(sql`
    ${SELECT_MESSAGES}
    WHERE ${combineConditions([
      sql`channel_id = ${channelId}`,
      search && sql`body ILIKE ${createSearchPattern(search)}`,
      cursor && sql`sequence_number < ${cursor.sortKey}`,
    ])}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listMessagesByIds(transaction: Transaction, ids: string[]): Promise<Message[]> {
  return transaction.queryRows(sql`${SELECT_MESSAGES} WHERE id = ANY(${ids})`);
}

export async function getMessage(
  transaction: Transaction,
  channelId: string,
  messageId: string,
): Promise<Message> {
  const message = await transaction.queryOptionalRow<Message>(
    sql`${SELECT_MESSAGES} WHERE id = ${messageId} AND channel_id = ${channelId}`,
  );
  return requireRow(message, 'Message', messageId);
}

/** The active members whose name follows an `@` anywhere in `body`. */
export function listMentionCandidates(transaction: Transaction, body: string): Promise<Mention[]> {
  return transaction.queryRows(sql`
    SELECT id, name
    FROM members
    WHERE active AND strpos((SELECT lower(${body})), '@' || lower(name)) > 0`);
}

export async function insertMessage(
  transaction: MemberTransaction,
  message: Pick<Message, 'id' | 'channelId' | 'body' | 'mentions' | 'fileId'>,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO messages (id, channel_id, author_id, body, mentions, file_id, sent_at)
    VALUES (${message.id}, ${message.channelId}, ${transaction.memberId}, ${message.body},
      ${JSON.stringify(message.mentions)}, ${message.fileId}, ${transaction.now})`);
}

export async function updateMessage(
  transaction: Transaction,
  { id, body, mentions }: Pick<Message, 'id' | 'body' | 'mentions'>,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE messages
    SET body = ${body}, mentions = ${JSON.stringify(mentions)}, edited_at = ${transaction.now}
    WHERE id = ${id}`);
}

export async function deleteMessage(transaction: Transaction, messageId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM messages WHERE id = ${messageId}`);
}
