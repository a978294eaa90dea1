import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_UNREAD_COUNT } from '../../../server/src/domain/chat.ts';
import type { Channel } from '../../api/chat';
import { Icon, IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../utils/text';
import { CHANNEL_ICONS, describeChannel } from './channelLabels';
import { formatRecentTime } from './messageTimes';

function formatPreview(channel: Channel, memberId: string): string {
  if (!channel.latestMessage) {
    return describeChannel(channel);
  }
  const { authorId, authorName, excerpt } = channel.latestMessage;
  const author = authorId === memberId ? 'You' : authorName.split(' ')[0];
  return `${author}: ${excerpt.replace(/\s+/g, ' ')}`;
}

function UnreadBadge({ channel: { unreadCount, muted } }: { channel: Channel }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        muted ? 'bg-neutral-tint' : 'bg-accent',
      )}
    >
      <Text variant="label" color={muted ? 'secondary' : 'surface'}>
        {unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`}
      </Text>
    </View>
  );
}

interface ChannelRowProps {
  channel: Channel;
  isSelected: boolean;
  onPress(): void;
}

export function ChannelRow({ channel, isSelected, onPress }: ChannelRowProps): ReactElement {
  const { name, kind, muted, unreadCount, latestSentAt } = channel;
  const { tw } = useTheme();
  const preview = formatPreview(channel, useSession().member.id);
  const isEmphasized = unreadCount > 0 && !muted;

  return (
    <Touchable
      label={joinParts(
        [name, unreadCount > 0 && `${unreadCount} unread`, muted && 'muted', preview],
        ', ',
      )}
      onPress={onPress}
      style={tw.style(
        'min-h-17 flex-row items-center gap-3 border-t border-border px-4 py-2.5',
        isSelected && 'bg-accent-tint',
      )}
    >
      <IconTile {...CHANNEL_ICONS[kind]} size={40} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Text
            variant="strong"
            numberOfLines={1}
            style={tw.style('shrink', isEmphasized && 'font-extrabold')}
          >
            {name}
          </Text>
          {muted && <Icon icon={BellOff} size={13} />}
          {latestSentAt ? (
            <Text
              variant={isEmphasized ? 'label' : 'caption'}
              color={isEmphasized ? 'accent' : 'secondary'}
              style={tw`ml-auto shrink-0 pl-1`}
            >
              {formatRecentTime(latestSentAt)}
            </Text>
          ) : null}
        </View>
        <View style={tw`min-h-5 flex-row items-center gap-2`}>
          <Text
            variant="caption"
            color={isEmphasized ? 'primary' : 'secondary'}
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {preview}
          </Text>
          {unreadCount > 0 && <UnreadBadge channel={channel} />}
        </View>
      </View>
    </Touchable>
  );
}
