import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Channel, Message } from '../../api/chat';
import { Skeleton } from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { PagedState } from '../../hooks/usePagedQuery';
import { CHANNEL_ICONS } from './channelLabels';

interface HistoryStartProps {
  channel: Channel;
  query: PagedState<Message>;
}

/** Shown above the oldest loaded message. */
export function HistoryStart({ channel, query }: HistoryStartProps): ReactElement {
  const { tw } = useTheme();
  if (query.hasMore && query.isPaused) {
    return (
      <Text variant="caption" style={tw`p-4 text-center`}>
        Connect to load earlier messages.
      </Text>
    );
  }
  if (query.hasMore && query.error) {
    return <Button label="Load earlier messages" variant="link" onPress={query.loadMore} />;
  }
  if (query.hasMore) {
    return <Skeleton rowCount={1} />;
  }
  return (
    <View style={tw`items-center gap-2 pt-5`}>
      <IconTile {...CHANNEL_ICONS[channel.kind]} size={44} />
      <Text variant="caption" style={tw`text-center`}>
        This is the start of {channel.name}.
      </Text>
    </View>
  );
}
