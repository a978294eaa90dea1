import sql, { type Sql } from 'sql-template-tag';
import type { MemberTransaction } from '../../database/transaction.ts';
import { MAX_UNREAD_COUNT } from '../../domain/chat.ts';
import type { ChannelState, ChatSummary } from './schemas.ts';

/**
 * Joins `channel_states` and `unread (count, first_id)` to `channels`.
 * Messages from before the member joined the workspace are never unread.
 */
export function joinUnreadMessages(memberId: string): Sql {
  return sql`
    LEFT JOIN channel_states
      ON channel_states.channel_id = channels.id AND channel_states.member_id = ${memberId}
    CROSS JOIN LATERAL (
      SELECT count(*), (array_agg(id ORDER BY sequence_number))[1] AS first_id
      FROM (
        SELECT id, sequence_number
        FROM messages
        WHERE channel_id = channels.id
          -- CASE, because row-level security keeps a condition with coalesce from using an index.
          AND sequence_number > CASE WHEN channel_states.read_sequence_number IS NULL THEN 0
            ELSE channel_states.read_sequence_number END
          AND sent_at >= (SELECT created_at FROM members WHERE id = ${memberId})
        ORDER BY sequence_number
        LIMIT ${MAX_UNREAD_COUNT}) AS unread_messages) AS unread`;
}

export function getChatSummary(transaction: MemberTransaction): Promise<ChatSummary> {
  return transaction.queryRow(sql`
    SELECT coalesce(sum(unread.count), 0)::integer AS unread_count
    FROM channels
    ${joinUnreadMessages(transaction.memberId)}
    WHERE channel_states.muted IS NOT TRUE`);
}

export function listChannelStatesByIds(
  transaction: MemberTransaction,
  ids: string[],
): Promise<ChannelState[]> {
  return transaction.queryRows(sql`
    SELECT id, channel_id, muted
    FROM channel_states
    WHERE id = ANY(${ids}) AND member_id = ${transaction.memberId}`);
}

/** Marks the message and all earlier ones of its channel as read. Never moves backwards. */
export async function advanceReadPosition(
  transaction: MemberTransaction,
  messageId: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO channel_states (channel_id, member_id, read_sequence_number)
    SELECT channel_id, ${transaction.memberId}, sequence_number FROM messages WHERE id = ${messageId}
    ON CONFLICT (workspace_id, channel_id, member_id) DO UPDATE
    SET read_sequence_number = excluded.read_sequence_number
    WHERE channel_states.read_sequence_number < excluded.read_sequence_number`);
}

export async function upsertChannelMuted(
  transaction: MemberTransaction,
  channelId: string,
  muted: boolean,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO channel_states (channel_id, member_id, muted)
    VALUES (${channelId}, ${transaction.memberId}, ${muted})
    ON CONFLICT (workspace_id, channel_id, member_id) DO UPDATE SET muted = excluded.muted`);
}
