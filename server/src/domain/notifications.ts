export const NOTIFICATION_KINDS = [
  'quoteSubmitted',
  'quoteApproved',
  'quoteRejected',
  'customerResponse',
  'assignment',
  'mention',
  'customerComment',
  'invoice',
] as const;

export const NOTIFICATION_TARGET_TYPES = [
  'deal',
  'quote',
  'task',
  'project',
  'channel',
  'invoice',
  'activity',
] as const;
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];
