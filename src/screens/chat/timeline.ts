import type { Message } from '../../api/chat';
import { getLocalDate } from './messageTimes';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

export interface TimelineEntry {
  message: Message;
  startsDay: boolean;
  startsUnread: boolean;
  /** The message shows its author and time; the rest of its group follows without them. */
  startsGroup: boolean;
}

function continuesGroup(message: Message, olderMessage: Message | undefined): boolean {
  return (
    olderMessage?.authorId === message.authorId &&
    Date.parse(message.sentAt) - Date.parse(olderMessage.sentAt) <= MAX_GROUP_INTERVAL_MS
  );
}

/** `messages` and the result are ordered newest first. */
export function buildTimeline(messages: Message[], firstUnreadId: string | null): TimelineEntry[] {
  return messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    const startsDay =
      !olderMessage || getLocalDate(olderMessage.sentAt) !== getLocalDate(message.sentAt);
    const startsUnread = message.id === firstUnreadId;
    const startsGroup = startsDay || startsUnread || !continuesGroup(message, olderMessage);
    return { message, startsDay, startsUnread, startsGroup };
  });
}
