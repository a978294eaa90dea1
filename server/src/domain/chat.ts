import { hasPermission, type Role } from './permissions.ts';

export const CHANNEL_KINDS = ['news', 'project', 'topic'] as const;

/** Counting stops here; a count that reaches it means "at least this many". */
export const MAX_UNREAD_COUNT = 100;

/** Whether the member may rename or delete a topic channel. */
export function canManageChannel(
  { creatorId }: { creatorId: string | null },
  member: { id: string; role: Role },
): boolean {
  return creatorId === member.id || hasPermission(member.role, 'settings:edit');
}
