import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '../../api/chat';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { MessageAttachment } from './MessageAttachment';
import { MessageBubble } from './MessageBubble';
import { formatMessageDay } from './messageTimes';
import type { TimelineEntry } from './timeline';

const AVATAR_SIZE = 34;

function Divider({ label, isUnread }: { label: string; isUnread: boolean }): ReactElement {
  const { tw } = useTheme();
  const lineStyle = tw.style('h-px flex-1', isUnread ? 'bg-accent opacity-50' : 'bg-border');
  return (
    <View style={tw`flex-row items-center gap-3 pt-4`}>
      <View style={lineStyle} />
      <Text variant="label" color={isUnread ? 'accent' : 'secondary'} role="heading">
        {label}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

interface MessageRowProps {
  entry: TimelineEntry;
  onOpenActions(message: Message): void;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, startsDay, startsUnread, startsGroup } = props.entry;
  const { tw } = useTheme();
  const isOwn = message.authorId === useSession().member.id;
  const openActions = (): void => props.onOpenActions(message);
  const dividerLabel = joinParts([
    startsDay && formatMessageDay(message.sentAt),
    startsUnread && 'New messages',
  ]);

  return (
    <View>
      {dividerLabel ? <Divider label={dividerLabel} isUnread={startsUnread} /> : null}
      <View
        style={tw.style(
          'flex-row gap-2.5',
          startsGroup ? 'pt-3' : 'pt-1',
          isOwn ? 'pl-10' : 'pr-6',
        )}
      >
        {!isOwn && (
          <View style={{ width: AVATAR_SIZE }}>
            {startsGroup && <Avatar name={message.authorName} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={tw.style('flex-1 gap-1', isOwn ? 'items-end' : 'items-start')}>
          {startsGroup && (
            <View style={tw`max-w-full flex-row items-baseline gap-2 px-0.5`}>
              <Text variant="label" color="primary" numberOfLines={1} style={tw`shrink`}>
                {isOwn ? 'You' : message.authorName}
              </Text>
              <Text variant="caption">{formatTime(message.sentAt)}</Text>
            </View>
          )}
          {message.body ? (
            <MessageBubble message={message} isOwn={isOwn} onOpenActions={openActions} />
          ) : null}
          {message.file && (
            <View style={tw`max-w-full flex-row items-center`}>
              {isOwn && (
                <IconButton
                  icon={Ellipsis}
                  label={`Options for ${message.file.name}`}
                  variant="plain"
                  onPress={openActions}
                />
              )}
              <MessageAttachment file={message.file} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
});
