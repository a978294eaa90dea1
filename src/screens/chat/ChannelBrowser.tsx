import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getChannelListQuery } from '../../api/chat';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { Card } from '../../components/ui/Card';
import { SearchInput } from '../../components/ui/Input';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { ChannelFormDialog } from './ChannelFormDialog';
import { ChannelHeader } from './ChannelHeader';
import { ChannelRow } from './ChannelRow';
import { ConversationCard } from './ConversationCard';

/** The channel list and, when the layout is wide, the selected conversation beside it. */
export function ChannelBrowser({ initialChannelId }: { initialChannelId?: string }): ReactElement {
  const { tw } = useTheme();
  const { isWide } = useLayout();
  const navigator = useNavigator();
  const { inputProps, search } = useSearch();
  const [chosenId, setChosenId] = useState(initialChannelId);
  const [isCreating, setIsCreating] = useState(false);

  const channels = usePagedQuery(getChannelListQuery({ search }), { keepsPreviousData: true });
  // Taken from the unfiltered list: a search must not open, and so mark as read, its first match.
  const defaultId = usePagedQuery(getChannelListQuery({})).data?.[0]?.id;
  const selectedId = isWide ? (chosenId ?? defaultId) : undefined;
  const createAction = { label: 'New channel', icon: Plus, onPress: () => setIsCreating(true) };

  function openChannel(channelId: string): void {
    if (isWide) {
      setChosenId(channelId);
    } else {
      navigator.navigate('Channel', { channelId });
    }
  }

  const list = (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput placeholder="Find a channel" {...inputProps} />
      </View>
      <PagedList
        query={channels}
        subject="channels"
        search={search}
        empty={{
          icon: MessageSquare,
          title: 'No channels yet',
          message: 'A channel keeps the messages and files of one subject together.',
          action: createAction,
        }}
        renderItem={channel => (
          <ChannelRow
            channel={channel}
            isSelected={channel.id === selectedId}
            onPress={() => openChannel(channel.id)}
          />
        )}
      />
    </Card>
  );
  const detail = selectedId ? (
    <ConversationCard
      key={selectedId}
      channelId={selectedId}
      renderHeader={channel => (
        <ChannelHeader channel={channel} onDeleted={() => setChosenId(undefined)} />
      )}
    />
  ) : null;

  return (
    <Screen title="Chat" subtitle="Company news, projects and topics" primaryAction={createAction}>
      <FixedPage>
        <SplitView list={list} detail={detail} />
      </FixedPage>
      {isCreating && (
        <ChannelFormDialog
          onCreated={channel => openChannel(channel.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
