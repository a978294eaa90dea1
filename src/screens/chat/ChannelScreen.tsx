import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { getChannelQuery, type Channel } from '../../api/chat';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { ChannelBrowser } from './ChannelBrowser';
import { describeChannel } from './channelLabels';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useChannelActions } from './useChannelActions';

function FullScreenConversation({ channel }: { channel: Channel }): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const { actions, dialog } = useChannelActions(channel, () => leaveScreen(navigator));
  return (
    <Screen
      title={channel.name}
      subtitle={describeChannel(channel)}
      menuActions={actions}
      footer={<Composer channel={channel} />}
    >
      {/* Moves with the footer, so that the keyboard never covers the latest messages. */}
      <View style={tw`flex-1 overflow-hidden bg-surface`}>
        <KeyboardStickyView style={tw`flex-1`}>
          <MessageList channel={channel} />
        </KeyboardStickyView>
      </View>
      {dialog}
    </Screen>
  );
}

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactElement {
  const { channelId } = route.params;
  const { isWide } = useLayout();
  const query = useRecordQuery(getChannelQuery(channelId));
  if (isWide) {
    return <ChannelBrowser key={channelId} initialChannelId={channelId} />;
  }
  if (!query.data) {
    return (
      <Screen title="Chat">
        <MissingDataView query={query} subject="this channel" />
      </Screen>
    );
  }
  return <FullScreenConversation key={channelId} channel={query.data} />;
}
