import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { getMessageListQuery, type Channel } from '../../api/chat';
import { MissingDataView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { SHADOWS } from '../../theme/theme';
import { CHANNEL_ICONS } from './channelLabels';
import { HistoryStart } from './HistoryStart';
import { MessageRow } from './MessageRow';
import { buildTimeline, type TimelineEntry } from './timeline';
import { useMessageActions } from './useMessageActions';
import { useReadMarker } from './useReadMarker';

/** Within this many points of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

/** Key it by the channel's id. */
export function MessageList({ channel }: { channel: Channel }): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const query = usePagedQuery(getMessageListQuery(channel.id));
  const { openActions, dialogs } = useMessageActions();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  // Fixed at mount, so that the divider stays after the messages are marked as read.
  const [firstUnreadId] = useState(channel.firstUnreadMessageId);
  const entries = useMemo(
    () => buildTimeline(query.data ?? [], firstUnreadId),
    [query.data, firstUnreadId],
  );
  const latestMessage = query.data?.[0];
  const ownLatestId = latestMessage?.authorId === member.id ? latestMessage.id : undefined;
  useReadMarker(channel, isScrolledBack ? undefined : latestMessage?.id);

  useEffect(() => {
    if (ownLatestId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [ownLatestId]);

  if (entries.length === 0) {
    return (
      <View style={tw`flex-1 overflow-hidden`}>
        {query.data ? (
          <StateMessage
            {...CHANNEL_ICONS[channel.kind]}
            title="No messages yet"
            message="Share an update or a file below. Type @ to mention a colleague."
          />
        ) : (
          <MissingDataView query={query} subject="this conversation" />
        )}
      </View>
    );
  }
  return (
    <View style={tw`flex-1`}>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        keyExtractor={entry => entry.message.id}
        renderItem={({ item }) => <MessageRow entry={item} onOpenActions={openActions} />}
        ListFooterComponent={<HistoryStart channel={channel} query={query} />}
        contentContainerStyle={tw`px-4 py-3`}
        initialNumToRender={15}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        onScroll={event => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {isScrolledBack && (
        <Button
          label={channel.unreadCount > 0 ? `${channel.unreadCount} new` : 'Latest'}
          icon={ArrowDown}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={[tw`absolute bottom-3 self-center rounded-full`, SHADOWS.floating]}
        />
      )}
      {dialogs}
    </View>
  );
}
