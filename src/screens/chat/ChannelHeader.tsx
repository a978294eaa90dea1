import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Channel } from '../../api/chat';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../utils/text';
import { CHANNEL_ICONS, describeChannel } from './channelLabels';
import { useChannelActions } from './useChannelActions';

interface ChannelHeaderProps {
  channel: Channel;
  onDeleted(): void;
}

export function ChannelHeader({ channel, onDeleted }: ChannelHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { actions, dialog } = useChannelActions(channel, onDeleted);
  return (
    <View style={tw`min-h-17.75 flex-row items-center gap-3 border-b border-border py-3 pl-4 pr-3`}>
      <IconTile {...CHANNEL_ICONS[channel.kind]} size={40} />
      <View style={tw`flex-1`}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {channel.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinParts([describeChannel(channel), channel.muted && 'Muted'])}
        </Text>
      </View>
      <ActionMenu title={channel.name} label="Channel options" actions={actions} />
      {dialog}
    </View>
  );
}
