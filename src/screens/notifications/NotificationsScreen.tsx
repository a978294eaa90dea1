import { parseISO } from 'date-fns/parseISO';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getNotificationListQuery,
  getNotificationSummaryQuery,
  markAllNotificationsRead,
  markNotificationRead,
  type Notification,
} from '../../api/notifications';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { Button } from '../../components/ui/Button';
import { Card, GroupHeader } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useSyncEngine } from '../../sync/SyncProvider';
import { convertToDate, formatRelativeDate } from '../../utils/dates';
import { NotificationRow } from './NotificationRow';

const VIEWS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
] as const;

function formatDay({ createdAt }: Notification): string {
  return formatRelativeDate(convertToDate(parseISO(createdAt)), convertToDate(new Date()));
}

export function NotificationsScreen(): ReactElement {
  const { tw } = useTheme();
  const { queue } = useSyncEngine();
  const sendRequest = useSendRequest();
  const openRecord = useOpenRecord();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('all');
  const notifications = usePagedQuery(
    getNotificationListQuery(view === 'unread' ? { read: 'false' } : {}),
  );
  const unreadCount = useApiQuery(getNotificationSummaryQuery()).data?.unreadCount ?? 0;

  async function openNotification(notification: Notification): Promise<void> {
    if (!notification.read) {
      await queue.enqueueChange(markNotificationRead(notification));
    }
    openRecord(notification.targetType, notification.targetId);
  }

  function renderNotification(notification: Notification, index: number): ReactElement {
    const day = formatDay(notification);
    const previous = notifications.data?.[index - 1];
    return (
      <>
        {(!previous || formatDay(previous) !== day) && <GroupHeader title={day} />}
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </>
    );
  }

  return (
    <Screen title="Notifications" subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}>
      <FixedPage>
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <ChipGroup label="View" options={VIEWS} value={view} onChange={setView} />
          {unreadCount > 0 && (
            <Button
              label="Mark all as read"
              icon={CheckCheck}
              variant="link"
              onPress={() => sendRequest(markAllNotificationsRead())}
            />
          )}
        </View>
        <Card style={tw`flex-1`}>
          <PagedList
            query={notifications}
            subject="notifications"
            renderItem={renderNotification}
            empty={{
              icon: Bell,
              title: view === 'unread' ? 'You’re all caught up' : 'No notifications yet',
              message: 'Approvals, customers’ replies, assignments and mentions arrive here.',
            }}
          />
        </Card>
      </FixedPage>
    </Screen>
  );
}
