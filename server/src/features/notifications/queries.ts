import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import {
  NOTIFICATION_TARGET_TYPES,
  type NotificationTargetType,
} from '../../domain/notifications.ts';
import { hasPermission, type Permission, type Role } from '../../domain/permissions.ts';
import { requireRow } from '../../errors.ts';
import type {
  NewNotification,
  Notification,
  NotificationListQuery,
  NotificationSummary,
} from './schemas.ts';

const MAX_BODY_LENGTH = 300;

const PERMISSIONS_BY_TARGET_TYPE: Record<NotificationTargetType, Permission> = {
  deal: 'sales:read',
  quote: 'sales:read',
  invoice: 'invoices:read',
  task: 'workspace:use',
  project: 'workspace:use',
  channel: 'workspace:use',
  activity: 'workspace:use',
};

const NOTIFICATION_COLUMNS = sql`id, kind, title, body, target_type, target_id, read, created_at`;

/** Notifies each active member of `memberIds` once, except the one who caused it. */
export async function createNotifications(
  transaction: Transaction,
  memberIds: readonly string[],
  { kind, title, body = null, targetType, targetId }: NewNotification,
): Promise<void> {
  const recipientIds = memberIds.filter(memberId => memberId !== transaction.memberId);
  if (recipientIds.length === 0) {
    return;
  }
  await transaction.execute(sql`
    INSERT INTO notifications (id, member_id, kind, title, body, target_type, target_id, created_at)
    SELECT gen_random_uuid(), id, ${kind}, ${title}, left(${body}, ${MAX_BODY_LENGTH}),
      ${targetType}, ${targetId}, ${transaction.now}
    FROM members
    WHERE id = ANY(${recipientIds}) AND active`);
}

export function createNotification(
  transaction: Transaction,
  memberId: string,
  notification: NewNotification,
): Promise<void> {
  return createNotifications(transaction, [memberId], notification);
}

export async function listNotifications(
  transaction: MemberTransaction,
  { read, cursor, limit }: NotificationListQuery,
): Promise<Page<Notification>> {
  const rows = await transaction.queryRows<Sortable<Notification>>(sql`
    SELECT ${NOTIFICATION_COLUMNS}, created_at::text AS sort_key
    FROM notifications
    WHERE ${combineConditions([
      sql`member_id = ${transaction.memberId}`,
      read !== undefined && (read ? sql`read` : sql`NOT read`),
      cursor &&
        sql`(created_at, sequence_number) <
          (${cursor.sortKey}, (SELECT sequence_number FROM notifications WHERE id = ${cursor.id}))`,
    ])}
    ORDER BY created_at DESC, sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listNotificationsByIds(
  transaction: MemberTransaction,
  ids: string[],
): Promise<Notification[]> {
  return transaction.queryRows(sql`
    SELECT ${NOTIFICATION_COLUMNS}
    FROM notifications
    WHERE id = ANY(${ids}) AND member_id = ${transaction.memberId}`);
}

export function getNotificationSummary(
  transaction: MemberTransaction,
): Promise<NotificationSummary> {
  return transaction.queryRow(sql`
    SELECT count(*) AS unread_count
    FROM notifications
    WHERE member_id = ${transaction.memberId} AND NOT read`);
}

export async function updateNotificationRead(
  transaction: MemberTransaction,
  notificationId: string,
  read: boolean,
): Promise<Notification> {
  const notification = await transaction.queryOptionalRow<Notification>(sql`
    UPDATE notifications
    SET read = ${read}
    WHERE id = ${notificationId} AND member_id = ${transaction.memberId}
    RETURNING ${NOTIFICATION_COLUMNS}`);
  return requireRow(notification, 'Notification', notificationId);
}

export async function markAllNotificationsRead(transaction: MemberTransaction): Promise<void> {
  await transaction.execute(sql`
    UPDATE notifications
    SET read = true
    WHERE member_id = ${transaction.memberId} AND NOT read`);
}

/** A notification repeats its target's values, so it needs the permission to read the target. */
export async function deleteUnreadableNotifications(
  transaction: Transaction,
  member: { id: string; role: Role },
): Promise<void> {
  const unreadableTypes = NOTIFICATION_TARGET_TYPES.filter(
    type => !hasPermission(member.role, PERMISSIONS_BY_TARGET_TYPE[type]),
  );
  await transaction.execute(sql`
    DELETE FROM notifications
    WHERE member_id = ${member.id} AND target_type = ANY(${unreadableTypes})`);
}
