import { z } from 'zod';
import { NOTIFICATION_KINDS, NOTIFICATION_TARGET_TYPES } from '../../domain/notifications.ts';
import { booleanParameter, listQuerySchema } from '../../http/fields.ts';

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: z.enum(NOTIFICATION_KINDS),
    title: z.string(),
    body: z.string().nullable(),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES),
    targetId: z.string(),
    read: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'Notification' });

export const notificationSummarySchema = z
  .object({ unreadCount: z.int() })
  .meta({ id: 'NotificationSummary' });

export const notificationChangesSchema = z.strictObject({ read: z.boolean() });

export const notificationListQuerySchema = listQuerySchema.omit({ search: true }).extend({
  read: booleanParameter.optional(),
});

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationSummary = z.infer<typeof notificationSummarySchema>;
export type NotificationListQuery = z.infer<typeof notificationListQuerySchema>;

/** `title` and `body` are shown to the member as they are. */
export type NewNotification = Pick<Notification, 'kind' | 'title' | 'targetType' | 'targetId'> & {
  body?: string | null;
};
