import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getNotificationSummaryQuery } from '../../api/notifications';
import { IconButton } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNavigator } from '../../hooks/useNavigator';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell(): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const unreadCount = useApiQuery(getNotificationSummaryQuery()).data?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => navigator.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          style={tw`absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1`}
        >
          <Text variant="label" color="surface" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
