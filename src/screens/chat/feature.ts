import MessageSquare from 'lucide-react-native/icons/message-square';
import { getChannelListQuery, getChatSummaryQuery, getMessageListQuery } from '../../api/chat';
import { addDetailQueries } from '../../api/queries';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AppFeature } from '../../types/feature';
import { ChannelScreen } from './ChannelScreen';
import { ChatScreen } from './ChatScreen';
import { ProjectChatTab } from './ProjectChatTab';

function useUnreadCount(): number {
  return useApiQuery(getChatSummaryQuery()).data?.unreadCount ?? 0;
}

export const chatFeature: AppFeature = {
  screens: [
    { name: 'Chat', component: ChatScreen, path: 'chat' },
    { name: 'Channel', component: ChannelScreen, path: 'chat/:channelId' },
  ],
  sidebarItems: [
    {
      route: 'Chat',
      label: 'Chat',
      icon: MessageSquare,
      section: 'top',
      order: 20,
      useBadgeCount: useUnreadCount,
    },
  ],
  projectTabs: [{ name: 'Chat', component: ProjectChatTab, order: 60 }],
  getPrefetchQueries: () => [
    addDetailQueries(getChannelListQuery({}), ({ id }) => [getMessageListQuery(id)]),
  ],
};
