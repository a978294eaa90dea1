import sql, { type Sql } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Channel, ChannelListQuery, ChannelRecord } from './schemas.ts';
import { joinUnreadMessages } from './stateQueries.ts';

const EXCERPT_LENGTH = 120;

function selectChannels({ memberId }: MemberTransaction): Sql {
  return sql`
    SELECT channels.id, channels.kind, channels.project_id, channels.name, channels.description,
      channels.creator_id, channels.sort_time AS sort_key,
      coalesce(channel_states.muted, false) AS muted, unread.count AS unread_count,
      unread.first_id AS first_unread_message_id, latest.message AS latest_message,
      latest.sent_at AS latest_sent_at,
      (SELECT accounts.name FROM projects
        JOIN accounts ON accounts.id = projects.account_id
        WHERE projects.id = channels.project_id) AS account_name
    FROM channels
    ${joinUnreadMessages(memberId)}
    LEFT JOIN LATERAL (
      SELECT sent_at, json_build_object(
        'id', id,
        'authorId', author_id,
        'authorName', (SELECT name FROM members WHERE id = author_id),
        'excerpt', coalesce(
          nullif(left(body, ${EXCERPT_LENGTH}), ''),
          (SELECT name FROM files WHERE id = file_id))) AS message
      FROM messages
      WHERE channel_id = channels.id
      ORDER BY sequence_number DESC
      LIMIT 1) AS latest ON true`;
}

export async function listChannels(
  transaction: MemberTransaction,
  { search, kind, projectId, cursor, limit }: ChannelListQuery,
): Promise<Page<Channel>> {
  const rows = await transaction.queryRows<Sortable<Channel>>(sql`
    ${selectChannels(transaction)}
    WHERE ${combineConditions([
      search && sql`channels.name ILIKE ${createSearchPattern(search)}`,
      kind && sql`channels.kind = ${kind}`,
      projectId && sql`channels.project_id = ${projectId}`,
      cursor && sql`(channels.sort_time, channels.id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY channels.sort_time DESC, channels.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listChannelsByIds(
  transaction: MemberTransaction,
  ids: string[],
): Promise<Channel[]> {
  return transaction.queryRows(sql`${selectChannels(transaction)} WHERE channels.id = ANY(${ids})`);
}

export async function getChannel(
  transaction: MemberTransaction,
  channelId: string,
): Promise<Channel> {
  const channel = await transaction.queryOptionalRow<Channel>(
    sql`${selectChannels(transaction)} WHERE channels.id = ${channelId}`,
  );
  return requireRow(channel, 'Channel', channelId);
}

/** The channel without the caller's state, which is cheaper to read. */
export async function getChannelRecord(
  transaction: Transaction,
  channelId: string,
): Promise<ChannelRecord> {
  const channel = await transaction.queryOptionalRow<ChannelRecord>(
    sql`SELECT id, kind, name, description, creator_id FROM channels WHERE id = ${channelId}`,
  );
  return requireRow(channel, 'Channel', channelId);
}

export async function insertChannel(
  transaction: Transaction,
  { id, kind, name, description, creatorId }: ChannelRecord,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO channels (id, kind, name, description, creator_id, active_at)
    VALUES (${id}, ${kind}, ${name}, ${description}, ${creatorId}, ${transaction.now})`);
}

export async function updateChannel(
  transaction: Transaction,
  { id, name, description }: ChannelRecord,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE channels SET name = ${name}, description = ${description} WHERE id = ${id}`,
  );
}

export async function markChannelActive(
  transaction: Transaction,
  channelId: string,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE channels SET active_at = ${transaction.now} WHERE id = ${channelId}`,
  );
}

export async function deleteChannel(transaction: Transaction, channelId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM channels WHERE id = ${channelId}`);
}
